import { generatePhone } from '../support/business-data.ts';
import { createCashCode } from '../support/dollar-steps.ts';
import { test } from '../support/fixtures.ts';
import { submitPhone } from '../support/steps.ts';

/** The text key and screenshot name of each setting whose content comes from the server. */
const SERVER_SETTINGS = [
  ['profile.limits.title', 'profile-limits'],
  ['devices.title', 'profile-devices'],
  ['profile.details', 'profile-details'],
  ['deletion.request', 'deletion'],
];

async function openProfile(app, user) {
  await app.openApp(user);
  await app.pressControl(app.t('profile.title'), 'tab');
}

function pressSetting(app, textKey) {
  return app.pressControl(new RegExp(`^${app.t(textKey)}`));
}

test('preferences', async ({ app, demoUser }) => {
  const { t } = app;
  await openProfile(app, demoUser);
  await app.waitForText('Ana Mejía');
  await app.captureScreen('profile');
  for (const name of ['language', 'theme']) {
    await pressSetting(app, `profile.${name}`);
    await app.captureScreen(`profile-${name}-sheet`);
    await app.pressControl(t('profile.sameAsDevice'), 'radio');
  }
  await app.findControl(t('deletion.request')).scrollIntoViewIfNeeded();
  await app.captureScreen('profile-scrolled');
  for (const name of ['privacy', 'support']) {
    await pressSetting(app, `${name}.title`);
    await app.captureScreen(`profile-${name}`);
    await app.pressControl(t('common.back'));
  }

  await pressSetting(app, 'notifications.title');
  await app.captureScreen('profile-notifications');
  app.setAcceptingDialogs(false);
  await app.pressControl(t('notifications.allow'), 'switch');
  await app.waitForText(t('notifications.denied'));
  await app.captureScreen('profile-notifications-denied');
});

test('personal details', async ({ app, demoUser }) => {
  const { t } = app;
  await openProfile(app, demoUser);
  await pressSetting(app, 'profile.details');
  await app.waitForText(t('profile.birthDate'));
  await app.captureScreen('profile-details');

  await pressSetting(app, 'profile.username');
  await app.captureScreen('profile-username');
  await app.fillField(t('profile.username'), 'carlos');
  await app.pressControl(t('common.save'));
  await app.waitForError();
  await app.captureScreen('profile-username-taken');
  await app.pressControl(t('common.back'));

  await pressSetting(app, 'profile.phone');
  await app.captureScreen('profile-phone');
  await submitPhone(app, generatePhone());
  await app.waitForText(t('signIn.codeTitle'));
  await app.captureScreen('profile-phone-code');
});

test('devices and PIN change', async ({ app, backend }) => {
  const { t } = app;
  const { phone, pin, api } = await backend.createUser();
  await api.revokeSession();
  await backend.signIn(phone, pin, 'Galaxy A15');
  await backend.signIn(phone, null, 'Moto G24');
  await openProfile(app, await backend.signIn(phone, pin, 'iPhone'));
  await pressSetting(app, 'devices.title');
  await app.waitForText('Galaxy A15');
  await app.captureScreen('profile-devices');
  await app.pressControl(t('common.back'));

  await pressSetting(app, 'profile.changePin');
  await app.captureScreen('profile-pin-current');
  await app.enterPin(pin);
  await app.waitForText(t('pin.replaceTitle'));
  await app.captureScreen('profile-pin-new');
  await app.enterPin('802461');
  await app.enterPin('802461');
  await app.waitForText(t('profile.pinChanged.title'));
  await app.captureScreen('profile-pin-changed');
  await app.pressControl(t('common.done'));

  await pressSetting(app, 'devices.title');
  await app.waitForText(t('devices.noOthers'));
  await app.captureScreen('profile-devices-single');
});

test('PIN change with a lost response', async ({ app, demoUser }) => {
  await app.interceptRequests('/auth/pin', (route) => route.abort());
  await openProfile(app, demoUser);
  await pressSetting(app, 'profile.changePin');
  await app.enterPin(demoUser.pin);
  await app.waitForText(app.t('pin.replaceTitle'));
  await app.enterPin('802461');
  await app.enterPin('802461');
  await app.waitForText(app.t('profile.pinChangeUnknown.title'));
  await app.captureScreen('profile-pin-change-unknown');
});

test('long names', async ({ app, backend }) => {
  const fullName = 'María de los Ángeles Hernández de Villavicencio y Portillo';
  const username = `maria_angel_${generatePhone().slice(-8)}`;
  await openProfile(app, await backend.createUser({ fullName, username }));
  await app.waitForText(fullName);
  await app.captureScreen('profile-long-name');
  await pressSetting(app, 'profile.details');
  await app.waitForText(app.t('profile.birthDate'));
  await app.captureScreen('profile-details-long-name');
});

test('settings while loading', async ({ app, demoUser }) => {
  await app.interceptRequests('/{devices,limits*,me/details,deletion-requests/eligibility}', () => {});
  await openProfile(app, demoUser);
  for (const [textKey, screenName] of SERVER_SETTINGS) {
    await pressSetting(app, textKey);
    await app.captureScreen(`${screenName}-loading`);
    await app.pressControl(app.t('common.back'));
  }
});

test('settings while offline', async ({ app, demoUser }) => {
  await openProfile(app, demoUser);
  await app.findControl(new RegExp(`^${app.t('devices.title')}, \\d`)).waitFor();
  await app.page.context().setOffline(true);
  for (const [textKey, screenName] of [...SERVER_SETTINGS, ['profile.changePin', 'profile-pin']]) {
    await pressSetting(app, textKey);
    await app.captureScreen(`${screenName}-offline`);
    await app.pressControl(app.t('common.back'));
  }
});

test('limits', async ({ app, demoOwner }) => {
  await openProfile(app, demoOwner);
  await pressSetting(app, 'profile.limits.title');
  await app.waitForText(app.t('profile.limits.note'));
  await app.captureScreen('profile-limits');
});

test('deletion with a balance', async ({ app, demoUser }) => {
  await openProfile(app, demoUser);
  await pressSetting(app, 'deletion.request');
  await app.waitForText(app.t('deletion.balanceTitle'));
  await app.captureScreen('deletion-balance');
});

test('deletion with a pending item', async ({ app, backend }) => {
  const user = await backend.createUser();
  await createCashCode(user, 'deposit');
  await openProfile(app, user);
  await pressSetting(app, 'deletion.request');
  await app.waitForText(app.t('deletion.pendingTitle'));
  await app.captureScreen('deletion-pending-item');
});

test('deletion', async ({ app, backend }) => {
  const { t } = app;
  const user = await backend.createUser();
  await openProfile(app, user);
  await pressSetting(app, 'deletion.request');
  await app.waitForText(t('deletion.heading'));
  await app.captureScreen('deletion');
  await app.pressControl(t('deletion.confirm'));
  await app.enterPin(user.pin);
  await app.waitForText(t('deletion.requestedTitle'));
  await app.captureScreen('deletion-requested');
});
