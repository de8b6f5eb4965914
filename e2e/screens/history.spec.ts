import { buildPaymentRequest } from '../support/create-backend-driver.ts';
import { createCashCode, linkBankAccount, pressRow } from '../support/dollar-steps.ts';
import { test } from '../support/fixtures.ts';
import { openBusinessTab } from '../support/steps.ts';

async function openHistory(app, user) {
  await app.openApp(user);
  await app.pressControl(app.t('history.title'), 'tab');
}

test('content', async ({ app, demoUser }) => {
  const { t } = app;
  await openHistory(app, demoUser);
  await app.waitForText('Luz y agua');
  await app.captureScreen('history');

  await app.pressControl(t('history.filterNames.type'));
  await app.captureScreen('history-filter-sheet');
  await app.pressControl(t('history.filterValues.conversions'), 'radio');
  await app.waitForText(t('convert.directions.btcToUsd'));
  await app.captureScreen('history-filtered');

  await app.pressControl(new RegExp(`^${t('convert.directions.btcToUsd')}`));
  await app.captureScreen('transaction-conversion');
  await app.pressControl(t('common.back'));

  await app.pressControl(t('history.filterNames.period'));
  await app.pressControl(t('periods.names.today'), 'radio');
  await app.waitForText(t('history.noMatchesTitle'));
  await app.captureScreen('history-no-matches');
});

test('search, dates and statement', async ({ app, demoUser }) => {
  const { t } = app;
  await openHistory(app, demoUser);
  await app.pressControl(t('history.filterNames.period'));
  await app.captureScreen('history-date-sheet');
  await app.pressControl(t('periods.custom'));
  await app.pickDate(t('periods.fromDate'), '2024-01-01');
  await app.captureScreen('history-dates');
  await app.pressControl(t('periods.apply'));
  await Promise.all([app.page.waitForResponse(/search=/), app.fillField(t('history.search'), 'LUZ')]);
  await app.waitForText('Luz y agua');
  await app.captureScreen('history-search');

  await app.pressControl(t('history.statement.open'));
  await app.pressControl(t('periods.names.lastMonth'));
  await app.captureScreen('statement');
  await app.interceptRequests('/statement?*', (route) => route.abort());
  await app.pressControl(t('history.statement.export'));
  await app.waitForError();
  await app.captureScreen('statement-failed');
});

test('business statement', async ({ app, demoOwner }) => {
  await openBusinessTab(app, demoOwner);
  await app.pressControl(app.t('business.more'));
  await app.pressControl(app.t('business.history'));
  await app.pressControl(app.t('history.statement.open'));
  await app.page.context().setOffline(true);
  await app.captureScreen('statement-business-offline');
});

test('help and PDF receipt', async ({ app, demoUser, previewUrl }) => {
  const { t, page } = app;
  await openHistory(app, demoUser);
  await app.pressControl(/Luz y agua/);
  await app.pressControl(t('support.title'));
  await app.waitForText(t('support.call'));
  await app.captureScreen('help-transaction');

  await app.pressControl(t('common.back'));
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressControl(t('transactions.shareReceipt')),
  ]);
  await page.route('**/receipt', async (route) =>
    route.fulfill({ path: await download.path(), contentType: 'text/html' }),
  );
  await page.goto(`${previewUrl}/receipt`);
  await app.captureScreen('receipt-pdf');
});

test('bank and ATM transactions', async ({ app, backend }) => {
  const { t } = app;
  const user = await backend.createUser({ usdCents: 50_000 });
  await linkBankAccount(backend, user, 'reject');
  const [{ id: bankAccountId }] = (await user.api.listBankAccounts({})).items;
  await user.api.createBankTransfer(buildPaymentRequest(user, { bankAccountId, type: 'withdraw', usdCents: 20_000 }));
  await user.api.cancelCashCode((await createCashCode(user, 'withdraw')).id);
  const { atmId, code } = await createCashCode(user, 'deposit');
  await backend.callSimulator('POST', `/atms/${atmId}/redemptions`, { phone: user.phone, code, usdCents: 10_000 });
  await openHistory(app, user);
  await app.waitForText(t('transactions.statuses.failed'));
  await app.captureScreen('history-unsuccessful');

  for (const [type, name] of Object.entries({ atmIn: 'incoming', atmOut: 'canceled', bankOut: 'failed' })) {
    await pressRow(app, t(`transactions.types.${type}`));
    await app.captureScreen(`transaction-${name}`);
    await app.pressControl(t('common.back'));
  }
});

test('offline', async ({ app, demoUser }) => {
  const { t } = app;
  await openHistory(app, demoUser);
  await app.waitForText('Luz y agua');
  await app.page.context().setOffline(true);
  await app.captureScreen('history-offline');
  await app.pressControl(/Luz y agua/);
  await app.captureScreen('transaction-offline');

  await app.pressControl(t('common.back'));
  await app.fillField(t('history.search'), 'luz');
  await app.waitForText(t('common.offlineTitle'));
  await app.captureScreen('history-search-offline');
});

test('empty', async ({ app, backend }) => {
  await openHistory(app, await backend.createUser());
  await app.waitForText(app.t('history.receiveMoney'));
  await app.captureScreen('history-empty');
});

test('loading, then failed', async ({ app, demoUser }) => {
  const failure = Promise.withResolvers();
  await app.interceptRequests('/transactions', (route) => failure.promise.then(() => route.abort()));
  await openHistory(app, demoUser);
  await app.captureScreen('history-loading');

  failure.resolve();
  await app.waitForText(app.t('common.networkError'));
  await app.captureScreen('history-failed');
});
