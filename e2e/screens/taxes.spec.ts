import { createOwner, issueTaxForm } from '../support/business-data.ts';
import { test } from '../support/fixtures.ts';
import { failRequests, openBusinessTab } from '../support/steps.ts';

async function openDashboard(app, backend) {
  const owner = await createOwner(backend, { usdCents: 386_225, btcSats: 2_912_300 });
  await openBusinessTab(app, owner);
  return owner;
}

async function lookUpForm(app, { formNumber, period }) {
  await app.pressControl(app.t('taxes.shortTitle'));
  await app.fillField(app.t('taxes.formNumber'), formNumber);
  await app.fillField(app.t('taxes.period'), period);
  await app.pressControl(app.t('taxes.lookUp'));
}

async function payForm(app, owner) {
  await app.pressControl(new RegExp(`^${app.t('taxes.pay', { amount: '.?\\d' })}`));
  await app.enterPin(owner.pin);
}

test('payment', async ({ app, backend }) => {
  const { t } = app;
  const owner = await openDashboard(app, backend);
  const form = await issueTaxForm(backend);
  await lookUpForm(app, form);
  await app.waitForText('$412.80');
  await app.captureScreen('tax-amount-due');

  await backend.callSimulator('PATCH', '/tax/forms', { formNumber: form.formNumber, amountDueCents: 42_105 });
  await payForm(app, owner);
  await app.waitForText(t('taxes.amountChanged', { amount: '$412.80' }));
  await app.captureScreen('tax-amount-changed');
  await app.pressControl(/^Bitcoin/, 'radio');
  await app.waitForText(t('convert.rateLocked'));
  await app.captureScreen('tax-from-bitcoin');
  await backend.callSimulator('POST', '/clock', { advanceSeconds: 31 });
  await app.waitForText(t('convert.refresh'));
  await app.captureScreen('tax-quote-expired');
  await app.pressControl(t('convert.refresh'));
  await payForm(app, owner);
  await app.waitForText(t('taxes.outcomes.completed'));
  await app.captureScreen('tax-receipt');

  await app.pressControl(t('common.done'));
  await app.pressControl(t('taxes.shortTitle'));
  await app.waitForText(t('taxes.pastPayments'));
  await app.captureScreen('tax-lookup-with-payments');
  await app.pressControl(new RegExp(form.formNumber.slice(-4)));
  await app.waitForText(t('taxes.outcomes.completed'));
  await app.captureScreen('tax-past-receipt');
  await app.pressControl(t('common.back'));
  await app.pressControl(t('common.close'));
  await lookUpForm(app, form);
  await app.waitForText(t('taxes.seePastPayments'));
  await app.captureScreen('tax-already-paid');
});

test('rejected and pending payments', async ({ app, backend }) => {
  const { t } = app;
  const owner = await openDashboard(app, backend);
  const forms = {
    failed: await issueTaxForm(backend, { outcome: 'reject' }),
    pending: await issueTaxForm(backend, { outcome: 'delay' }),
  };
  for (const [status, form] of Object.entries(forms)) {
    await lookUpForm(app, form);
    await payForm(app, owner);
    await app.waitForText(t(`taxes.outcomes.${status}`));
    await app.captureScreen(`tax-${status}`);
    await app.pressControl(t('common.done'));
  }

  await lookUpForm(app, forms.pending);
  await app.waitForText(t('taxes.seePastPayments'));
  await app.captureScreen('tax-already-pending');
  await app.pressControl(t('taxes.seePastPayments'));
  await app.waitForText(forms.failed.formNumber.slice(-4));
  await app.captureScreen('tax-payments');
});

test('failed lookups', async ({ app, backend }) => {
  const { t } = app;
  await openDashboard(app, backend);
  await backend.callSimulator('PUT', '/tax', { isAvailable: false });
  await lookUpForm(app, { formNumber: '107010009999', period: '122026' });
  await app.waitForText(t('taxes.failures.tax_authority_unavailable'));
  await app.captureScreen('tax-authority-unavailable');

  await backend.callSimulator('PUT', '/tax', { isAvailable: true });
  await app.pressControl(t('common.retry'));
  await app.waitForText(t('taxes.failures.tax_form_not_found'));
  await app.captureScreen('tax-form-not-found');
  await app.pressControl(t('taxes.checkDetails'));
  await app.captureScreen('tax-lookup');
  await app.page.context().setOffline(true);
  await app.waitForText(t('wallet.restrictions.offline'));
  await app.captureScreen('tax-lookup-offline');
  await app.page.context().setOffline(false);
  await app.fillField(t('taxes.formNumber'), '1');
  await app.fillField(t('taxes.period'), '13');
  await app.pressControl(t('taxes.lookUp'));
  await app.waitForError();
  await app.captureScreen('tax-lookup-invalid');
});

test('amount above the balance', async ({ app, backend }) => {
  await openDashboard(app, backend);
  await lookUpForm(app, await issueTaxForm(backend, { amountDueCents: 123_456_789 }));
  await app.waitForError();
  await app.captureScreen('tax-insufficient-balance');
});

test('form that was paid outside the app', async ({ app, backend }) => {
  const { t } = app;
  await failRequests(app, '/tax/lookup', 'tax_form_already_paid');
  await openDashboard(app, backend);
  await lookUpForm(app, await issueTaxForm(backend));
  await app.pressControl(t('taxes.seePastPayments'));
  await app.waitForText(t('taxes.emptyTitle'));
  await app.captureScreen('tax-payments-empty');
});
