import type { ErrorCode, Transaction } from '@wallet/api';
import type { DbTransaction } from '../database/create-database.ts';
import { type Account, getWalletAccount } from './accounts.ts';
import { insertTransaction } from './insert-transactions.ts';
import { buildPostings, postEntries } from './post-entries.ts';
import type { Release } from './reservations.ts';
import { type NewTransaction, type ReceiptConversion } from './transactions.ts';
import { buildCreditPostings } from './treasury-postings.ts';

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

/** Adds the history row of money that is expected but not confirmed. Nothing is credited. */
export function recordPendingDeposit(
  dbTransaction: DbTransaction,
  deposit: Omit<NewTransaction, 'status'>,
): Promise<Transaction> {
  return insertTransaction(dbTransaction, { ...deposit, status: 'pending' });
}

interface DepositCompletion {
  transactionId: string;
  clearingAccount: Account;
  /** What arrived, if it can differ from what was expected. */
  amount?: number;
  conversion?: ReceiptConversion;
  externalRef?: string;
  completedAt: Date;
}

/**
 * Credits a deposit from `recordPendingDeposit`, even one that was abandoned, because money that arrives is always
 * credited. Returns false if it was already credited.
 */
export async function completeDeposit(dbTransaction: DbTransaction, completion: DepositCompletion): Promise<boolean> {
  const { transactionId, clearingAccount, amount, conversion, externalRef, completedAt } = completion;
  const deposit = await dbTransaction
    .updateTable('transactions')
    .set({ status: 'completed', amount, ...conversion, externalRef, failureReason: null, updatedAt: completedAt })
    .where('id', '=', transactionId)
    .where('status', '<>', 'completed')
    .returning(['walletId', 'currency', 'amount', 'counterAmount'])
    .executeTakeFirst();
  if (!deposit) {
    return false;
  }
  const postings = await buildCreditPostings(dbTransaction, clearingAccount, deposit);
  await postEntries(dbTransaction, [{ operationId: transactionId, kind: 'deposit', createdAt: completedAt, postings }]);
  return true;
}

interface DepositAbandonment extends Pick<Release, 'transactionId' | 'status'> {
  failureReason?: ErrorCode;
  abandonedAt: Date;
}

/** Ends a pending deposit with no credit. Returns false if it was not pending. */
export async function abandonDeposit(dbTransaction: DbTransaction, abandonment: DepositAbandonment): Promise<boolean> {
  const { transactionId, status, failureReason, abandonedAt } = abandonment;
  const { numUpdatedRows } = await dbTransaction
    .updateTable('transactions')
    .set({ status, failureReason, updatedAt: abandonedAt })
    .where('id', '=', transactionId)
    .where('status', '=', 'pending')
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}

/** Makes an abandoned deposit pending again. */
export async function reopenDeposit(dbTransaction: DbTransaction, transactionId: string, now: Date): Promise<void> {
  await dbTransaction
    .updateTable('transactions')
    .set({ status: 'pending', failureReason: null, updatedAt: now })
    .where('id', '=', transactionId)
    .where('status', '<>', 'completed')
    .execute();
}
