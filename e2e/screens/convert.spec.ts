import { buildPaymentRequest } from '../support/create-backend-driver.ts';
import { test } from '../support/fixtures.ts';
import { failRequests } from '../support/steps.ts';

test('conversion', async ({ app, backend }) => {
  const { t } = app;
  const user = await backend.createUser({ usdCents: 124_850, btcSats: 244_480 });
  await app.openApp(user);
  await app.pressControl(t('convert.title'));
  await app.captureScreen('convert-amount-empty');
  await app.pressKeys('100');
  await app.pressControl(t('common.review'));
  await app.waitForText(t('convert.rateLocked'));
  await app.captureScreen('convert-quote');

  await backend.callSimulator('POST', '/clock', { advanceSeconds: 31 });
  await app.waitForText(t('convert.refresh'));
  await app.captureScreen('convert-quote-expired');

  await app.pressControl(t('convert.refresh'));
  await app.pressControl(t('convert.confirm'));
  await app.enterPin(user.pin);
  await app.waitForText(t('transactions.shareReceipt'));
  await app.captureScreen('convert-result');
});

test('all bitcoin to dollars', async ({ app, backend }) => {
  const { t } = app;
  await app.openApp(await backend.createUser({ usdCents: 987_654_321, btcSats: 12_345_678 }));
  await app.pressControl(t('convert.title'));
  await app.pressControl(t('convert.directions.btcToUsd'), 'radio');
  await app.pressControl(t('convert.convertAll'));
  await app.captureScreen('convert-amount-bitcoin');
  await app.pressControl(t('common.review'));
  await app.waitForText(t('convert.rateLocked'));
  await app.page.context().setOffline(true);
  await app.captureScreen('convert-quote-offline');
  await app.page.context().setOffline(false);

  await app.interceptRequests('/quotes', () => {});
  await app.pressControl(t('common.back'));
  await app.pressControl(t('common.review'));
  await app.captureScreen('convert-quote-loading');

  await app.pressControl(t('common.back'));
  await failRequests(app, '/rates/latest', 'rate_unavailable');
  await app.waitForError();
  await app.captureScreen('convert-amount-no-rate');
});

test('above the daily limit', async ({ app, backend }) => {
  const { t } = app;
  const user = await backend.createUser({ usdCents: 3_000_000 });
  const quote = await user.api.createQuote({ direction: 'usdToBtc', inputAmount: 950_000 });
  await user.api.createConversion(buildPaymentRequest(user, { quoteId: quote.id }));
  await app.openApp(user);
  await app.pressControl(t('convert.title'));
  await app.pressKeys('12000');
  await app.waitForError();
  await app.captureScreen('convert-amount-over-limit');

  await app.pressControl(t('common.deleteDigit'));
  await app.pressControl(t('common.review'));
  await app.waitForText(t('convert.quoteFailed'));
  await app.captureScreen('convert-quote-refused');
});
