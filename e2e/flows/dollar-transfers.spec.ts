import { expect } from '@playwright/test';
import { createCashCode, linkBankAccount, pressRow } from '../support/dollar-steps.ts';
import { test } from '../support/fixtures.ts';

test('the simulator’s ATM dispenses part of a code', async ({ page, backend }) => {
  const user = await backend.createUser({ usdCents: 10_000 });
  const { code, atmId } = await createCashCode(user, 'withdraw');
  await page.goto(backend.simulatorUrl);
  const panel = page.getByRole('region', { name: 'ATM' });

  await panel.getByLabel('Machine').selectOption(atmId);
  await panel.getByLabel('Phone').fill(user.phone);
  await panel.getByLabel('Cash code').fill(code);
  await panel.getByLabel('Dispenses or counts').selectOption('Another amount');
  await panel.getByLabel('Dollars').fill('60');
  await panel.getByRole('button', { name: 'Redeem' }).click();

  await expect(panel.getByRole('status')).toHaveText('Dispensed $60.00 of $100.00.');
  expect(await user.api.getWallet()).toMatchObject({ usdCents: 4000 });
});

test('a pending deposit completes when the simulator’s bank confirms it', async ({ app, page, backend }) => {
  const user = await backend.createUser();
  const { bankName } = await linkBankAccount(backend, user, 'delay');
  await app.openApp(user);
  await app.pressControl('Deposit');
  await pressRow(app, bankName);
  await app.pressKeys('25.5');
  await app.pressControl('Review');
  await app.pressControl('Confirm deposit');
  await app.enterPin(user.pin);
  await app.waitForText('Waiting for your bank');

  await page.goto(backend.simulatorUrl);
  const panel = page.getByRole('region', { name: 'Bank' });
  await panel.getByLabel('Outcome').first().selectOption('Complete payments');
  await expect(panel).toContainText('$99,974.50');
  await backend.callSimulator('POST', '/clock', { advanceSeconds: 60 });

  await app.waitForText('Confirmed by your bank');
  expect(await user.api.getWallet()).toMatchObject({ usdCents: 2550 });
});
