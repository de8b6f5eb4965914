import { confirmPayment, createExternalInvoice, openDestination, EXTERNAL_ADDRESS } from '../support/bitcoin-steps.ts';
import { createOwner } from '../support/business-data.ts';
import { test } from '../support/fixtures.ts';
import { failRequests, openReceiveTab, reviewTransfer } from '../support/steps.ts';

function chooseDollars(app) {
  return app.pressControl(new RegExp(`^${app.t('wallet.currencies.USD')},`), 'radio');
}

test('invoice paid from dollars', async ({ app, backend }) => {
  const { t } = app;
  const user = await backend.createUser({ usdCents: 12_000 });
  await app.openApp(user);
  await openDestination(app, await createExternalInvoice(backend, { feeSats: 4 }));
  await app.waitForText(t('convert.rateLocked'));
  await app.captureScreen('send-dollars-review');
  await backend.callSimulator('POST', '/clock', { advanceSeconds: 31 });
  await app.waitForText(t('convert.refresh'));
  await app.captureScreen('send-dollars-quote-expired');
  await app.pressControl(t('convert.refresh'));
  await confirmPayment(app, user);
  await app.waitForText(t('transactions.shareReceipt'));
  await app.captureScreen('send-dollars-result');

  await app.pressControl(t('common.done'));
  await failRequests(app, '/transfers/preview', 'rate_unavailable');
  await openDestination(app, await createExternalInvoice(backend));
  await app.waitForText(t('send.payWithBitcoin'));
  await app.captureScreen('send-dollars-no-rate');
});

test('late failure', async ({ app, backend }) => {
  const user = await backend.createUser({ usdCents: 12_000 });
  const invoice = await createExternalInvoice(backend, { outcome: 'hold' });
  await app.openApp(user);
  await openDestination(app, invoice);
  await confirmPayment(app, user);
  await app.waitForText(app.t('transactions.lightningPending.USD', { minuteCount: 5 }));
  await app.captureScreen('send-dollars-pending');
  await backend.callSimulator('POST', '/clock', { advanceSeconds: 360 });
  await backend.callSimulator('POST', '/lightning/resolutions', { invoice, outcome: 'reject' });
  await app.waitForText(app.t('transactions.returnedAsBitcoin'));
  await app.captureScreen('send-dollars-returned-as-bitcoin');
});

test('address paid from dollars', async ({ app, backend }) => {
  await app.openApp(await backend.createUser({ usdCents: 12_000 }));
  await reviewTransfer(app, EXTERNAL_ADDRESS, '80');
  await app.waitForText(app.t('convert.rateLocked'));
  await app.captureScreen('send-dollars-onchain-review');
});

test('dollar charge paid from bitcoin', async ({ app, backend }) => {
  const { api, walletId } = await createOwner(backend);
  const charge = await api.createCharge({ walletId, rail: 'internal', usdCents: 725 });
  await app.openApp(await backend.createUser({ btcSats: 244_480 }));
  await openDestination(app, charge.paymentRequest);
  await app.waitForText(app.t('convert.rateLocked'));
  await app.captureScreen('send-dollars-charge-from-bitcoin');
});

test('Lightning address that receives dollars', async ({ app, backend }) => {
  const { t } = app;
  const user = await backend.createUser();
  const { lightningAddress: address } = await user.api.getWallet();
  await app.openApp(user);
  await app.pressControl(t('receive.title'));
  await app.pressControl(new RegExp(`^${t('receive.receiveAs.title')}`));
  await app.captureScreen('receive-as-setting');
  await chooseDollars(app);
  await app.findControl(`${t('receive.receiveAs.title')}: ${t('wallet.currencies.USD')}`).waitFor();
  await backend.callSimulator('POST', '/lnurl/payments', { address, amountSats: 5 });
  await backend.callSimulator('POST', '/lnurl/payments', { address, amountSats: 300_000, comment: 'Para la casa' });
  const receivedButton = app.findControl(new RegExp(`^${t('receive.received', { amount: '\\$' })}`));
  await receivedButton.waitFor();
  await app.captureScreen('receive-as-dollars-paid');
  await receivedButton.click();
  await app.captureScreen('receive-as-dollars-receipt');
  await app.pressControl(t('common.back'));
  await app.pressControl(t('common.close'));
  await app.pressControl(t('history.title'), 'tab');
  await app.waitForText(t('transactions.keptAsBitcoin'));
  await app.captureScreen('receive-as-dollars-history');
});

test('invoice that receives dollars', async ({ app, backend }) => {
  const { t } = app;
  await app.openApp(await backend.createUser());
  await openReceiveTab(app, 'lightning');
  await app.waitForText(t('receive.addAmount'));
  await app.pressControl(new RegExp(`^${t('receive.receiveAs.title')}`));
  await app.captureScreen('receive-as-override');
  await chooseDollars(app);
  await app.findControl(`${t('receive.receiveAs.title')}: ${t('wallet.currencies.USD')}`).waitFor();
  await app.pressControl(t('common.copy'));
  const invoice = await app.page.evaluate(() => navigator.clipboard.readText());
  await backend.callSimulator('POST', '/lightning/payments', { invoice, amountSats: 5 });
  await app.waitForText(t('receive.paid.BTC'));
  await app.captureScreen('receive-as-dollars-unconverted');
});
