import type { ErrorCode } from '@wallet/api';
import type { DbTransaction } from '../database/create-database.ts';
import { type Account, getSystemAccount, getWalletAccount } from './accounts.ts';
import { buildPostings, lockBalances, postEntries } from './post-entries.ts';
import { buildTreasuryPayout } from './treasury-postings.ts';
import { freezeWallet, removeFreeze } from './wallet-freezes.ts';

interface Reversal {
  transactionId: string;
  clearingAccount: Account;
  failureReason: ErrorCode;
  reversedAt: Date;
}

/**
 * Debits a completed deposit whose money has left `clearingAccount` again, and freezes the wallet for review.
 * The part that the balance cannot cover is posted to the receivable account. A conversion is undone at its own rate.
 */
export async function reverseDeposit(dbTransaction: DbTransaction, reversal: Reversal): Promise<void> {
  const { transactionId, clearingAccount, failureReason, reversedAt } = reversal;
  const { walletId, currency, amount, counterAmount } = await dbTransaction
    .updateTable('transactions')
    .set({ status: 'failed', failureReason, updatedAt: reversedAt })
    .where('id', '=', transactionId)
    .where('status', '=', 'completed')
    .returning(['walletId', 'currency', 'amount', 'counterAmount'])
    .executeTakeFirstOrThrow();

  const walletAccount = getWalletAccount(walletId, currency);
  const balances = await lockBalances(dbTransaction, [walletAccount.id]);
  const shortfall = Math.max(0, amount - (balances.get(walletAccount.id) ?? 0));
  const postings = [
    { account: walletAccount, amount: shortfall - amount },
    { account: getSystemAccount('receivable', currency), amount: -shortfall },
    { account: counterAmount ? getSystemAccount('treasury', currency) : clearingAccount, amount },
    ...(counterAmount ? await buildTreasuryPayout(dbTransaction, clearingAccount, counterAmount) : []),
  ];
  await postEntries(dbTransaction, [{ operationId: transactionId, kind: 'reversal', createdAt: reversedAt, postings }]);
  if (shortfall > 0) {
    await dbTransaction
      .insertInto('receivables')
      .values({ transactionId, walletId, currency, amount: shortfall })
      .execute();
  }
  await freezeWallet(dbTransaction, { walletId, operationId: transactionId, createdAt: reversedAt });
}

/** Collects the receivable of a reversed deposit that `completeDeposit` has credited again, and removes its freeze. */
export async function closeReversal(
  dbTransaction: DbTransaction,
  { transactionId, walletId, closedAt }: { transactionId: string; walletId: string; closedAt: Date },
): Promise<void> {
  const receivable = await dbTransaction
    .deleteFrom('receivables')
    .where('transactionId', '=', transactionId)
    .returningAll()
    .executeTakeFirst();
  if (receivable) {
    const { currency, amount } = receivable;
    const postings = buildPostings(
      getWalletAccount(walletId, currency),
      getSystemAccount('receivable', currency),
      amount,
    );
    await postEntries(dbTransaction, [
      { operationId: transactionId, kind: 'collection', createdAt: closedAt, postings },
    ]);
  }
  await removeFreeze(dbTransaction, walletId, transactionId);
}
