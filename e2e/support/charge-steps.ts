/** Creates the charge whose `amount` is on the keypad, waits for its QR code and returns its id. */
export async function submitCharge(app, amount) {
  const [response] = await Promise.all([
    app.page.waitForResponse((candidate) => candidate.request().method() === 'POST'),
    app.pressControl(app.t('charge.submit', { amount })),
  ]);
  await app.waitForText(app.t('receive.waiting'));
  return (await response.json()).id;
}
