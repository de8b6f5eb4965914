import { createCashCode, pressRow } from '../support/dollar-steps.ts';
import { test } from '../support/fixtures.ts';

async function openCashAmount(app, user) {
  const { t } = app;
  await app.openApp(user);
  await app.pressControl(t('atms.title'));
  await app.pressControl(t('atms.useLocation'));
  await pressRow(app, 'Plaza Central (demo)');
  await app.pressControl(t('atms.actions.withdraw'));
}

test('list', async ({ app, demoUser }) => {
  const { t } = app;
  await app.openApp(demoUser);
  await app.pressControl(t('atms.title'));
  await app.waitForText('Aeropuerto');
  await app.captureScreen('atms-without-location');
  await app.pressControl(t('atms.useLocation'));
  await app.waitForText(t('atms.nearTitle'));
  await app.captureScreen('atms');
  await app.pressControl(t('atms.hideMap'));
  await app.captureScreen('atms-map-hidden');
  await app.pressControl(t('atms.showMap'));

  await pressRow(app, 'Plaza Central (demo)');
  await app.captureScreen('atms-detail');
  await app.pressControl(t('common.back'));
  await pressRow(app, 'Mercado Sur (demo)');
  await app.captureScreen('atms-detail-deposits-only');
  await app.pressControl(t('common.back'));
  await app.fillField(t('atms.search'), 'Tegucigalpa');
  await app.captureScreen('atms-no-matches');
});

test('phone without a map', async ({ app, demoUser }) => {
  await app.page.addInitScript(() => sessionStorage.setItem('map', 'disabled'));
  await app.openApp(demoUser);
  await app.pressControl(app.t('atms.title'));
  await app.waitForText('Aeropuerto');
  await app.captureScreen('atms-without-map');
  await pressRow(app, 'Aeropuerto (demo)');
  await app.captureScreen('atms-detail-without-map');
});

test('location denied', async ({ app, demoUser }) => {
  app.setAcceptingDialogs(false);
  await app.openApp(demoUser);
  await app.pressControl(app.t('atms.title'));
  await app.pressControl(app.t('atms.useLocation'));
  await app.waitForText(app.t('atms.locationOff'));
  await app.captureScreen('atms-location-denied');
  await app.page.context().setOffline(true);
  await app.captureScreen('atms-offline');
});

test('unavailable machines', async ({ app, demoUser }) => {
  const { t } = app;
  await app.interceptRequests('/atms', (route) => route.abort());
  await app.openApp(demoUser);
  await app.pressControl(t('atms.title'));
  await app.waitForText(t('common.loadFailed'));
  await app.captureScreen('atms-failed');

  await app.interceptRequests('/atms', async (route) => {
    const response = await route.fetch();
    const [first, second] = (await response.json()).items;
    const items = [
      { ...first, hours: '02:00-02:01' },
      { ...second, isInService: false, cashAvailable: false },
    ];
    await route.fulfill({ response, json: { items } });
  });
  await app.pressControl(t('common.retry'));
  await pressRow(app, 'Acajutla (demo)');
  await app.captureScreen('atms-detail-closed');
  await app.pressControl(t('common.back'));
  await pressRow(app, 'Aeropuerto (demo)');
  await app.captureScreen('atms-detail-out-of-service');
});

test('deposit code', async ({ app, backend }) => {
  const user = await backend.createUser();
  const { expiresAt } = await createCashCode(user, 'deposit');
  await app.openApp(user);
  await pressRow(app, app.t('cashCodes.deposit.title', { amount: '$100.00' }));
  await app.captureScreen('cash-code-deposit');

  await app.page.context().setOffline(true);
  await app.page.clock.setFixedTime(Date.parse(expiresAt) + 60_000);
  await app.waitForText(app.t('cashCodes.deposit.overdue'));
  await app.captureScreen('cash-code-overdue');
});

test('loading', async ({ app, demoUser }) => {
  await app.interceptRequests('/atms', () => {});
  await app.openApp(demoUser);
  await app.pressControl(app.t('atms.title'));
  await app.captureScreen('atms-loading');
});

test('cash code', async ({ app, backend }) => {
  const { t, page } = app;
  const user = await backend.createUser({ usdCents: 124_850 });
  await openCashAmount(app, user);
  await app.pressKeys('30');
  await app.captureScreen('cash-amount-invalid');
  await app.pressControl('$60');
  await app.captureScreen('cash-amount');
  await app.pressControl(t('common.review'));
  await app.captureScreen('cash-review');
  await app.pressControl(t('dollarTransfers.getCode'));
  await app.enterPin(user.pin);
  await app.waitForText(t('cashCodes.ready'));
  await app.captureScreen('cash-code');

  const title = t('cashCodes.withdraw.title', { amount: '$60.00' });
  await app.openApp(user);
  await app.waitForText(title);
  await app.captureScreen('home-cash-code');
  await pressRow(app, title);
  await page.context().setOffline(true);
  await app.captureScreen('cash-code-offline');
  await page.context().setOffline(false);
  await app.pressControl(t('cashCodes.cancel'));
  await app.waitForText(t('cashCodes.titles.canceled'));
  await app.captureScreen('cash-code-canceled');
});

test('lost request', async ({ app, backend }) => {
  const { t } = app;
  const user = await backend.createUser({ usdCents: 10_000 });
  await openCashAmount(app, user);
  await app.interceptRequests('/{cashcodes,transactions/*/resolve}', (route) => route.abort());
  for (const name of ['$20', t('common.review'), t('dollarTransfers.getCode')]) {
    await app.pressControl(name);
  }
  await app.enterPin(user.pin);
  await app.waitForText(t('cashCodes.titles.unconfirmed'));
  await app.captureScreen('cash-code-unconfirmed');
  await app.page.unrouteAll();
  await app.waitForText(t('cashCodes.titles.void'));
  await app.captureScreen('cash-code-void');
});

test('outcomes', async ({ app, backend }) => {
  const { t } = app;
  const amounts = { amount: '$100.00', difference: '$40.00' };
  const user = await backend.createUser({ usdCents: 124_850 });

  async function captureOutcome(type, outcome, usdCents) {
    const { atmId, code } = await createCashCode(user, type);
    await app.openApp(user);
    await pressRow(app, t(`cashCodes.${type}.title`, amounts));
    await (outcome === 'expired'
      ? backend.callSimulator('POST', '/clock', { advanceSeconds: 1800 })
      : backend.callSimulator('POST', `/atms/${atmId}/redemptions`, { phone: user.phone, code, usdCents }));
    await app.waitForText(t(`cashCodes.${type}.${outcome}`, amounts));
    await app.captureScreen(`cash-code-${outcome}`);
  }

  await captureOutcome('deposit', 'used', 10_000);
  await captureOutcome('withdraw', 'adjusted', 6000);
  await captureOutcome('withdraw', 'failed', 0);
  await captureOutcome('withdraw', 'expired');
  await captureOutcome('withdraw', 'claimed', null);
});
