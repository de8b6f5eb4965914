import { expect } from '@playwright/test';
import { test } from '../support/flow-fixtures.ts';
import { createOperator, readTotpCode } from '../support/operators.ts';

const NAVIGATION_LINKS = {
  supportOperator: [/Identity/, /Recovery/, /Businesses/, /Users/, /Deletions/, /Overdue/, /ATM reports/],
  treasuryOperator: ['Treasury', /Reconciliation/, 'Services'],
  administrator: ['Operators', 'ATMs', 'Audit log'],
};

for (const [role, expectedLinks] of Object.entries(NAVIGATION_LINKS)) {
  test(`the navigation of ${role} has only that role's pages`, async ({ app, page }) => {
    await app.openPageWithRole(role);

    await expect(page.getByRole('navigation').getByRole('link')).toHaveText(expectedLinks);
  });
}

test("the address of another role's page names the required role", async ({ app, page }) => {
  await app.openPageWithRole('supportOperator', '/treasury');

  await expect(page.getByText('It needs the Treasury role')).toBeVisible();
});

test('a sign-in continues to the requested page', async ({ app, page, backend }) => {
  await app.openPage('/audit-log');

  await app.signIn(await createOperator(backend, 'administrator'));

  await expect(page.getByRole('heading', { name: 'Audit log' })).toBeVisible();
});

test('a sign-out ends the session on the server', async ({ app, page }) => {
  const operator = await app.openPageWithRole('administrator');

  await page.getByRole('navigation').getByRole('button').click();
  await page.getByRole('menuitem', { name: 'Sign out' }).click();

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect.poll(() => operator.api.getSession().catch((error) => error.code)).toBe('invalid_session');
});

test('a changed password signs in', async ({ app, page, backend }) => {
  const { api, email, password, totpSecret } = await app.openPageWithRole('administrator');
  await page.getByRole('navigation').getByRole('button').click();
  await page.getByRole('menuitem', { name: 'Change password' }).click();

  await app.fillField('Current password', password);
  await app.fillField('New password', 'river mango lantern');
  await app.fillField('Repeat the new password', 'river mango lantern');
  await app.submitDialog();

  const totpCode = await readTotpCode(backend, totpSecret);
  expect(await api.signIn({ email, password: 'river mango lantern', totpCode })).toMatchObject({ operator: { email } });
});

test.describe('after a session expires during a submission', () => {
  let operator;

  test.beforeEach(async ({ app }) => {
    operator = await app.openPageWithRole('treasuryOperator');
    await app.pressButton('Record funding');
    await app.fillField('Amount', '500');
    await app.fillField('Reason', 'Wire 4471');
    await operator.api.signOut();
    await app.pressButton('Record entry');
    await app.waitForText('Your session has ended');
  });

  test('the same operator submits the typed values', async ({ app }) => {
    await app.signIn(operator);

    await app.submitDialog();

    await expect(app.getRow('Wire 4471')).toContainText('+$500.00');
  });

  test('another operator starts without it', async ({ app, page, backend }) => {
    await app.signIn(await createOperator(backend, 'treasuryOperator'));

    await expect(page.getByRole('heading', { name: 'Treasury' })).toBeVisible();
    await expect(page.getByLabel('Reason')).toHaveCount(0);
  });
});

test('the sidebar stays usable after a page throws', async ({ app, page }) => {
  await page.route('**/api/treasury', async (route) => route.fulfill({ response: await route.fetch(), json: {} }));
  await app.openPageWithRole('treasuryOperator');
  await app.waitForText('This page stopped working');

  await app.pressLink('Services');

  await expect(page.getByRole('heading', { name: 'Services' })).toBeVisible();
});
