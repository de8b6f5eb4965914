import { expect } from '@playwright/test';
import { generatePhone } from '@wallet/dev/sample-data/identity.ts';
import { test } from '../support/fixtures.ts';
import { SAMPLE_PHOTO, signInWithCode, submitIdentityDetails } from '../support/steps.ts';

test('a new user can send once the automatic review approves the sign-up', async ({ app, backend }) => {
  await signInWithCode(app, backend, generatePhone());
  await submitIdentityDetails(app);
  await app.chooseImage('Upload instead', SAMPLE_PHOTO);
  await app.pressControl('Continue');
  await app.chooseImage('Upload instead', SAMPLE_PHOTO);
  await app.pressControl('Send for review');
  await app.enterPin('802461');
  await app.enterPin('802461');
  await app.pressControl('Not now');
  await app.waitForText('No activity yet');

  await expect(app.findControl('Send')).toBeEnabled({ timeout: 30_000 });
});
