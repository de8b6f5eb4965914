import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { createTestUser, testContext } from '../../test/test-server.ts';
import { getSystemAccount, getWalletAccount } from './accounts.ts';
import { postEntries } from './post-entries.ts';
import { verifyLedger } from './verify-ledger.ts';

const { database, clock } = testContext;

function setBalance(account, balance) {
  return database.updateTable('accounts').set({ balance }).where('id', '=', account.id).execute();
}

it('rejects an entry that sums to zero only across currencies', async () => {
  const postings = [
    { account: getSystemAccount('bank', 'USD'), amount: -1 },
    { account: getSystemAccount('node', 'BTC'), amount: 1 },
  ];
  const entry = { operationId: randomUUID(), kind: 'transfer', createdAt: clock.getNow(), postings };

  const result = database.transaction().execute((dbTransaction) => postEntries(dbTransaction, [entry]));

  await expect(result).rejects.toThrow('must sum to zero per currency');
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
