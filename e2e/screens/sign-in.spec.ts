import { test } from '../support/fixtures.ts';
import { submitPhone } from '../support/steps.ts';

test('sign-in', async ({ app, backend }) => {
  const { t } = app;
  const user = await backend.createUser();
  await app.openApp();
  await app.waitForText(t('signIn.start'));
  await app.captureScreen('sign-in-welcome');

  await app.pressControl(t('signIn.start'));
  await app.captureScreen('sign-in-phone');
  await app.pressControl(t('support.title'));
  await app.waitForText(t('support.call'));
  await app.captureScreen('sign-in-help');
  await app.pressControl(t('common.back'));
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
  await app.pressKeys('0000');
  await app.enterPin('');
  await app.captureScreen('sign-in-pin-wrong');
});
