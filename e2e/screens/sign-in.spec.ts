import { generatePhone } from '@wallet/dev/sample-data/identity.ts';
import { test } from '../support/fixtures.ts';
import { SAMPLE_PHOTO, signInWithCode, submitIdentityDetails, submitPhone } from '../support/steps.ts';

test('sign-in', async ({ app, backend }) => {
  const { t } = app;
  const user = await backend.createUser();
  await app.openApp();
  await app.waitForText(t('signIn.start'));
  await app.captureScreen('sign-in-welcome');

  await app.pressControl(t('signIn.start'));
  await app.captureScreen('sign-in-phone');
  await submitPhone(app, '7012');
  await app.waitForError();
  await app.captureScreen('sign-in-phone-invalid');

  await app.interceptRequests('/auth/code', (route) => route.abort());
  await submitPhone(app, user.phone);
  await app.waitForText(t('signIn.unreachable'));
  await app.captureScreen('sign-in-phone-unreachable');

  await app.page.unrouteAll();
  await submitPhone(app, user.phone);
  await app.fillField(t('signIn.codeLabel'), '482');
  await app.captureScreen('sign-in-code');
  await app.fillField(t('signIn.codeLabel'), '000000');
  await app.waitForError();
  await app.captureScreen('sign-in-code-wrong');

  await app.fillField(t('signIn.codeLabel'), await backend.readSignInCode(user.phone));
  await app.enterPin('24');
  await app.captureScreen('sign-in-pin');
});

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
  await app.pressControl(t('identity.submit'));

  await app.enterPin('123456');
  await app.captureScreen('pin-create-weak');
  await app.enterPin('802461');
  await app.enterPin('802');
  await app.captureScreen('pin-confirm');
  await app.pressKeys('461');
  await app.waitForText(t('pin.biometrics.skip'));
  await app.captureScreen('pin-biometrics-offer');
});
