import type { DbTransaction } from '../database/create-database.ts';
import { getSystemAccount, getWalletAccount } from './accounts.ts';
import { buildPostings, lockBalances, lockWallets, postEntries } from './post-entries.ts';

/** Takes what the wallet owes for `transactionId`, if anything, from its balance. The part that it lacks stays owed. */
export async function collectReceivable(
  dbTransaction: DbTransaction,
  { transactionId, walletId }: { transactionId: string; walletId: string },
  createdAt: Date,
): Promise<void> {
  await lockWallets(dbTransaction, [{ walletId }]);
  const receivable = await dbTransaction
    .selectFrom('receivables')
    .selectAll()
    .where('transactionId', '=', transactionId)
    .where('walletId', '=', walletId)
    .executeTakeFirst();
  if (!receivable) {
    return;
  }
  const walletAccount = getWalletAccount(walletId, receivable.currency);
  const balances = await lockBalances(dbTransaction, [walletAccount.id]);
  const collectedAmount = Math.min(receivable.amount, balances.get(walletAccount.id) ?? 0);
  if (collectedAmount === 0) {
    return;
  }
  const postings = buildPostings(walletAccount, getSystemAccount('receivable', receivable.currency), collectedAmount);
  await postEntries(dbTransaction, [{ operationId: transactionId, kind: 'collection', createdAt, postings }]);

  const amount = receivable.amount - collectedAmount;
  if (amount > 0) {
    await dbTransaction.updateTable('receivables').set({ amount }).where('transactionId', '=', transactionId).execute();
  } else {
    await dbTransaction.deleteFrom('receivables').where('transactionId', '=', transactionId).execute();
  }
}
