import { expect } from '@playwright/test';
import { claimCashCode, createOperator, createStuckCashCode } from '../support/console-data.ts';
import { test } from '../support/fixtures.ts';

test('two operators release a stuck cash code that dispensed nothing', async ({ app, backend }) => {
  const { id, user } = await createStuckCashCode(backend);
  await app.openPageWithRole('supportOperator', `/overdue-payments/${id}`);
  await app.pressButton('Propose release');
  await app.fillField('Reason', 'The journal shows no bills');
  await app.submitDialog();
  expect(await user.api.getWallet()).toMatchObject({ usdCents: 15_000 });

  await app.openPageWithRole('supportOperator', `/overdue-payments/${id}`);
  await app.pressButton('Approve');
  await app.submitDialog();

  expect(await user.api.getWallet()).toMatchObject({ usdCents: 25_000 });
});

test('a rejected proposal leaves the payment pending', async ({ app, backend }) => {
  const { id } = await createStuckCashCode(backend);
  const proposer = await createOperator(backend, 'supportOperator', 'Hugo Barrera');
  await proposer.api.proposeResolution(id, { action: 'release', reason: 'The journal shows no bills' });
  await app.openPageWithRole('supportOperator', `/overdue-payments/${id}`);

  await app.pressButton('Reject');
  await app.fillField('Reason', 'That journal is from another day');
  await app.submitDialog();

  expect(await proposer.api.getOverduePayment(id)).toMatchObject({
    transaction: { status: 'pending' },
    resolution: null,
  });
});

test('two operators correct a withdrawal to the amount of a refused ATM report', async ({ app, page, backend }) => {
  const { user, reportCash } = await claimCashCode(backend, { atmName: 'Suchitoto' });
  await reportCash(10_000);
  await expect(reportCash(6000)).rejects.toThrow();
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
