import { expect } from '@playwright/test';
import { createOperator } from '../console/support/operators.ts';
import { test } from '../support/fixtures.ts';

test('the simulator page shows a sign-in code', async ({ page, backend }) => {
  const { api, phone } = await backend.createUser();
  await api.requestSignInCode({ phone });

  await page.goto(backend.simulatorUrl);

  await expect(page.getByText(await backend.readSignInCode(phone))).toBeVisible();
});

test('the simulator page adds an entry to the bank statement', async ({ page, backend }) => {
  const operator = await createOperator(backend, 'treasuryOperator');
  await page.goto(backend.simulatorUrl);

  await page.getByLabel('Entry in USD').fill('12.50');
  await page.getByLabel('Statement text').fill('Checkbook fee');
  await page.getByRole('button', { name: 'Add to statement' }).click();
  await page.getByText('shows it as a difference').waitFor();

  const { sources } = await operator.api.runReconciliation();
  expect(sources.find(({ source }) => source === 'bank').differences).toContainEqual(
    expect.objectContaining({ description: 'Checkbook fee', amount: -1250 }),
  );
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
