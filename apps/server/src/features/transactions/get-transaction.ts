import type { Transaction } from '@wallet/api';
import type { Session } from '../../auth/sessions.ts';
import { selectWallet } from '../../auth/wallet-access.ts';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { findTransaction } from '../../ledger/transactions.ts';
import { flagBusinessCounterparties } from './flag-business-counterparties.ts';

/** Returns null if the transaction does not exist. Throws `not_found` if it belongs to another user. */
export async function findOwnTransaction(
  { database }: Context,
  session: Session,
  transactionId: string,
): Promise<Transaction | null> {
  const transaction = await findTransaction(database, transactionId);
  if (transaction) {
    await selectWallet(database, session, { walletId: transaction.walletId });
  }
  return transaction;
}

export async function getTransaction(context: Context, session: Session, transactionId: string): Promise<Transaction> {
  const transaction = await findOwnTransaction(context, session, transactionId);
  if (!transaction) {
    throw new ApiError('not_found', `transactionId=${transactionId} does not exist`);
  }
  const [flaggedTransaction] = await flagBusinessCounterparties(context.database, [transaction]);
  return flaggedTransaction as Transaction;
}
