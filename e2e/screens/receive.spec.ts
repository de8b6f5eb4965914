import { buildPaymentRequest } from '../support/create-backend-driver.ts';
import { test } from '../support/fixtures.ts';
import { failRequests, openReceiveTab } from '../support/steps.ts';

async function copyCode(app) {
  await app.pressControl(app.t('common.copy'));
  return app.page.evaluate(() => navigator.clipboard.readText());
}

test('in-app', async ({ app, backend }) => {
  const { t } = app;
  const user = await backend.createUser();
  const payer = await backend.createUser({ fullName: 'Marta López', usdCents: 1800 });
  await app.openApp(user);
  await app.pressControl(t('receive.title'));
  await app.waitForText(t('receive.waiting'));
  await app.captureScreen('receive');

  await app.page.context().setOffline(true);
  await app.captureScreen('receive-offline');
  await payer.api.createTransfer(
    buildPaymentRequest(payer, { destination: user.phone, currency: 'USD', amount: 1800, note: 'Cine' }),
  );
  await app.page.context().setOffline(false);
  await app.waitForText(t('receive.received', { amount: '$18.00' }));
  await app.captureScreen('receive-paid');
});

test('on-chain', async ({ app, backend }) => {
  const { t } = app;
  await app.openApp(await backend.createUser());
  await openReceiveTab(app, 'onchain');
  await app.waitForText(t('receive.address'));
  await app.captureScreen('receive-onchain');

  await backend.callSimulator('POST', '/chain/payments', { address: await copyCode(app), amountSats: 50_000 });
  await backend.callSimulator('POST', '/chain/blocks', { blockCount: 1 });
  const progress = t('transactions.confirmationProgress', { confirmationCount: 1, requiredConfirmationCount: 2 });
  await app.waitForText(progress);
  await app.captureScreen('receive-onchain-confirming');
  await app.pressControl(t('common.done'));
  await app.pressControl(t('history.title'), 'tab');
  await app.waitForText(progress);
  await app.captureScreen('history-deposit-confirming');
});

test('replaced deposit', async ({ app, backend }) => {
  const { t } = app;
  await app.openApp(await backend.createUser());
  await openReceiveTab(app, 'onchain');
  await app.waitForText(t('receive.address'));
  const { txid } = await backend.callSimulator('POST', '/chain/payments', {
    address: await copyCode(app),
    amountSats: 50_000,
  });
  await app.waitForText(t('receive.confirming'));
  await backend.callSimulator('POST', '/chain/replacements', { txid });
  await backend.callSimulator('POST', '/chain/blocks', { blockCount: 6 });
  await app.waitForText(t('receive.address'));
  await app.captureScreen('receive-onchain-replaced');
});

test('Lightning', async ({ app, backend }) => {
  const { t } = app;
  await app.openApp(await backend.createUser());
  await openReceiveTab(app, 'lightning');
  await app.waitForText(t('receive.addAmount'));
  await app.captureScreen('receive-lightning-any-amount');
  await app.pressControl(t('receive.addAmount'));
  await app.fillField(t('receive.note'), 'Pupusas');
  await app.pressKeys('1000');
  await app.captureScreen('receive-lightning-amount');
  await app.pressControl(t('receive.createInvoice'));
  await app.waitForText(/· Pupusas/);
  await app.captureScreen('receive-lightning');

  await backend.callSimulator('POST', '/lightning/payments', { invoice: await copyCode(app) });
  await app.waitForText(t('receive.paid.BTC'));
  await app.captureScreen('receive-lightning-paid');

  await app.pressControl(t('receive.newInvoice'));
  await app.waitForText(t('receive.waiting'));
  await backend.callSimulator('POST', '/clock', { advanceSeconds: 16 * 60 });
  await app.waitForText(t('receive.expiredDescription'));
  await app.captureScreen('receive-lightning-expired');
});

test('no invoice', async ({ app, backend }) => {
  const { t } = app;
  await app.openApp(await backend.createUser());
  await failRequests(app, '/invoices', 'bitcoin_unavailable');
  await openReceiveTab(app, 'lightning');
  await app.waitForText(t('wallet.bitcoinOutage'));
  await app.captureScreen('receive-bitcoin-outage');

  await app.page.context().setOffline(true);
  await app.pressControl(t('wallet.rails.onchain'), 'radio');
  await app.waitForText(t('receive.needsConnection'));
  await app.captureScreen('receive-bitcoin-offline');

  await app.interceptRequests('/invoices', () => {});
  await app.page.context().setOffline(false);
  await app.captureScreen('receive-bitcoin-loading');
});
