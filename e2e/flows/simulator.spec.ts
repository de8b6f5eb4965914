import { expect } from '@playwright/test';
import { test } from '../support/fixtures.ts';

test('the simulator page shows a sign-in code', async ({ page, backend }) => {
  const { api, phone } = await backend.createUser();
  await api.requestSignInCode({ phone });

  await page.goto(backend.simulatorUrl);

  await expect(page.getByText(await backend.readSignInCode(phone))).toBeVisible();
});

test.describe('with manual review', () => {
  test.beforeEach(({ backend }) => backend.callSimulator('PUT', '/kyc', { isAutomatic: false }));
  test.afterEach(({ backend }) => backend.callSimulator('PUT', '/kyc', { isAutomatic: true }));

  test('the simulator page rejects an identity', async ({ page, backend }) => {
    const user = await backend.createUser({ kycStatus: 'pending' });
    await page.goto(backend.simulatorUrl);

    await page.getByRole('button', { name: 'Reject' }).click();

    await expect.poll(user.api.getUser).toMatchObject({ kycStatus: 'rejected' });
  });
});
