import { captureQueryStates } from '../support/capture-query-states.ts';
import { test } from '../support/fixtures.ts';
import { createOperator } from '../support/operators.ts';

test('sign-in and account', async ({ app, page, backend }) => {
  const { t } = app;
  const operator = await createOperator(backend, 'supportOperator');
  await app.openPage('/missing');
  await app.waitForText(t('signIn:description'));
  await app.captureScreen('sign-in');
  await app.signIn({ ...operator, password: 'not the password' });
  await page.getByRole('alert').waitFor();
  await app.captureScreen('sign-in-refused');

  await app.signIn(operator);
  await app.waitForText(t('navigation:notFound.title'));
  await app.captureScreen('not-found');
  await app.openPage('/treasury');
  await page.getByRole('navigation').getByRole('button').click();
  await app.waitForText(t('navigation:signOut'));
  await app.captureScreen('other-role-and-account-menu');

  await page.getByRole('menuitem', { name: t('navigation:changePassword') }).click();
  await app.fillField(t('signIn:currentPassword'), operator.password);
  await app.fillField(t('signIn:newPassword'), 'short');
  await app.pressButton(t('signIn:passwordChange.submit'));
  await app.waitForText(t('signIn:mismatch'));
  await app.captureScreen('password-change');

  await operator.api.signOut();
  await app.openPageAs(operator);
  await app.waitForText(t('signIn:expired.title'));
  await app.captureScreen('session-expired');
});

test('activation', async ({ app, backend }) => {
  const { api } = await createOperator(backend, 'administrator', 'Tomás Alvarado');
  const invitation = await api.inviteOperator({
    email: 'ivonne@wallet.example',
    fullName: 'Ivonne Cáceres',
    role: 'treasuryOperator',
  });
  await captureQueryStates(app, {
    name: 'activation',
    apiPath: '/activation/start',
    openPage: () => app.openPage(`/activate#${invitation.activationToken}`),
  });
  await app.pressButton(app.t('common:retry'));
  await app.waitForText(app.t('signIn:activation.scan'));
  await app.captureScreen('activation');
  await app.openPage('/activate#expired');
  await app.waitForText(app.t('signIn:activation.openSignIn'));
  await app.captureScreen('activation-expired');
});
