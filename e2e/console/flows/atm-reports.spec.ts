import { expect } from '@playwright/test';
import { test } from '../support/flow-fixtures.ts';
import { createRefusedAtmReport } from '../support/payments.ts';

test('the correction of a withdrawal that dispensed less says that the user gains', async ({ app, page, backend }) => {
  await createRefusedAtmReport(backend, 'Izalco');

  await app.openPageWithRole('supportOperator', '/atm-reports');

  await expect(page.getByRole('region', { name: 'Izalco' })).toContainText('gives the user $40.00');
});

test('two operators correct a withdrawal to the amount of a refused ATM report', async ({ app, page, backend }) => {
  const { user } = await createRefusedAtmReport(backend, 'Suchitoto');
  const reportPanel = page.getByRole('region', { name: 'Suchitoto' });
  await app.openPageWithRole('supportOperator', '/atm-reports');
  await app.pressButton('Propose correction', reportPanel);
  await app.fillField('Reason', 'The journal shows three bills');
  await app.submitDialog();

  await app.openPageWithRole('supportOperator', '/atm-reports');
  await app.pressButton('Approve', reportPanel);
  await app.submitDialog();

  expect(await user.api.getWallet()).toMatchObject({ usdCents: 19_000 });
});
