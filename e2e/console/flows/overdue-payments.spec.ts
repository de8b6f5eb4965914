import { expect } from '@playwright/test';
import { test } from '../support/flow-fixtures.ts';
import { createOperator } from '../support/operators.ts';
import { createLostLightningPayment, createOverdueCashCode } from '../support/payments.ts';

test('two operators settle an overdue cash code for what the ATM dispensed', async ({ app, page, backend }) => {
  const { user } = await createOverdueCashCode(backend, { atmName: 'Terminal de Oriente' });
  await app.openPageWithRole('supportOperator', '/overdue-payments');
  await app.pressLink('Terminal de Oriente');
  await app.pressButton('Propose settlement');
  await app.fillField('Amount that the ATM dispensed', '60');
  await app.fillField('Reason', 'The journal shows three bills');
  await app.submitDialog();
  await expect(page.getByText('another operator must approve it')).toBeVisible();
  expect(await user.api.getWallet()).toMatchObject({ usdCents: 15_000 });

  await app.openPageAs(await createOperator(backend, 'supportOperator', 'Hugo Barrera'), '/overdue-payments');
  await app.pressLink('Terminal de Oriente');
  await app.pressButton('Approve');
  await app.submitDialog();

  await expect(page.getByText('Approved by Hugo Barrera')).toBeVisible();
  expect(await user.api.getWallet()).toMatchObject({ usdCents: 19_000 });
});

test('two operators release an overdue cash code that dispensed nothing', async ({ app, backend }) => {
  const { id, user } = await createOverdueCashCode(backend);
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
  const { id } = await createOverdueCashCode(backend);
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

test('two operators settle a Lightning payment that the node has lost, with its preimage', async ({
  app,
  page,
  backend,
}) => {
  const { id, user, preimage } = await createLostLightningPayment(backend);
  await app.openPageWithRole('supportOperator', `/overdue-payments/${id}`);
  await app.pressButton('Propose settlement');
  await app.fillField('Preimage', preimage.toUpperCase());
  await app.fillField('Reason', 'The shop sent its proof of payment');
  await app.submitDialog();

  await app.openPageWithRole('supportOperator', `/overdue-payments/${id}`);
  await app.pressButton('Approve');
  await app.submitDialog();

  await expect(page.getByTitle(preimage)).toBeVisible();
  expect(await user.api.getWallet()).toMatchObject({ btcSats: 29_000 });
});

test('the preimage of another payment is rejected beside its field', async ({ app, backend }) => {
  const { id } = await createLostLightningPayment(backend);
  await app.openPageWithRole('supportOperator', `/overdue-payments/${id}`);
  await app.pressButton('Propose settlement');
  await app.fillField('Preimage', 'ab'.repeat(32));
  await app.fillField('Reason', 'The shop sent its proof of payment');

  await app.pressButton('Send for approval');

  await expect(app.dialog.getByLabel('Preimage')).toHaveAttribute('aria-invalid', 'true');
});
