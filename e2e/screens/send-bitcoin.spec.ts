import { confirmPayment, createExternalInvoice, openDestination, EXTERNAL_ADDRESS } from '../support/bitcoin-steps.ts';
import { test } from '../support/fixtures.ts';
import { failRequests, reviewTransfer, submitDestination } from '../support/steps.ts';

test('Lightning payment', async ({ app, backend }) => {
  const { t } = app;
  const user = await backend.createUser({ btcSats: 244_480 });
  const invoice = await createExternalInvoice(backend, { feeSats: 4 });
  await app.openApp(user);
  await openDestination(app, invoice);
  await app.waitForText(t('send.maximumTotal'));
  await app.captureScreen('send-lightning-review');
  await confirmPayment(app, user);
  await app.waitForText(t('transactions.shareReceipt'));
  await app.captureScreen('send-lightning-result');

  await app.pressControl(t('common.done'));
  await openDestination(app, invoice);
  await app.waitForText(t('send.nothingToPay'));
  await app.captureScreen('send-lightning-already-paid');
});

test('unfinished Lightning payments', async ({ app, backend }) => {
  const { t } = app;
  const user = await backend.createUser({ btcSats: 30_000 });
  await app.openApp(user);
  await openDestination(app, await createExternalInvoice(backend, { outcome: 'fail' }));
  await confirmPayment(app, user);
  await app.waitForText(t('transactions.statuses.failed'));
  await app.captureScreen('send-lightning-failed');

  await app.pressControl(t('common.done'));
  await openDestination(app, await createExternalInvoice(backend, { outcome: 'hold' }));
  await confirmPayment(app, user);
  await app.waitForText(t('transactions.lightningPending.BTC'));
  await app.captureScreen('send-lightning-pending');

  await app.pressControl(t('common.done'));
  await openDestination(app, await createExternalInvoice(backend));
  await app.waitForText(/Insufficient balance|Saldo insuficiente/);
  await app.captureScreen('send-lightning-insufficient');
});

test('invoice without an amount', async ({ app, backend }) => {
  await app.openApp(await backend.createUser({ btcSats: 30_000 }));
  await openDestination(app, await createExternalInvoice(backend, { amountMsat: 0, expirySeconds: 120 }));
  await app.pressKeys('2100');
  await app.captureScreen('send-lightning-amount');
  await app.pressControl(app.t('common.review'));
  await app.waitForText(app.t('send.maximumTotal'));
  await backend.callSimulator('POST', '/clock', { advanceSeconds: 120 });
  await app.waitForError();
  await app.captureScreen('send-lightning-expired');
});

test('on-chain payment', async ({ app, backend }) => {
  const { t } = app;
  const user = await backend.createUser({ btcSats: 244_480 });
  await app.openApp(user);
  await openDestination(app, EXTERNAL_ADDRESS);
  await app.pressKeys('120');
  await app.captureScreen('send-onchain-dust');
  await app.pressControl(t('send.sendAll'));
  await app.captureScreen('send-onchain-all');
  await app.pressControl(t('common.review'));
  await app.waitForText(t('send.arrives'));
  await app.captureScreen('send-onchain-review');
  await app.pressControl(new RegExp(`^${t('send.arrives')}`));
  await app.captureScreen('send-onchain-speed');
  await app.pressControl(new RegExp(`^${t('send.speeds.fast')}`), 'radio');

  await confirmPayment(app, user);
  await app.waitForText(t('transactions.fields.txid'));
  await app.captureScreen('send-onchain-pending');
  await app.pressControl(t('common.done'));
  await backend.callSimulator('POST', '/chain/blocks', { blockCount: 3 });
  await app.pressControl(new RegExp(`^${t('transactions.bitcoinPayment')}`));
  await app.waitForText(t('transactions.shareReceipt'));
  await app.captureScreen('transaction-onchain');
});

test('high fee', async ({ app, backend }) => {
  await app.openApp(await backend.createUser({ btcSats: 244_480 }));
  await reviewTransfer(app, EXTERNAL_ADDRESS, '300');
  await app.waitForText(app.t('send.feeAboveAmount'));
  await app.captureScreen('send-onchain-high-fee');
});

test('other destinations', async ({ app, backend }) => {
  const { t } = app;
  const recipient = await backend.createUser();
  const inAppInvoice = await recipient.api.createInvoice({ rail: 'lightning', amountSats: 9000, note: 'Pupusas' });
  await app.openApp(await backend.createUser({ btcSats: 244_480 }));
  await openDestination(app, '₿ana@example.com');
  await app.waitForError();
  await app.captureScreen('send-recipient-unsupported');

  await submitDestination(app, inAppInvoice.paymentRequest);
  await app.waitForText(t('send.inApp'));
  await app.captureScreen('send-lightning-in-app');
  await app.pressControl(t('common.back'));

  const invoice = await createExternalInvoice(backend);
  await submitDestination(app, `bitcoin:${EXTERNAL_ADDRESS}?amount=0.00021&lightning=${invoice}`);
  await app.waitForText(t('send.maximumTotal'));
  await app.captureScreen('send-unified-review');
  await app.page.context().setOffline(true);
  await app.captureScreen('send-review-offline');
  await app.page.context().setOffline(false);

  await failRequests(app, '/transfers/preview', 'bitcoin_unavailable');
  await app.pressControl(t('wallet.rails.onchain'), 'radio');
  await app.waitForText(t('wallet.bitcoinOutage'));
  await app.captureScreen('send-bitcoin-outage');
});
