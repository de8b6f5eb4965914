import { expect } from '@playwright/test';
import { SERVER_TIME_HEADER } from '@wallet/api';
import { buildPaymentRequest } from '../support/create-backend-driver.ts';
import { test } from '../support/fixtures.ts';

test('content', async ({ app, demoUser }) => {
  const { t, page } = app;
  await app.openApp(demoUser);
  await app.waitForText('Pupusas');
  await app.captureScreen('home');

  await app.findControl(t('home.chart'), 'img').hover();
  await page.mouse.down();
  await expect(page.getByText('24 h ·')).toBeHidden();
  await app.captureScreen('home-chart-scrubbed');
  await page.mouse.up();

  await app.pressControl(t('home.hideBalances'));
  await app.captureScreen('home-balances-hidden');
  await app.pressControl(t('home.showBalances'));

  await page.context().setOffline(true);
  await app.captureScreen('home-offline');
  await page.context().setOffline(false);

  await app.findControl(t('notifications.accept')).scrollIntoViewIfNeeded();
  await app.captureScreen('home-scrolled');
});

test('loading', async ({ app, demoUser }) => {
  await app.interceptRequests('/**', () => {});
  await app.interceptRequests('/auth/app-unlock', (route) => route.continue());
  await app.openApp(demoUser);
  await app.waitForText(app.t('home.price'));
  await app.captureScreen('home-loading');
});

test('failed', async ({ app, demoUser }) => {
  await app.interceptRequests('/{wallet,transactions,rates/*}*', (route) => route.abort());
  await app.openApp(demoUser);
  await app.waitForText(app.t('common.loadFailed'));
  await app.waitForText(app.t('wallet.offline'));
  await app.captureScreen('home-failed');
});

test('account locked', async ({ app, demoUser }) => {
  await app.interceptRequests('/me', async (route) => {
    const response = await route.fetch();
    const lockedUntil = new Date(Date.parse(response.headers()[SERVER_TIME_HEADER]) + 900_000);
    await route.fulfill({ response, json: { ...(await response.json()), lockedUntil } });
  });
  await app.openApp(demoUser);
  await app.waitForText(app.t('wallet.restrictions.locked', { time: '' }));
  await app.captureScreen('home-locked');
});

test('stale rate', async ({ app, demoUser }) => {
  await app.interceptRequests('/rates/latest', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), isStale: true } });
  });
  await app.openApp(demoUser);
  await app.waitForText(app.t('home.stale'));
  await app.captureScreen('home-rate-stale');
});

test('long names and amounts', async ({ app, backend }) => {
  const sender = await backend.createUser({ fullName: 'Maximiliano-Buenaventura Henríquez', btcSats: 12_345_678_901 });
  const user = await backend.createUser({ usdCents: 98_765_432_109 });
  const note = 'Pago de la mitad del terreno en Santa Tecla, como lo acordamos con la familia en diciembre';
  await sender.api.createTransfer(
    buildPaymentRequest(sender, { destination: user.phone, currency: 'BTC', amount: 12_345_678_901, note }),
  );
  await app.openApp(user);
  await app.waitForText('Maximiliano');
  await app.captureScreen('home-long-values');
  await app.pressControl(/^Maximiliano/);
  await app.captureScreen('transaction-long-values');
});

test.describe('with manual review', () => {
  test.beforeEach(({ backend }) => backend.callSimulator('PUT', '/kyc', { isAutomatic: false }));
  test.afterEach(({ backend }) => backend.callSimulator('PUT', '/kyc', { isAutomatic: true }));

  for (const kycStatus of ['pending', 'rejected', 'approved']) {
    test(`KYC ${kycStatus}`, async ({ app, backend }) => {
      const { t } = app;
      await app.openApp(await backend.createUser({ kycStatus }));
      await app.waitForText(t('history.emptyTitle'));
      await app.captureScreen(`home-empty-kyc-${kycStatus}`);
    });
  }
});
