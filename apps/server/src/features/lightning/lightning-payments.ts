import type { ErrorCode } from '@wallet/api';
import type { Currency } from '@wallet/domain';
import { type Insertable, type Selectable, sql } from 'kysely';
import type { Context } from '../../context.ts';
import type { Database, DbTransaction } from '../../database/create-database.ts';
import { isUniqueViolation } from '../../database/errors.ts';
import type { Tables } from '../../database/tables/index.ts';
import { ApiError } from '../../http/api-error.ts';
import { RAIL_AMOUNT_COLUMNS } from '../../ledger/escrow.ts';
import { releaseSend } from '../bitcoin/index.ts';

type PaymentRow = Selectable<Tables['lightningPayments']>;

/** The amounts are what the payment delivers, whichever balance it debits. While it is pending, `feeAmount` is its fee limit. */
export type LightningPayment = PaymentRow & { walletId: string; currency: Currency; amount: number; feeAmount: number };

export function getLightningPayment(database: Database, transactionId: string): Promise<LightningPayment> {
  return database
    .selectFrom('lightningPayments')
    .innerJoin('transactions', 'transactions.id', 'lightningPayments.transactionId')
    .selectAll('lightningPayments')
    .select(['walletId', ...RAIL_AMOUNT_COLUMNS])
    .select(sql<Currency>`case when counter_amount is null then currency else 'BTC' end`.as('currency'))
    .where('transactionId', '=', transactionId)
    .executeTakeFirstOrThrow();
}

/** Returns the pending or successful payment of `paymentHash`, by any user. */
export function findActivePayment(database: Database, paymentHash: string): Promise<PaymentRow | undefined> {
  return database
    .selectFrom('lightningPayments')
    .selectAll()
    .where('paymentHash', '=', paymentHash)
    .where('status', '<>', 'failed')
    .executeTakeFirst();
}

/** Inserts a pending payment. A unique index lets one of any number of concurrent payers claim a payment hash. */
export async function claimPaymentHash(
  dbTransaction: DbTransaction,
  payment: Omit<Insertable<Tables['lightningPayments']>, 'status'>,
): Promise<void> {
  try {
    await dbTransaction
      .insertInto('lightningPayments')
      .values({ ...payment, status: 'pending' })
      .execute();
  } catch (error) {
    if (isUniqueViolation(error, 'lightning_payments_active_hash')) {
      throw new ApiError('invoice_payment_pending', `paymentHash=${payment.paymentHash} has a concurrent payment`);
    }
    throw error;
  }
}

/** Ends `payment`. Returns false if it has ended or was dispatched since it was read, which voids the caller's evidence. */
export async function closePayment(
  dbTransaction: DbTransaction,
  { transactionId, dispatchedAt }: LightningPayment,
  status: 'succeeded' | 'failed',
): Promise<boolean> {
  const { numUpdatedRows } = await dbTransaction
    .updateTable('lightningPayments')
    .set({ status })
    .where('transactionId', '=', transactionId)
    .where('status', '=', 'pending')
    .where('dispatchedAt', dispatchedAt ? 'is not' : 'is', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}

/**
 * Refunds `payment`, and returns false if it has changed since it was read.
 * `resolvedAt` is when its last HTLC failed. Omit it if no recipient could have held an HTLC.
 */
export async function recordFailure(
  dbTransaction: DbTransaction,
  payment: LightningPayment,
  failure: { failureReason: ErrorCode; resolvedAt?: Date; closedAt: Date },
): Promise<boolean> {
  const wasOpen = await closePayment(dbTransaction, payment, 'failed');
  if (wasOpen) {
    const dispatchedAt = failure.resolvedAt ? payment.dispatchedAt : null;
    await releaseSend(dbTransaction, { ...failure, transactionId: payment.transactionId, dispatchedAt });
  }
  return wasOpen;
}

/** Runs `recordFailure` in its own database transaction. */
export async function failPayment(
  { database, clock }: Context,
  payment: LightningPayment,
  failureReason: ErrorCode,
  resolvedAt?: Date,
): Promise<void> {
  const failure = { failureReason, resolvedAt, closedAt: clock.getNow() };
  await database.transaction().execute((dbTransaction) => recordFailure(dbTransaction, payment, failure));
}
