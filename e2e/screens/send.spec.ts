import { test } from '../support/fixtures.ts';
import { reviewTransfer, SAMPLE_PHOTO, submitDestination } from '../support/steps.ts';

test('recipient', async ({ app, demoUser }) => {
  const { t } = app;
  await app.openApp(demoUser);
  await app.pressControl(t('send.title'));
  await app.waitForText(t('send.recent'));
  await app.captureScreen('send-recipient-contacts-prompt');
  await app.pressControl(t('contacts.allow'));
  await app.waitForText('Beatriz Alas');
  await app.captureScreen('send-recipient');

  await app.page.context().setOffline(true);
  await app.captureScreen('send-recipient-offline');
  await app.page.context().setOffline(false);

  await submitDestination(app, '7999 0000');
  await app.waitForError();
  await app.captureScreen('send-recipient-unknown');
});

test('limited contacts', async ({ app, backend }) => {
  const { t } = app;
  await app.page.addInitScript(() => sessionStorage.setItem('limitedContacts', 'true'));
  await app.openApp(await backend.createUser());
  await app.pressControl(t('send.title'));
  await app.pressControl(t('contacts.allow'));
  await app.waitForText(t('contacts.addMore'));
  await app.captureScreen('send-recipient-contacts-limited');
});

test.describe('before KYC approval', () => {
  test.beforeEach(({ backend }) => backend.callSimulator('PUT', '/kyc', { isAutomatic: false }));
  test.afterEach(({ backend }) => backend.callSimulator('PUT', '/kyc', { isAutomatic: true }));

  test('scan', async ({ app, backend }) => {
    await app.openApp(await backend.createUser({ kycStatus: 'pending' }));
    await app.pressControl(app.t('scan.title'));
    await app.waitForText(app.t('wallet.restrictions.kycPending'));
    await app.captureScreen('scan-kyc-pending');
  });
});

test('denied permissions', async ({ app, demoUser }) => {
  const { t } = app;
  app.setAcceptingDialogs(false);
  await app.openApp(demoUser);
  await app.pressControl(t('send.title'));
  await app.pressControl(t('contacts.allow'));
  await app.captureScreen('send-recipient-contacts-denied');
  await app.pressControl(t('scan.title'));
  await app.captureScreen('scan-camera-prompt');
  await app.pressControl(t('scan.allowCamera'));
  await app.captureScreen('scan-camera-denied');
});

test('scan', async ({ app, demoUser }) => {
  const { t } = app;
  await app.openApp(demoUser);
  await app.pressControl(t('scan.title'));
  await app.pressControl(t('scan.allowCamera'));
  await app.captureScreen('scan');
  await app.page.evaluate(() => navigator.clipboard.writeText('https://other.example/ana'));
  await app.pressControl(t('send.paste'));
  await app.waitForError();
  await app.captureScreen('scan-invalid');
  await app.pressControl(t('scan.turnTorchOn'));
  await app.chooseImage(t('scan.photo'), SAMPLE_PHOTO);
  await app.waitForText(t('scan.noCodeInPhoto'));
  await app.captureScreen('scan-torch-unreadable-photo');

  await app.pressControl(t('common.close'));
  await app.pressControl(t('scan.title'));
  await app.page.getByTitle('Choose an image of a QR code').click({ button: 'right', position: { x: 24, y: 24 } });
  await app.waitForText(t('scan.unavailableTitle'));
  await app.captureScreen('scan-camera-unavailable');
});

test('payment', async ({ app, backend }) => {
  const { t } = app;
  const user = await backend.createUser({ usdCents: 2450 });
  await app.openApp(user);
  await app.pressControl(t('send.title'));
  await submitDestination(app, '@carlos');
  await app.pressKeys('45');
  await app.captureScreen('send-amount-insufficient');
  await app.pressControl(t('common.deleteDigit'));
  await app.captureScreen('send-amount');
  await app.pressControl(/sats,/);
  await app.captureScreen('send-amount-in-sats');
  await app.page.context().setOffline(true);
  await app.captureScreen('send-amount-offline');
  await app.page.context().setOffline(false);

  await app.pressControl(t('common.review'));
  await app.fillField(t('send.addNote'), 'Pupusas');
  await app.page.keyboard.press('Enter');
  await app.captureScreen('send-review');

  await app.pressControl(t('send.confirm'));
  await app.enterPin('135790');
  await app.enterPin(user.pin.slice(0, 2));
  await app.captureScreen('pin-wrong');
  await app.pressKeys(user.pin.slice(2));
  await app.waitForText(t('transactions.shareReceipt'));
  await app.captureScreen('send-result');
});

test('lockout', async ({ app, backend }) => {
  const { t } = app;
  await app.openApp(await backend.createUser({ usdCents: 2450 }));
  await reviewTransfer(app, '@carlos', '4');
  await app.pressControl(t('send.confirm'));
  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    await app.enterPin('135790');
  }
  await app.waitForText(t('pin.lockedTitle'));
  await app.captureScreen('pin-locked');
  for (const name of ['close', 'back', 'back', 'close']) {
    await app.pressControl(t(`common.${name}`));
  }
  await app.waitForText(t('home.price'));
  await app.captureScreen('home-locked');
});

test('lost request', async ({ app, backend }) => {
  const { t } = app;
  const user = await backend.createUser({ usdCents: 2450 });
  await app.openApp(user);
  await app.interceptRequests('/{transfers,transactions/*/resolve}', (route) => route.abort());
  await reviewTransfer(app, '@carlos', '4');
  await app.pressControl(t('send.confirm'));
  await app.enterPin(user.pin);
  await app.waitForText(t('transactions.unconfirmed'));
  await app.captureScreen('send-result-pending');

  await app.page.unrouteAll();
  await app.waitForText(t('transactions.void'));
  await app.captureScreen('send-result-not-sent');
  await app.pressControl(t('common.done'));
  await app.captureScreen('home-payment-not-sent');
});
