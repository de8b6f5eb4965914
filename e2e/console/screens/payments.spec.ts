import { buildPaymentRequest } from '../../support/create-backend-driver.ts';
import { linkBankAccount } from '../../support/dollar-steps.ts';
import { test } from '../support/fixtures.ts';
import { createOperator } from '../support/operators.ts';
import { claimCashCode, createLostLightningPayment, createRefusedAtmReport } from '../support/payments.ts';

const EVIDENCE = 'El diario del cajero muestra tres billetes de $20 y un atasco.';

async function createDelayedBankWithdrawal(backend) {
  const user = await backend.createUser({ fullName: 'Saúl Martínez', usdCents: 90_000 });
  await linkBankAccount(backend, user, 'delay');
  const [{ id: bankAccountId }] = (await user.api.listBankAccounts()).items;
  await user.api.createBankTransfer(buildPaymentRequest(user, { bankAccountId, type: 'withdraw', usdCents: 42_500 }));
}

test('overdue payments', async ({ app, page, backend }) => {
  const { t } = app;
  await createDelayedBankWithdrawal(backend);
  const cashCode = await claimCashCode(backend, { atmName: 'Terminal de Oriente' });
  await backend.callSimulator('POST', '/clock', { advanceSeconds: 4 * 24 * 60 * 60 });
  await app.openPageWithRole('supportOperator', '/overdue-payments');
  await app.waitForText('Saúl Martínez');
  await app.captureScreen('overdue-payments');
  await app.pressLink(t('transactions:types.bankOut'));
  await app.waitForText(t('overduePayments:actionNotAllowed'));
  await app.captureScreen('overdue-payment-rail-can-pay');

  await page.goBack();
  await app.pressLink(t('transactions:types.atmOut'));
  await app.waitForText(t('overduePayments:railStates.unknown.title'));
  await app.captureScreen('overdue-payment');
  await app.pressButton(t('overduePayments:actions.settle.propose'));
  await app.fillField(t('overduePayments:proposal.dispensedAmount'), '60');
  await app.fillField(t('common:reason'), EVIDENCE);
  await app.captureScreen('overdue-payment-proposal');
  await app.submitDialog();
  await app.captureScreen('overdue-payment-own-proposal');

  await app.openPageAs(
    await createOperator(backend, 'supportOperator', 'Hugo Barrera'),
    `/overdue-payments/${cashCode.id}`,
  );
  await app.pressButton(t('overduePayments:approval.submit'));
  await app.captureScreen('overdue-payment-second-approval');
  await app.submitDialog();
  await app.captureScreen('overdue-payment-resolved');
});

test('a Lightning payment that the node has lost', async ({ app, backend }) => {
  const { t } = app;
  const { id } = await createLostLightningPayment(backend);
  await app.openPageWithRole('supportOperator', `/overdue-payments/${id}`);
  await app.waitForText(t('overduePayments:awaitingExpiry'));
  await app.captureScreen('overdue-payment-lost-by-node');
  await app.pressButton(t('overduePayments:actions.settle.propose'));
  await app.fillField(t('overduePayments:proposal.preimage'), 'ab'.repeat(32));
  await app.fillField(t('common:reason'), 'El comercio envió su comprobante.');
  await app.pressButton(t('overduePayments:proposal.submit'));
  await app.dialog.locator('[aria-invalid=true]').waitFor();
  await app.captureScreen('overdue-payment-wrong-preimage');
});

test('refused ATM reports', async ({ app, backend }) => {
  for (const atmName of ['Santa Ana Centro', 'Puerto de La Libertad']) {
    await createRefusedAtmReport(backend, atmName);
  }
  const { api } = await createOperator(backend, 'supportOperator', 'Hugo Barrera');
  await api.proposeAtmCorrection((await api.listRefusedAtmReports()).items[0].id, { reason: EVIDENCE });
  await app.openPageWithRole('supportOperator', '/atm-reports');
  await app.waitForText('Santa Ana Centro');
  await app.captureScreen('atm-reports');
});
