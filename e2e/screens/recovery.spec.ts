import { generatePhone } from '../support/business-data.ts';
import { test } from '../support/fixtures.ts';
import { failRequests, SAMPLE_PHOTO, submitPhone } from '../support/steps.ts';

test.beforeEach(({ backend }) => backend.callSimulator('PUT', '/recoveries', { isAutomatic: false }));
test.afterEach(({ backend }) => backend.callSimulator('PUT', '/recoveries', { isAutomatic: true }));

async function enterCode(app, backend, phone) {
  await app.waitForText(app.t('signIn.codeTitle'));
  await app.fillField(app.t('signIn.codeLabel'), await backend.readSignInCode(phone));
}

async function submitSelfie(app) {
  await app.chooseImage(app.t('identity.upload'), SAMPLE_PHOTO);
  await app.pressControl(app.t('identity.submit'));
  await app.waitForText(app.t('recovery.status.pending.title'));
}

async function decideRecovery(app, backend, decision) {
  const { items } = await backend.callSimulator('GET', '/recoveries');
  await backend.callSimulator('POST', `/recoveries/${items[0].id}/decision`, decision);
  await app.waitForText(app.t(`recovery.status.${decision.status}.title`));
}

async function openLostPhone(app) {
  await app.openApp();
  await app.pressControl(app.t('signIn.start'));
  await app.pressControl(app.t('recovery.lostPhone.link'));
}

test('app lock', async ({ app, demoUser }) => {
  const { t, page } = app;
  await failRequests(app, '/auth/app-unlock', 'pin_reset_required');
  await app.openApp(demoUser, { isLocked: true });
  await app.pressKeys('135');
  await app.captureScreen('app-lock');
  await app.pressKeys('790');
  await app.waitForText(t('pin.lockedTitle'));
  await app.captureScreen('app-lock-reset-required');

  await page.context().setOffline(true);
  await app.captureScreen('app-lock-offline');
  await app.pressControl(t('appLock.unlockOffline'));
  await app.waitForText(t('home.price'));
  await page.context().setOffline(false);
  await app.waitForText(t('pin.enterTitle'));

  await page.evaluate(() => sessionStorage.setItem('screenLock', 'disabled'));
  await page.context().setOffline(true);
  await app.waitForText(t('appLock.noScreenLock'));
  await app.captureScreen('app-lock-no-screen-lock');
});

test('forgotten PIN', async ({ app, backend }) => {
  const { t } = app;
  const user = await backend.createUser({ usdCents: 2450 });
  await app.openApp(user, { isLocked: true });
  await app.pressControl(t('recovery.forgotPin.link'));
  await app.captureScreen('recovery-forgot-pin');
  await app.pressControl(t('signIn.sendCode'));
  await enterCode(app, backend, user.phone);
  await app.waitForText(t('common.done'));
  await app.pressControl(t('common.continue'));
  await app.captureScreen('recovery-selfie');
  await submitSelfie(app);
  await app.captureScreen('recovery-pending');

  await decideRecovery(app, backend, { status: 'rejected', reason: 'selfieMismatch' });
  await app.captureScreen('recovery-rejected');
  await app.pressControl(t('common.retry'));
  await submitSelfie(app);
  await decideRecovery(app, backend, { status: 'approved' });
  await app.captureScreen('recovery-approved');

  await app.pressControl(t('recovery.createPin'));
  await app.captureScreen('recovery-new-pin');
  await app.enterPin('802461');
  await app.enterPin('802461');
  await app.pressControl(t('pin.biometrics.skip'));
  await app.waitForText(t('recovery.blockedUntil', { time: '' }));
  await app.captureScreen('recovery-payments-blocked');
});

test('lost number', async ({ app, backend }) => {
  const { t } = app;
  const phone = generatePhone();
  await openLostPhone(app);
  await app.captureScreen('recovery-lost-phone');
  await app.pressControl(t('common.continue'));
  await submitPhone(app, phone);
  await enterCode(app, backend, phone);
  await app.waitForText(t('common.done'));
  await app.captureScreen('recovery-code-verified');
  await app.pressControl(t('common.continue'));
  await app.captureScreen('recovery-national-id');
});

test('sign-up with a duplicate ID', async ({ app, backend }) => {
  const { t } = app;
  const newPin = '802461';
  const { nationalId } = await backend.createUser({ usdCents: 2450 });
  const user = await backend.createUser({ kycStatus: 'rejected', kycRejectionReason: 'duplicateId' });
  await app.openApp(user);
  await app.pressControl(t('profile.title'), 'tab');
  await app.pressControl(t('profile.details'));
  await app.pressControl(new RegExp(`^${t('profile.identity')}`));
  await app.captureScreen('identity-status-duplicate-id');
  await app.pressControl(t('recovery.lostPhone.action'));
  await app.captureScreen('recovery-cancel-sign-up');

  await app.pressControl(t('common.continue'));
  await app.enterPin(user.pin);
  await app.fillField(t('identity.nationalId'), nationalId);
  await app.pressControl(t('common.continue'));
  await app.chooseImage(t('identity.upload'), SAMPLE_PHOTO);
  await app.pressControl(t('common.continue'));
  await submitSelfie(app);
  await decideRecovery(app, backend, { status: 'approved' });
  await app.pressControl(t('recovery.createPin'));
  await app.enterPin(newPin);
  await app.enterPin(newPin);
  await app.pressControl(t('pin.biometrics.skip'));
  await app.waitForText('$24.50');
});

test('recovery without a response', async ({ app, backend }) => {
  const phone = generatePhone();
  const pendingRoute = Promise.withResolvers();
  await app.interceptRequests('/recovery', pendingRoute.resolve);
  await openLostPhone(app);
  await app.pressControl(app.t('common.continue'));
  await submitPhone(app, phone);
  await enterCode(app, backend, phone);
  await app.findControl(app.t('common.signOut')).waitFor();
  await app.captureScreen('recovery-loading');
  await app.page.context().setOffline(true);
  await (await pendingRoute.promise).abort();
  await app.waitForText(app.t('common.offlineTitle'));
  await app.captureScreen('recovery-offline');
});

test('new number with a wallet', async ({ app, backend }) => {
  const { phone } = await backend.createUser();
  await openLostPhone(app);
  await app.pressControl(app.t('common.continue'));
  await submitPhone(app, phone);
  await enterCode(app, backend, phone);
  await app.waitForText(app.t('recovery.phoneInUse.title'));
  await app.captureScreen('recovery-phone-in-use');
});
