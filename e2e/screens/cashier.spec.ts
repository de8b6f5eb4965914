import { assignTerminal, createCashier, createOwner, generatePhone } from '../support/business-data.ts';
import { test } from '../support/fixtures.ts';
import { failRequests, signInWithCode, submitDestination } from '../support/steps.ts';

async function openTerminal(app, backend) {
  const owner = await createOwner(backend);
  const cashier = await createCashier(backend, owner);
  await app.openApp(cashier);
  await app.waitForText('Mostrador');
  return (status) => owner.api.updateTerminal(cashier.terminalId, { status });
}

async function submitCharge(app) {
  await app.pressControl(app.t('charge.submit', { amount: '$7.25' }));
  await app.waitForText(app.t('receive.waiting'));
}

test('Lightning charge', async ({ app, backend }) => {
  const { t } = app;
  await openTerminal(app, backend);
  await app.pressKeys('7.25');
  await app.pressControl(t('charge.rails.lightning'), 'radio');
  await app.captureScreen('charge');
  await app.pressControl(t('send.addNote'));
  await app.fillField(t('send.addNote'), 'Mesa 4');
  await app.captureScreen('charge-note');
  const [response] = await Promise.all([
    app.page.waitForResponse((candidate) => candidate.request().method() === 'POST'),
    submitCharge(app),
  ]);
  await app.captureScreen('charge-waiting-lightning');

  await backend.callSimulator('POST', `/charges/${(await response.json()).id}/payments`, {});
  await app.waitForText(t('sales.byLightning', { amount: 'sats' }));
  await app.captureScreen('charge-paid');
  await app.pressControl(t('receive.viewReceipt'));
  await app.captureScreen('charge-receipt');
  await app.pressControl(t('common.back'));
  await app.pressControl(t('charge.newCharge'));
  await app.pressControl(t('cashier.menu'));
  await app.waitForText('$7.25');
  await app.captureScreen('cashier-menu');
  await app.pressControl(`${t('sales.today')}, $7.25`);
  await app.waitForText('Mesa 4');
  await app.captureScreen('cashier-sales');
});

test('unpaid dollar charge', async ({ app, backend }) => {
  const { t } = app;
  await openTerminal(app, backend);
  await app.pressKeys('7.25');
  await submitCharge(app);
  await app.captureScreen('charge-waiting-dollars');
  await app.page.context().setOffline(true);
  await app.pressControl(t('charge.cancel'));
  await app.waitForError();
  await app.captureScreen('charge-cancel-failed');

  await backend.callSimulator('POST', '/clock', { advanceSeconds: 16 * 60 });
  await app.page.context().setOffline(false);
  await app.waitForText(t('charge.expiredDescription'));
  await app.captureScreen('charge-expired');
});

test('unavailable terminal', async ({ app, backend }) => {
  const { t } = app;
  await failRequests(app, '/rates/latest', 'rate_unavailable');
  const setTerminalStatus = await openTerminal(app, backend);
  await app.pressControl(t('charge.rails.lightning'), 'radio');
  await app.captureScreen('charge-rate-stale');
  await app.page.context().setOffline(true);
  await app.captureScreen('charge-offline');
  await app.page.context().setOffline(false);

  for (const status of ['suspended', 'removed']) {
    await setTerminalStatus(status);
    await app.waitForText(t(`cashier.${status}Title`));
    await app.captureScreen(`cashier-${status}`);
  }
  await app.page.unrouteAll({ behavior: 'wait' });
});

test('several terminals', async ({ app, backend }) => {
  const { t } = app;
  const phone = generatePhone();
  await assignTerminal(await createOwner(backend), phone);
  await assignTerminal(await createOwner(backend, { tradeName: 'Café El Volcán' }), phone, 'Barra');
  await signInWithCode(app, backend, phone);
  await app.waitForText(t('cashier.chooseTitle'));
  await app.captureScreen('cashier-terminal-picker');

  for (const terminalName of [/^Barra/, /^Mostrador/]) {
    await app.pressControl(terminalName);
    await app.waitForText(t('send.addNote'));
    await app.pressControl(t('cashier.menu'));
    await app.pressControl(t('cashier.leave'));
  }
  await app.waitForText(t('cashier.noTerminalTitle'));
  await app.captureScreen('cashier-no-terminal');
});

test('invite on Home', async ({ app, backend }) => {
  const { t } = app;
  const employee = await backend.createUser({ usdCents: 8450 });
  await assignTerminal(await createOwner(backend), employee.phone);
  await app.openApp(employee);
  await app.findControl(t('cashier.accept')).scrollIntoViewIfNeeded();
  await app.captureScreen('cashier-invite');
  await app.pressControl(t('cashier.accept'));
  await app.waitForText(t('cashier.openTerminal'));
  await app.captureScreen('cashier-open-terminal');
});

for (const rail of ['internal', 'lightning']) {
  test(`customer of a charge with rail=${rail}`, async ({ app, backend }) => {
    const { t } = app;
    const { api, walletId } = await createOwner(backend);
    const customer = await backend.createUser({ usdCents: 8450, btcSats: 244_480 });
    const charge = await api.createCharge({ walletId, rail, usdCents: 725, note: 'Mesa 4' });
    await app.openApp(customer);
    await app.pressControl(t('send.title'));
    await submitDestination(app, charge.paymentRequest);
    await app.waitForText(t('wallet.payFrom'));
    await app.captureScreen(`charge-customer-review-${rail}`);
    await app.pressControl(t('send.confirm'));
    await app.enterPin(customer.pin);
    await app.waitForText(t('transactions.shareReceipt'));
    await app.captureScreen(`charge-customer-result-${rail}`);
  });
}
