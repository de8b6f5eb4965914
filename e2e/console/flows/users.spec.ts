import { expect } from '@playwright/test';
import { buildPaymentRequest } from '../../support/create-backend-driver.ts';
import { test } from '../support/flow-fixtures.ts';

test('an operator freezes a user who was found by national ID', async ({ app, page, backend }) => {
  const user = await backend.createUser({ fullName: 'Marina Escalante' });
  await app.openPageWithRole('supportOperator', '/users');
  await page.getByRole('searchbox').fill(user.nationalId);
  await page.keyboard.press('Enter');
  await app.pressLink('Marina Escalante');

  await app.pressButton('Freeze wallet');
  await app.fillField('Reason', 'Phone reported stolen');
  await app.submitDialog();

  await expect(page.getByText('Phone reported stolen')).toBeVisible();
  expect(await user.api.getWallet()).toMatchObject({ isFrozen: true });
});

test('markup in a payment note stays text', async ({ app, page, backend }) => {
  const user = await backend.createUser({ usdCents: 500 });
  const payment = { destination: 'carlos', currency: 'USD', amount: 100, note: '<b>hi</b>' };
  await user.api.createTransfer(buildPaymentRequest(user, payment));

  await app.openPageWithRole('supportOperator', `/users/${user.userId}`);

  await expect(page.getByRole('table', { name: 'History' })).toContainText('<b>hi</b>');
});

test('a failed request keeps the typed reason', async ({ app, page, backend }) => {
  const { userId } = await backend.createUser();
  await app.openPageWithRole('supportOperator', `/users/${userId}`);
  await page.route('**/freezes', (route) => route.abort());
  await app.pressButton('Freeze wallet');
  await app.fillField('Reason', 'Court order 118');

  await app.pressButton('Freeze wallet');

  await expect(app.dialog.getByRole('alert')).toContainText('The server didn’t answer');
  await expect(app.dialog.getByLabel('Reason')).toHaveValue('Court order 118');
});

test('a dialog returns the keyboard focus to its button', async ({ app, page, backend }) => {
  const { userId } = await backend.createUser();
  await app.openPageWithRole('supportOperator', `/users/${userId}`);
  await app.getButton('Revoke sessions').press('Enter');
  await expect(app.dialog.getByLabel('Reason')).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(app.getButton('Revoke sessions')).toBeFocused();
});
