import { createExternalInvoice, openDestination, EXTERNAL_ADDRESS } from '../support/bitcoin-steps.ts';
import { createOwner } from '../support/business-data.ts';
import { buildPaymentRequest } from '../support/create-backend-driver.ts';
import { test } from '../support/fixtures.ts';
import { reviewTransfer, submitDestination } from '../support/steps.ts';

const PAUSE_REASON = { en: 'We expect to be back by 3:00 PM.', es: 'Esperamos volver a las 3:00 p. m.' };

test.afterEach(({ backend }) => backend.callSimulator('DELETE', '/pauses/lightning'));

test('long name, amount and note', async ({ app, backend }) => {
  const { t } = app;
  const recipient = await backend.createUser({ fullName: 'Maximiliano-Buenaventura Hernández' });
  await app.openApp(await backend.createUser({ usdCents: 987_654_321, btcSats: 98_765_432_100 }));
  await app.pressControl(t('send.title'));
  await app.captureScreen('send-recipient-large-balances');
  await submitDestination(app, recipient.phone);
  await app.pressKeys('1234567.89');
  await app.captureScreen('send-amount-long');
  await app.pressControl(t('common.review'));
  await app.fillField(t('send.addNote'), 'Pago del terreno en Santa Tecla. '.repeat(5));
  await app.waitForError();
  await app.captureScreen('send-review-long');
});

test('loading and rejected', async ({ app, backend }) => {
  const { t } = app;
  const user = await backend.createUser({ usdCents: 2450 });
  await app.openApp(user);
  await app.interceptRequests('/transfers/preview', () => {});
  await reviewTransfer(app, '@carlos', '4');
  await app.captureScreen('send-review-loading');

  await app.page.unrouteAll({ behavior: 'ignoreErrors' });
  await app.pressControl(t('common.back'));
  await app.pressControl(t('common.review'));
  await app.pressControl(t('send.confirm'));
  await user.api.createTransfer(buildPaymentRequest(user, { destination: '@carlos', currency: 'USD', amount: 2200 }));
  await app.enterPin(user.pin);
  await app.waitForError();
  await app.captureScreen('send-review-rejected');
});

test('charge', async ({ app, backend }) => {
  const { api, walletId } = await createOwner(backend);
  const charge = await api.createCharge({ walletId, rail: 'lightning', usdCents: 725, note: 'Mesa 4' });
  await app.openApp(await backend.createUser({ usdCents: 12_000, btcSats: 244_480 }));
  await openDestination(app, charge.paymentRequest);
  await app.waitForText(app.t('send.confirm'));
  await app.captureScreen('send-review-charge');
});

test('unified code while Lightning is paused', async ({ app, backend }) => {
  const invoice = await createExternalInvoice(backend);
  await backend.callSimulator('PUT', '/pauses/lightning', { reason: PAUSE_REASON });
  await app.openApp(await backend.createUser({ btcSats: 244_480 }));
  await openDestination(app, `bitcoin:${EXTERNAL_ADDRESS}?amount=0.00021&lightning=${invoice}`);
  await app.waitForText(app.t('pauses.payOnchain'));
  await app.captureScreen('send-review-paused');
});
