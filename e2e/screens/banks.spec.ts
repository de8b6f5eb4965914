import { buildPaymentRequest } from '../support/create-backend-driver.ts';
import { linkBankAccount, pressRow } from '../support/dollar-steps.ts';
import { test } from '../support/fixtures.ts';

async function openLinkedBanks(app, user) {
  await app.openApp(user);
  await app.pressControl(app.t('profile.title'), 'tab');
  await app.pressControl(new RegExp(`^${app.t('banks.title')}`));
}

/** Creates a user whose bank account has `outcome`, and types $200 for a transfer of `type`. */
async function enterTransfer({ app, backend }, type, outcome) {
  const user = await backend.createUser({ usdCents: 124_850 });
  const account = await linkBankAccount(backend, user, outcome);
  await app.openApp(user);
  await app.pressControl(app.t(`dollarTransfers.${type}.title`));
  await pressRow(app, account.bankName);
  await app.pressKeys('200');
  return { user, account };
}

test('linking', async ({ app, backend }) => {
  const { t } = app;
  const user = await backend.createUser();
  const account = await backend.callSimulator('POST', '/bank/accounts', { holderPhone: user.phone });
  await openLinkedBanks(app, user);
  await app.waitForText(t('banks.emptyTitle'));
  await app.captureScreen('banks-empty');

  await app.pressControl(t('banks.link'));
  await app.waitForText(account.bankName);
  await app.captureScreen('banks-picker');
  await app.pressControl(account.bankName);
  await app.captureScreen('banks-link');
  await app.fillField(t('banks.accountNumber'), '123');
  await app.pressControl(t('banks.confirmLink'));
  await app.waitForError();
  await app.captureScreen('banks-link-invalid');

  await app.fillField(t('banks.accountNumber'), '003100724821');
  await app.pressControl(t('banks.confirmLink'));
  await app.enterPin(user.pin);
  await app.waitForError();
  await app.captureScreen('banks-link-rejected');

  await app.fillField(t('banks.accountNumber'), account.accountNumber);
  await app.pressControl(t('banks.confirmLink'));
  await app.enterPin(user.pin);
  await app.waitForText('••');
  await app.captureScreen('banks-list');
});

test('unavailable lists', async ({ app, demoUser }) => {
  await app.interceptRequests('/{banks,bank/accounts}', (route) => route.abort());
  await openLinkedBanks(app, demoUser);
  await app.waitForText(app.t('banks.loadFailed'));
  await app.captureScreen('banks-list-failed');
  await app.pressControl(app.t('banks.link'));
  await app.waitForText(app.t('common.loadFailed'));
  await app.captureScreen('banks-picker-failed');
});

test('methods', async ({ app, demoUser }) => {
  const { t } = app;
  await app.openApp(demoUser);
  await app.pressControl(t('dollarTransfers.deposit.title'));
  await app.waitForText('••4821');
  await app.captureScreen('deposit-method');
  await app.pressControl(t('common.close'));
  await app.pressControl(t('dollarTransfers.withdraw.title'));
  await app.waitForText(t('dollarTransfers.dailyLimit'));
  await app.captureScreen('withdraw-method');
  await pressRow(app, 'Banco del Volcán');
  await app.pressKeys('1200');
  await app.captureScreen('withdraw-amount-over-limit');
  await app.pressControl(t('common.deleteDigit'));
  await app.page.context().setOffline(true);
  await app.captureScreen('withdraw-amount-offline');
});

test('withdrawal', async ({ app, backend }) => {
  const { t } = app;
  const { user, account } = await enterTransfer({ app, backend }, 'withdraw', 'delay');
  await app.captureScreen('withdraw-amount');
  await app.pressControl(t('common.review'));
  await app.captureScreen('withdraw-review');
  await app.pressControl(t('dollarTransfers.withdraw.confirm'));
  await app.enterPin(user.pin);
  await app.waitForText(t('banks.decisions.pending'));
  await app.captureScreen('withdraw-pending');

  await backend.callSimulator('PATCH', '/bank/accounts', { ...account, outcome: 'reject' });
  await backend.callSimulator('POST', '/clock', { advanceSeconds: 60 });
  await app.waitForText(t('banks.decisions.failed'));
  await app.captureScreen('withdraw-failed');
});

test('deposit with a lost response', async ({ app, backend }) => {
  const { t } = app;
  const { user } = await enterTransfer({ app, backend }, 'deposit', 'complete');
  await app.interceptRequests('/transactions/*/resolve', (route) => route.abort());
  await app.interceptRequests('/bank/transfers', (route) => route.fetch().then(() => route.abort()));
  await app.captureScreen('deposit-amount');
  await app.pressControl(t('common.review'));
  await app.pressControl(t('dollarTransfers.deposit.confirm'));
  await app.enterPin(user.pin);
  await app.waitForText(t('transactions.unconfirmed'));
  await app.captureScreen('deposit-unconfirmed');

  await app.page.unrouteAll();
  await app.waitForText(t('banks.decisions.completed'));
  await app.captureScreen('deposit-completed');
});

for (const [type, outcome, status] of [
  ['withdraw', 'complete', 'completed'],
  ['deposit', 'reject', 'failed'],
]) {
  test(`${type} ends ${status}`, async ({ app, backend }) => {
    const { user } = await enterTransfer({ app, backend }, type, outcome);
    await app.pressControl(app.t('common.review'));
    await app.pressControl(app.t(`dollarTransfers.${type}.confirm`));
    await app.enterPin(user.pin);
    await app.waitForText(app.t(`banks.decisions.${status}`));
    await app.captureScreen(`${type}-${status}`);
  });
}

test('review while offline', async ({ app, backend }) => {
  await enterTransfer({ app, backend }, 'deposit', 'complete');
  await app.pressControl(app.t('common.review'));
  await app.page.context().setOffline(true);
  await app.captureScreen('deposit-review-offline');
});

test('request over a limit that has changed', async ({ app, backend }) => {
  const { t } = app;
  const { user } = await enterTransfer({ app, backend }, 'withdraw', 'complete');
  await app.pressControl(t('common.review'));
  const [{ id: bankAccountId }] = (await user.api.listBankAccounts({})).items;
  await user.api.createBankTransfer(buildPaymentRequest(user, { bankAccountId, type: 'withdraw', usdCents: 90_000 }));
  await app.pressControl(t('dollarTransfers.withdraw.confirm'));
  await app.enterPin(user.pin);
  await app.waitForError();
  await app.captureScreen('withdraw-review-rejected');
});

test('no linked account', async ({ app, backend }) => {
  await app.openApp(await backend.createUser());
  await app.pressControl(app.t('dollarTransfers.deposit.title'));
  await app.waitForText(app.t('banks.linkDescription'));
  await app.captureScreen('deposit-method-empty');
});

test('only sats', async ({ app, backend }) => {
  const { t } = app;
  const user = await backend.createUser({ btcSats: 900_000 });
  const { bankName } = await linkBankAccount(backend, user);
  await app.openApp(user);
  await app.pressControl(t('dollarTransfers.withdraw.title'));
  await app.waitForText(bankName);
  await app.captureScreen('withdraw-method-only-sats');
  await pressRow(app, bankName);
  await app.pressKeys('60');
  await app.waitForText(t('dollarTransfers.convertAndContinue'));
  await app.captureScreen('withdraw-amount-convert');
});
