import { createOwner, createSale } from '../support/business-data.ts';
import { test } from '../support/fixtures.ts';
import { failRequests, openBusinessTab } from '../support/steps.ts';

async function openSales(app, owner) {
  await openBusinessTab(app, owner);
  await app.pressControl(new RegExp(`^${app.t('sales.today')}`));
}

async function openRefund(app, backend, rail) {
  const owner = await createOwner(backend, { usdCents: 5000 });
  await createSale(backend, owner, { rail, usdCents: 725, note: 'Mesa 4' });
  await openSales(app, owner);
  await app.pressControl(/^Mesa 4/);
  await app.findControl(app.t('refunds.start')).click({ trial: true });
  await app.captureScreen(`sale-detail-${rail}`);
  await app.pressControl(app.t('refunds.start'));
  return owner;
}

test('filters', async ({ app, demoOwner }) => {
  const { t } = app;
  await openSales(app, demoOwner);
  await app.waitForText('Pedido 41');
  await app.captureScreen('sales-today');
  await app.pressControl(`${t('sales.filterNames.period')}: ${t('periods.names.today')}`);
  await app.captureScreen('sales-period-filter');
  await app.pressControl(t('periods.names.lastSevenDays'), 'radio');
  await app.waitForText(t('sales.charged'));
  await app.captureScreen('sales');
  await app.pressControl(t('sales.filterNames.terminal'));
  await app.waitForText('Mostrador');
  await app.captureScreen('sales-terminal-filter');
  await app.pressControl(t('common.close'));
  await app.pressControl(t('sales.filterNames.cashier'));
  await app.captureScreen('sales-cashier-filter');
  await app.pressControl(/^Diego/);
  await app.waitForText('Pedido 14');
  await app.captureScreen('sales-filtered');
});

test('no sales', async ({ app, backend }) => {
  await openSales(app, await createOwner(backend));
  await app.waitForText(app.t('sales.emptyDescription'));
  await app.captureScreen('sales-empty');
});

test('loading', async ({ app, demoOwner }) => {
  await app.interceptRequests('/sales?*', () => {});
  await openSales(app, demoOwner);
  await app.captureScreen('sales-loading');
});

test('failed to load', async ({ app, demoOwner }) => {
  await failRequests(app, '/sales?*', 'internal_error');
  await openSales(app, demoOwner);
  await app.waitForText(app.t('common.retry'));
  await app.captureScreen('sales-failed');
});

test('refund to an in-app payer', async ({ app, backend }) => {
  const { t } = app;
  const owner = await openRefund(app, backend, 'internal');
  await app.pressKeys('20');
  await app.captureScreen('refund-amount-above-sale');
  await app.pressControl(t('common.deleteDigit'));
  await app.captureScreen('refund-amount');
  await app.pressControl(t('common.review'));
  await app.waitForText(t('refunds.remaining'));
  await app.captureScreen('refund-review');
  await app.pressControl(t('refunds.confirm', { amount: '$2.00' }));
  await app.enterPin(owner.pin);
  await app.waitForText(t('transactions.statuses.completed'));
  await app.captureScreen('refund-result');

  await app.pressControl(t('common.done'));
  await app.pressControl(new RegExp(`^${t('sales.today')}`));
  await app.pressControl(/^Mesa 4/);
  await app.waitForText('−$2.00');
  await app.captureScreen('sale-detail-refunded');
  await app.page.context().setOffline(true);
  await app.waitForText(t('wallet.restrictions.offline'));
  await app.captureScreen('sale-detail-offline');
});

test('refund to a Lightning invoice', async ({ app, backend }) => {
  const { t } = app;
  const { invoice } = await backend.callSimulator('POST', '/lightning/invoices', { amountMsat: 2_000_000 });
  await openRefund(app, backend, 'lightning');
  await app.pressControl(t('refunds.refundAll', { amount: '$7.25' }));
  await app.pressControl(t('common.continue'));
  await app.captureScreen('refund-invoice');
  await app.page.evaluate((text) => navigator.clipboard.writeText(text), invoice);
  await app.pressControl(t('send.paste'));
  await app.waitForText(t('convert.rateLocked'));
  await app.captureScreen('refund-review-lightning');
});
