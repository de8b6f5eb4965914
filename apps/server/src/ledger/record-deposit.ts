import type { Transaction } from '@wallet/api';
import type { DbTransaction } from '../database/create-database.ts';
import { type Account, getWalletAccount } from './accounts.ts';
import { buildPostings, postEntries } from './post-entries.ts';
import { insertTransaction, type NewTransaction } from './transactions.ts';

/** Credits a wallet with money that has arrived through `clearingAccount`, and adds the completed history row. */
export async function recordDeposit(
  dbTransaction: DbTransaction,
  clearingAccount: Account,
  deposit: Omit<NewTransaction, 'status'>,
): Promise<Transaction> {
  const postings = buildPostings(clearingAccount, getWalletAccount(deposit.walletId, deposit.currency), deposit.amount);
  await postEntries(dbTransaction, [
    { operationId: deposit.id, kind: 'deposit', createdAt: deposit.createdAt, postings },
  ]);
  return insertTransaction(dbTransaction, { ...deposit, status: 'completed' });
}
