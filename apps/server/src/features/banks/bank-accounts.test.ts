import { expect, it } from 'vitest';
import {
  createBankCustomer,
  linkBankAccount,
  openBankAccount,
  startBankOutage,
} from '../../../test/dollar-transfers.ts';
import { dumpRow } from '../../../test/dump-row.ts';
import { countConcurrentOutcomes, WRONG_PIN } from '../../../test/requests.ts';
import { createTestUser } from '../../../test/test-server.ts';

it('lists a linked account with a masked number', async () => {
  const user = await createBankCustomer({ accountNumber: '003100724821' });

  expect((await user.api.listBankAccounts()).items).toMatchObject([
    { userId: user.userId, bankName: 'Banco del Volcán', accountNumber: '••4821', accountType: 'savings' },
  ]);
});

it('stores no readable account number', async () => {
  const user = await createBankCustomer();

  expect(await dumpRow('bank_accounts', user.bankAccountId)).not.toContain(user.account.accountNumber);
});

it('does not link another person’s account', async () => {
  const account = await openBankAccount(await createTestUser());
  const user = await createTestUser();

  await expect(linkBankAccount(user, account)).rejects.toMatchObject({ status: 422, code: 'bank_holder_mismatch' });
  expect((await user.api.listBankAccounts()).items).toEqual([]);
});

it.each([
  { overrides: { accountNumber: '99999999' }, code: 'bank_holder_mismatch' },
  { overrides: { accountType: 'checking' }, code: 'bank_holder_mismatch' },
  { overrides: { accountNumber: '123' }, code: 'invalid_account_number' },
  { overrides: { bankName: 'Banco Inexistente' }, code: 'unknown_bank' },
  { overrides: { authorization: { pin: WRONG_PIN } }, code: 'wrong_pin' },
])('rejects a link with $overrides', async ({ overrides, code }) => {
  const user = await createTestUser();

  await expect(linkBankAccount(user, await openBankAccount(user), overrides)).rejects.toMatchObject({ code });
});

it('rejects a link before KYC approval', async () => {
  const user = await createTestUser({ kycStatus: 'pending' });

  await expect(linkBankAccount(user, await openBankAccount(user))).rejects.toMatchObject({ code: 'kyc_not_approved' });
});

it('recognizes a linked account that is typed differently', async () => {
  const user = await createBankCustomer({ accountNumber: '0031007299' });

  const account = await linkBankAccount(user, user.account, {
    bankName: ' banco del volcan',
    accountNumber: '003-100 7299',
  });

  expect(account.id).toBe(user.bankAccountId);
});

it('responds 503 to a link while the bank is unavailable', async () => {
  const user = await createTestUser();
  startBankOutage();

  const response = linkBankAccount(user, await openBankAccount(user));

  await expect(response).rejects.toMatchObject({ status: 503, code: 'bank_unavailable' });
});

it('allows 10 link attempts an hour', async () => {
  const user = await createTestUser();
  const account = await openBankAccount(await createTestUser());

  const outcomes = await countConcurrentOutcomes(12, () => linkBankAccount(user, account));

  expect(outcomes).toEqual({ bank_holder_mismatch: 10, rate_limited: 2 });
});

it('omits a removed account from the list', async () => {
  const user = await createBankCustomer();

  await user.api.removeBankAccount(user.bankAccountId);

  expect((await user.api.listBankAccounts()).items).toEqual([]);
});

it('links a removed account again', async () => {
  const user = await createBankCustomer();
  await user.api.removeBankAccount(user.bankAccountId);

  await linkBankAccount(user, user.account);

  expect((await user.api.listBankAccounts()).items).toHaveLength(1);
});

it('responds 404 to the removal of another user’s account', async () => {
  const { bankAccountId } = await createBankCustomer();
  const otherUser = await createTestUser();

  await expect(otherUser.api.removeBankAccount(bankAccountId)).rejects.toMatchObject({ status: 404 });
});
