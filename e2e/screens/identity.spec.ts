import { generatePhone } from '@wallet/dev/sample-data/identity.ts';
import { test } from '../support/fixtures.ts';
import { SAMPLE_PHOTO, signInWithCode, submitIdentityDetails } from '../support/steps.ts';

test('sign-up', async ({ app, backend }) => {
  const { t } = app;
  await signInWithCode(app, backend, generatePhone());
  await app.waitForText(t('identity.detailsTitle'));
  await app.captureScreen('identity-details');
  await submitIdentityDetails(app, { nationalId: '123456785', birthDate: '01012020' });
  await app.waitForError();
  await app.captureScreen('identity-details-invalid');

  await submitIdentityDetails(app);
  await app.waitForText(t('identity.idPhoto.title'));
  await app.captureScreen('identity-id-photo');
  await app.chooseImage(t('identity.upload'), SAMPLE_PHOTO);
  await app.waitForText(t('identity.replacePhoto'));
  await app.captureScreen('identity-id-photo-taken');

  await app.pressControl(t('common.continue'));
  await app.captureScreen('identity-selfie');
  app.setAcceptingDialogs(false);
  await app.pressControl(t('identity.takePhoto'));
  await app.waitForText(t('identity.cameraDenied'));
  await app.captureScreen('identity-selfie-camera-denied');
  await app.chooseImage(t('identity.upload'), SAMPLE_PHOTO);
  await app.interceptRequests('/kyc', (route) => route.abort());
  await app.pressControl(t('identity.submit'));
  await app.waitForError();
  await app.captureScreen('identity-selfie-failed');
  await app.page.unrouteAll();
  await app.pressControl(t('identity.submit'));

  await app.waitForText(t('pin.createTitle'));
  await app.captureScreen('pin-create');
  await app.enterPin('123456');
  await app.captureScreen('pin-create-weak');
  await app.enterPin('802461');
  await app.enterPin('802');
  await app.captureScreen('pin-confirm');
  await app.pressKeys('461');
  await app.waitForText(t('pin.biometrics.skip'));
  await app.captureScreen('pin-biometrics-offer');
});

test.describe('with manual review', () => {
  test.beforeEach(({ backend }) => backend.callSimulator('PUT', '/kyc', { isAutomatic: false }));
  test.afterEach(({ backend }) => backend.callSimulator('PUT', '/kyc', { isAutomatic: true }));

  for (const kycStatus of ['pending', 'rejected', 'approved']) {
    test(`identity status ${kycStatus}`, async ({ app, backend }) => {
      const { t } = app;
      await app.openApp(await backend.createUser({ kycStatus }));
      await app.pressControl(t('profile.title'), 'tab');
      await app.pressControl(t('profile.details'));
      await app.pressControl(new RegExp(`^${t('profile.identity')}`));
      await app.captureScreen(`identity-status-${kycStatus}`);
    });
  }
});
