import { assignTerminal, createCashier, createOwner, generatePhone } from '../support/business-data.ts';
import { submitCharge } from '../support/charge-steps.ts';
import { test } from '../support/fixtures.ts';
import { failRequests, signInWithCode, submitDestination } from '../support/steps.ts';

async function openTerminal(app, backend) {
  const owner = await createOwner(backend);
  const cashier = await createCashier(backend, owner);
  await app.openApp(cashier);
  await app.waitForText('Mostrador');
  return (status) => owner.api.updateTerminal(cashier.terminalId, { status });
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
  const chargeId = await submitCharge(app, '$7.25');
  await app.captureScreen('charge-waiting-lightning');

  await backend.callSimulator('POST', `/charges/${chargeId}/payments`, {});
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
  await submitCharge(app, '$7.25');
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

test('cancellation during a payment', async ({ app, backend }) => {
  const { t } = app;
  await openTerminal(app, backend);
  await app.pressKeys('7.25');
  const chargeId = await submitCharge(app, '$7.25');
  // While a payment is in progress, the server responds to a cancellation with the charge still open.
  await app.interceptRequests('/invoices/*/cancel', async (route) =>
    route.fulfill({ response: await route.fetch({ method: 'GET', url: `${backend.apiUrl}/invoices/${chargeId}` }) }),
  );
  await app.pressControl(t('charge.cancel'));
  await app.waitForText(t('charge.paymentInProgress'));
  await app.captureScreen('charge-cancel-payment-in-progress');
});

test('rejected charge', async ({ app, backend }) => {
  const { t } = app;
  await openTerminal(app, backend);
  await app.pressControl(t('charge.rails.lightning'), 'radio');
  await app.pressKeys('12000');
  await app.pressControl(t('charge.submit', { amount: '$12,000.00' }));
  await app.waitForError();
  await app.captureScreen('charge-rejected');
  await app.pressControl(t('cashier.menu'));
  await app.pressControl(`${t('sales.today')}, $0.00`);
  await app.waitForText(t('cashier.noSalesDescription'));
  await app.captureScreen('cashier-sales-empty');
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

  await app.pressControl(/^Mostrador/);
  await app.waitForText(t('send.addNote'));
  await app.pressControl(t('cashier.menu'));
  await app.pressControl(t('cashier.switchTerminal'));
  await app.waitForText(t('cashier.inUse'));
  await app.captureScreen('cashier-switch-terminal');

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
    await app.pressControl(t('common.done'));
    await app.captureScreen(`charge-customer-home-${rail}`);
  });
}
