import type { ErrorCode } from '@wallet/api';
import type { Selectable, SelectQueryBuilder, Updateable } from 'kysely';
import type { Context } from '../../context.ts';
import type { Database, DbTransaction } from '../../database/create-database.ts';
import type { Tables } from '../../database/tables/index.ts';
import { ApiError } from '../../http/api-error.ts';
import { RAIL_AMOUNT_COLUMNS } from '../../ledger/escrow.ts';
import { type TransactionRow, updateRailDetails } from '../../ledger/transactions.ts';
import { releaseSend } from '../bitcoin/index.ts';

/** Each withdrawal occupies a coin of the node until it confirms, so one wallet could otherwise occupy them all. */
const MAX_UNFINISHED_WITHDRAWAL_COUNT = 3;

/** All amounts are in sats. `feeAmount` is what the user approved and pays, and `minerFeeSats` what the signed transaction pays. */
export type Withdrawal = Selectable<Tables['onchainWithdrawals']> &
  Pick<TransactionRow, 'amount' | 'feeAmount' | 'confirmationCount' | 'createdAt'>;

export function selectWithdrawals(
  database: Database,
): SelectQueryBuilder<Tables, 'onchainWithdrawals' | 'transactions', Withdrawal> {
  return database
    .selectFrom('onchainWithdrawals')
    .innerJoin('transactions', 'transactions.id', 'onchainWithdrawals.transactionId')
    .selectAll('onchainWithdrawals')
    .select([...RAIL_AMOUNT_COLUMNS, 'confirmationCount', 'createdAt']);
}

export function getWithdrawal(database: Database, transactionId: string): Promise<Withdrawal> {
  return selectWithdrawals(database).where('transactionId', '=', transactionId).executeTakeFirstOrThrow();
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

/** Stores the transaction of an unsigned withdrawal, unless a concurrent attempt has signed or failed it. */
export function recordSignedTransaction(
  { database, clock }: Context,
  withdrawal: Withdrawal,
  transaction: Updateable<Tables['onchainWithdrawals']> & { txid: string },
): Promise<void> {
  return database.transaction().execute(async (dbTransaction) => {
    const signedAt = clock.getNow();
    if (await transitionWithdrawal(dbTransaction, withdrawal, { ...transaction, status: 'signed', signedAt })) {
      await updateRailDetails(dbTransaction, withdrawal.transactionId, { externalRef: transaction.txid }, signedAt);
    }
  });
}

/** The caller must hold the lock on the wallet's accounts, which serializes its withdrawals. */
export async function assertWithdrawalCapacity(dbTransaction: DbTransaction, walletId: string): Promise<void> {
  const withdrawals = await selectWithdrawals(dbTransaction)
    .where('walletId', '=', walletId)
    .where('onchainWithdrawals.status', 'in', ['unsigned', 'signed'])
    .execute();
  if (withdrawals.length >= MAX_UNFINISHED_WITHDRAWAL_COUNT) {
    throw new ApiError(
      'too_many_pending_withdrawals',
      `walletId=${walletId} has unfinishedCount=${withdrawals.length}`,
    );
  }
}

/**
 * Refunds a withdrawal that has no stored transaction, or whose transaction can never confirm.
 * Returns false if its status has changed since it was read.
 */
export async function releaseWithdrawal(
  dbTransaction: DbTransaction,
  withdrawal: Withdrawal,
  failureReason: ErrorCode,
  closedAt: Date,
): Promise<boolean> {
  const { transactionId, signedAt: dispatchedAt } = withdrawal;
  const wasOpen = await transitionWithdrawal(dbTransaction, withdrawal, { status: 'failed', needsInputRelease: true });
  if (wasOpen) {
    await releaseSend(dbTransaction, { transactionId, failureReason, dispatchedAt, closedAt });
  }
  return wasOpen;
}

/** Runs `releaseWithdrawal` in its own database transaction. */
export async function failWithdrawal(
  { database, clock }: Context,
  withdrawal: Withdrawal,
  failureReason: ErrorCode,
): Promise<void> {
  await database
    .transaction()
    .execute((dbTransaction) => releaseWithdrawal(dbTransaction, withdrawal, failureReason, clock.getNow()));
}

/** Separate from the refund, which must also work while the node is down. */
export async function releaseFailedInputs({ database, gateways }: Context): Promise<void> {
  for (const { transactionId } of await selectWithdrawals(database).where('needsInputRelease', '=', true).execute()) {
    await gateways.lnd.releaseInputs(transactionId);
    await database
      .updateTable('onchainWithdrawals')
      .set({ needsInputRelease: false })
      .where('transactionId', '=', transactionId)
      .execute();
  }
}
