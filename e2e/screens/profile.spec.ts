import { test } from '../support/fixtures.ts';

test('profile', async ({ app, demoUser }) => {
  const { t } = app;
  await app.openApp(demoUser);
  await app.pressControl(t('profile.title'), 'tab');
  await app.waitForText('Ana Mejía');
  await app.captureScreen('profile');
  await app.pressControl(new RegExp(`^${t('profile.language')}`));
  await app.captureScreen('profile-language-sheet');
});
