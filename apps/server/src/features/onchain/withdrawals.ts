import type { ErrorCode } from '@wallet/api';
import type { Selectable, SelectQueryBuilder, Updateable } from 'kysely';
import type { Context } from '../../context.ts';
import type { Database, DbTransaction } from '../../database/create-database.ts';
import type { Tables } from '../../database/tables/index.ts';
import type { TransactionRow } from '../../ledger/transactions.ts';
import { releaseSend } from '../bitcoin/index.ts';

/** `feeAmount` is what the user approved and pays. `minerFeeSats` is what the signed transaction pays. */
export type Withdrawal = Selectable<Tables['onchainWithdrawals']> &
  Pick<TransactionRow, 'amount' | 'feeAmount' | 'confirmationCount' | 'createdAt'>;

export function selectWithdrawals(
  database: Database,
): SelectQueryBuilder<Tables, 'onchainWithdrawals' | 'transactions', Withdrawal> {
  return database
    .selectFrom('onchainWithdrawals')
    .innerJoin('transactions', 'transactions.id', 'onchainWithdrawals.transactionId')
    .selectAll('onchainWithdrawals')
    .select(['amount', 'feeAmount', 'confirmationCount', 'createdAt']);
}

/** Applies `changes` only if the withdrawal still has the status with which it was read. Returns whether it did. */
export async function transitionWithdrawal(
  dbTransaction: DbTransaction,
  { transactionId, status }: Withdrawal,
  changes: Updateable<Tables['onchainWithdrawals']>,
): Promise<boolean> {
  const { numUpdatedRows } = await dbTransaction
    .updateTable('onchainWithdrawals')
    .set(changes)
    .where('transactionId', '=', transactionId)
    .where('status', '=', status)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}

/** Refunds a withdrawal that has no stored transaction, or whose transaction can never confirm. */
export async function failWithdrawal(
  { database, clock, gateways }: Context,
  withdrawal: Withdrawal,
  failureReason: ErrorCode,
): Promise<void> {
  const { transactionId } = withdrawal;
  const isRefunded = await database.transaction().execute(async (dbTransaction) => {
    if (!(await transitionWithdrawal(dbTransaction, withdrawal, { status: 'failed' }))) {
      return false;
    }
    await releaseSend(dbTransaction, { transactionId, failureReason, releasedAt: clock.getNow() });
    return true;
  });
  if (isRefunded) {
    await gateways.lnd.releaseInputs(transactionId);
  }
}
