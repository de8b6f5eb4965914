import { confirmPayment, openDestination } from '../support/bitcoin-steps.ts';
import { createOwner } from '../support/business-data.ts';
import { test } from '../support/fixtures.ts';
import { openBusinessTab, submitDestination } from '../support/steps.ts';

async function createPayAddress(backend, options) {
  return (await backend.callSimulator('POST', '/lnurl/pay-links', options)).address;
}

function createWithdrawLink(backend, options) {
  const defaults = { minSats: 100, maxSats: 25_000, description: 'Gift card' };
  return backend.callSimulator('POST', '/lnurl/withdraw-links', { ...defaults, ...options });
}

test('Lightning address', async ({ app, backend }) => {
  const { t } = app;
  const user = await backend.createUser({ usdCents: 12_000 });
  await app.openApp(user);
  await openDestination(
    app,
    await createPayAddress(backend, { name: 'maria', maxSats: 100_000, description: 'Pay María' }),
  );
  await app.waitForText(t('send.sendAll'));
  await app.captureScreen('lnurl-pay-amount');
  await app.pressKeys('25');
  await app.pressControl(t('common.review'));
  await app.pressControl(new RegExp(`^${t('send.comment.label')}:`));
  await app.fillField(t('send.comment.label'), 'Feliz cumpleaños');
  await app.captureScreen('lnurl-pay-comment');
  await app.pressControl(t('send.comment.save'));
  await app.waitForText(t('convert.rateLocked'));
  await app.captureScreen('lnurl-pay-review');
  await confirmPayment(app, user);
  await app.waitForText(t('transactions.shareReceipt'));
  await app.captureScreen('lnurl-pay-result');
});

test('failing pay services', async ({ app, backend }) => {
  await app.openApp(await backend.createUser({ usdCents: 12_000 }));
  await openDestination(app, await createPayAddress(backend, { behavior: 'error' }));
  await app.waitForError();
  await app.captureScreen('lnurl-service-error');
  await submitDestination(app, await createPayAddress(backend, { behavior: 'wrongAmount', minSats: 5000 }));
  await app.pressKeys('1');
  await app.captureScreen('lnurl-pay-below-minimum');
  await app.pressKeys('0');
  await app.pressControl(app.t('common.review'));
  await app.waitForText(app.t('send.cannotSend'));
  await app.captureScreen('lnurl-pay-wrong-amount');
});

test('withdraw code', async ({ app, backend }) => {
  const { t } = app;
  const user = await backend.createUser();
  await user.api.updateWallet({ receiveAs: 'USD' });
  await app.openApp(user);
  await openDestination(app, (await createWithdrawLink(backend)).lnurl);
  await app.waitForText(t('redeem.confirm'));
  await app.captureScreen('lnurl-withdraw');
  await app.pressControl(t('redeem.changeAmount'));
  await app.pressKeys('9000');
  await app.captureScreen('lnurl-withdraw-amount');
  await app.pressControl(t('common.continue'));
  await app.pressControl(t('redeem.confirm'));
  await app.waitForText(t('receive.paid.USD'));
  await app.captureScreen('lnurl-withdraw-paid');
});

test('unpaid withdraw codes', async ({ app, backend }) => {
  const { t, page } = app;
  const { lnurl, url } = await createWithdrawLink(backend, { behavior: 'error', failingStep: 'callback' });
  await app.openApp(await backend.createUser());
  await openDestination(app, lnurl);
  await app.pressControl(t('redeem.confirm'));
  await app.waitForText(t('redeem.failed'));
  await app.captureScreen('lnurl-withdraw-failed');

  await page.route(`${url}/callback*`, (route) => route.fulfill({ json: { status: 'OK' } }));
  await app.pressControl(t('common.retry'));
  await app.waitForText(t('redeem.waiting.title'));
  await app.captureScreen('lnurl-withdraw-waiting');
  await backend.callSimulator('POST', '/clock', { advanceSeconds: 16 * 60 });
  await app.waitForText(t('redeem.expired.title'));
  await app.captureScreen('lnurl-withdraw-expired');

  await app.pressControl(t('common.done'));
  const emptyRequest = { tag: 'withdrawRequest', callback: url, k1: 'k1', minWithdrawable: 0, maxWithdrawable: 0 };
  await page.route(url, (route) => route.fulfill({ json: emptyRequest }));
  await openDestination(app, lnurl);
  await app.waitForText(t('redeem.empty.title'));
  await app.captureScreen('lnurl-withdraw-empty');
});

test('counter poster', async ({ app, backend }) => {
  const { t, page } = app;
  await openBusinessTab(app, await createOwner(backend));
  await app.pressControl(t('business.poster.title'));
  await app.waitForText(t('receive.waiting'));
  await app.captureScreen('business-poster');
  const [download] = await Promise.all([page.waitForEvent('download'), app.pressControl(t('business.poster.share'))]);
  const path = await download.path();
  await page.route('**/poster.html', (route) => route.fulfill({ path, contentType: 'text/html' }));
  await page.goto(new URL('/poster.html', page.url()).href);
  await app.captureScreen('business-poster-document');
});
