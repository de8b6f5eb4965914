import { randomUUID } from 'node:crypto';
import { insertFailedPayments } from '@wallet/dev/sample-data/long-history.ts';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { createTestUser, testContext } from '../../test/test-server.ts';
import { getSystemAccount, getWalletAccount } from './accounts.ts';
import { buildPostings, postEntries } from './post-entries.ts';
import { verifyLedger } from './verify-ledger.ts';

const { database, clock } = testContext;

function setBalance(account, balance) {
  return database.updateTable('accounts').set({ balance }).where('id', '=', account.id).execute();
}

function postEntry(postings) {
  const entry = { operationId: randomUUID(), kind: 'transfer', createdAt: clock.getNow(), postings };
  return database.transaction().execute((dbTransaction) => postEntries(dbTransaction, [entry]));
}

it('rejects an entry that sums to zero only across currencies', async () => {
  const postings = buildPostings(getSystemAccount('bank', 'USD'), getSystemAccount('node', 'BTC'), 1);

  await expect(postEntry(postings)).rejects.toThrow('must sum to zero per currency');
});

it.each([
  ['that does not exist', getWalletAccount(randomUUID(), 'USD')],
  ['of another currency', { ...getSystemAccount('fees', 'BTC'), currency: 'USD' }],
])('rejects a posting to an account %s', async (_description, account) => {
  const postings = buildPostings(getSystemAccount('bank', 'USD'), account, 1);

  await expect(postEntry(postings)).rejects.toThrow('an account of its currency');
});

it('rejects postings without a journal entry', async () => {
  const fields = { entryId: randomUUID(), currency: 'USD' };
  const postings = [
    { ...fields, accountId: 'tax:USD', amount: -1 },
    { ...fields, accountId: 'fees:USD', amount: 1 },
  ];

  await expect(database.insertInto('postings').values(postings).execute()).rejects.toThrow('needs a journal entry');
});

it('rejects a transaction without a wallet', async () => {
  await expect(insertFailedPayments(testContext, randomUUID(), 1)).rejects.toThrow('needs a wallet');
});

it.each(['accounts', 'wallets'])('rejects a deletion from %s', async (table) => {
  await expect(database.deleteFrom(table).execute()).rejects.toThrow('append-only');
});

it.each([
  'update postings set amount = amount + 1',
  'delete from postings',
  'truncate postings',
  "update journal_entries set kind = 'other'",
  'delete from idempotency_records',
])('rejects the statement %j', async (statement) => {
  await expect(sql.raw(statement).execute(database)).rejects.toThrow('is append-only');
});

it('rejects a negative customer balance', async () => {
  const user = await createTestUser();

  await expect(setBalance(getWalletAccount(user.walletId, 'USD'), -1)).rejects.toThrow('accounts_balance_check');
});

it('reports a stored balance that differs from its postings', async () => {
  const account = getWalletAccount((await createTestUser()).walletId, 'USD');
  await setBalance(account, 1);

  const violations = await verifyLedger(database);
  await setBalance(account, 0);

  expect(violations).toContain(`account balance is negative or differs from the sum of its postings: id=${account.id}`);
});
