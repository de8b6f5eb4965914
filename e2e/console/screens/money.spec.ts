import { test } from '../support/fixtures.ts';
import { resumeAllFeatures } from '../support/operators.ts';
import { createPartialInvoice } from '../support/payments.ts';

async function runReconciliation({ page, t, pressButton, getButton }) {
  const response = page.waitForResponse(
    (candidate) => candidate.request().method() === 'POST' && candidate.url().endsWith('/reconciliations'),
  );
  await pressButton(t('reconciliation:runNow'));
  await response;
  await getButton(t('reconciliation:runNow')).click({ trial: true });
}

test('reconciliation', async ({ app, page, backend }) => {
  const { t } = app;
  await app.openPageWithRole('treasuryOperator', '/reconciliation');
  await runReconciliation(app);
  await app.captureScreen('reconciliation');
  await backend.callSimulator('PUT', '/bank', { isAvailable: false });
  await runReconciliation(app);
  await backend.callSimulator('PUT', '/bank', { isAvailable: true });
  await app.getRow(t('reconciliation:statuses.unreachable')).getByRole('link').first().click();
  await app.getButton(t('reconciliation:runNow')).waitFor({ state: 'detached' });
  await app.captureScreen('reconciliation-run-unreachable');

  await page.goBack();
  await backend.callSimulator('POST', '/bank/statement-entries', {
    usdCents: -2500,
    description: 'Comisión por manejo de cuenta',
  });
  await runReconciliation(app);
  await app.captureScreen('reconciliation-difference');
  await app.pressButton(t('reconciliation:review'), app.getRow('Comisión por manejo'));
  await app.fillField(t('common:reason'), 'Comisión mensual confirmada por el banco.');
  await app.captureScreen('reconciliation-correction');
  await app.submitDialog();
  await app.captureScreen('reconciliation-corrected');
});

test('partly paid invoices', async ({ app, backend }) => {
  const { username } = await createPartialInvoice(backend);
  await app.openPageWithRole('treasuryOperator', '/reconciliation');
  await app.waitForText(username);
  await app.captureScreen('reconciliation-partial-invoices');
  await app.pressButton(app.t('reconciliation:invoiceCredit.submit'));
  await app.captureScreen('reconciliation-partial-invoice-credit');
  await app.submitDialog();
});

test('services', async ({ app, backend }) => {
  const { t } = app;
  const { api } = await app.openPageWithRole('treasuryOperator', '/pauses');
  const bankRow = app.getRow(t('pauses:services.bank.name'));
  await app.pressButton(t('pauses:pause.submit'), bankRow);
  await app.fillField(t('pauses:spanishMessage'), 'El banco está en mantenimiento hasta las 4 p. m.');
  await app.fillField(t('pauses:englishMessage'), 'The bank is under maintenance until 4 PM.');
  await app.captureScreen('services-pause');
  await app.submitDialog();
  await app.captureScreen('services');

  await backend.callSimulator('POST', '/restores');
  await backend.callSimulator('POST', '/bank/statement-entries', { usdCents: -18_000 });
  await api.runReconciliation();
  await app.openPage('/pauses');
  await app.waitForText(t('pauses:restore.title'));
  await app.captureScreen('services-after-restore');
  await app.pressButton(t('pauses:resume.submit'), bankRow);
  await app.pressButton(t('pauses:resume.submit'));
  await app.waitForText(t('pauses:acknowledgement.submit'));
  await app.captureScreen('services-acknowledgement');
  await resumeAllFeatures(backend);
});

test('treasury', async ({ app, page, backend }) => {
  const { t } = app;
  await backend.callSimulator('PUT', '/rate/mode', { type: 'stopped' });
  await app.openPageWithRole('treasuryOperator');
  await app.waitForText(t('treasury:inputs.title'));
  await app.captureScreen('treasury');
  await app.pressButton(t('treasury:funding.title'));
  await app.fillField(t('common:amount'), '250.000');
  await app.pressButton(t('treasury:funding.submit'));
  await app.captureScreen('treasury-funding-invalid');
  await app.pressButton(t('common:cancel'));

  await app.pressButton(t('treasury:price.title'));
  await app.fillField(t('treasury:rate.unit'), '81,500');
  await app.captureScreen('treasury-price');
  await app.submitDialog();
  await app.captureScreen('treasury-large-step');
  await app.pressButton(t('treasury:confirmation.submit'));
  await app.captureScreen('treasury-large-step-confirmation');
  await page.route('**/api/treasury', (route) => route.abort());
  await app.submitDialog();
  await app.captureScreen('treasury-refresh-failed');
  await backend.callSimulator('PUT', '/rate/mode', { type: 'market' });
});
