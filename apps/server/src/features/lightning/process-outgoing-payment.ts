import type { ErrorCode } from '@wallet/api';
import { convertMsatToSatsRoundingUp, MSAT_PER_SAT } from '@wallet/domain';
import { addSeconds } from 'date-fns/addSeconds';
import { findPause } from '../../auth/pauses.ts';
import type { Context } from '../../context.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import type { NodePayment, PaymentFailure } from '../../gateways/lnd/payments.ts';
import { LEASE_SECONDS, type PaymentProcessor } from '../../jobs/pending-payments.ts';
import { MAX_TRANSIT_SECONDS } from '../../jobs/rail-inspection.ts';
import { updateRailDetails } from '../../ledger/transactions.ts';
import { settleSend } from '../bitcoin/index.ts';
import { closePayment, failPayment, getLightningPayment, type LightningPayment } from './lightning-payments.ts';

/** `lost`: the node that sent the payment has lost its database or was replaced. The HTLCs can still settle. */
type DispatchRecord = NodePayment | { status: 'absent' } | { status: 'lost' };

const FAILURE_REASONS: Record<PaymentFailure, ErrorCode> = {
  noRoute: 'lightning_no_route',
  rejectedByRecipient: 'lightning_payment_rejected',
  other: 'bitcoin_payment_failed',
};

/** Returns what rounding `amountMsat` up to whole sats adds to it. */
function getRoundingMsat(amountMsat: bigint): number {
  return Number(BigInt(convertMsatToSatsRoundingUp(amountMsat)) * MSAT_PER_SAT - amountMsat);
}

/** Settles `payment`. Returns false if it has ended since it was read. */
export async function recordSuccess(
  dbTransaction: DbTransaction,
  payment: LightningPayment,
  { preimage, amountMsat, feeMsat }: { preimage: string; amountMsat: bigint; feeMsat: bigint },
  closedAt: Date,
): Promise<boolean> {
  const { transactionId, amount: amountSats, dispatchedAt } = payment;
  if (!(await closePayment(dbTransaction, payment, 'succeeded'))) {
    return false;
  }
  const feeSats = convertMsatToSatsRoundingUp(feeMsat);
  await settleSend(dbTransaction, { transactionId, amountSats, feeSats, dispatchedAt, closedAt });
  await updateRailDetails(dbTransaction, transactionId, { preimage }, closedAt);
  const roundingMsat = getRoundingMsat(amountMsat) + getRoundingMsat(feeMsat);
  if (roundingMsat > 0) {
    await dbTransaction.insertInto('roundingEntries').values({ transactionId, amountMsat: roundingMsat }).execute();
  }
  return true;
}

/** Returns the node's record of a dispatched payment. The record of an earlier attempt at the invoice does not count. */
export async function findDispatchRecord({ gateways }: Context, payment: LightningPayment): Promise<DispatchRecord> {
  if (payment.nodePublicKey && payment.nodePublicKey !== (await gateways.lnd.getPublicKey())) {
    return { status: 'lost' };
  }
  const record = await gateways.lnd.findPayment(payment.paymentHash);
  if (!record || (record.status === 'failed' && record.attemptId === payment.previousAttemptId)) {
    return { status: payment.isAcknowledged ? 'lost' : 'absent' };
  }
  return record;
}

/** Without `keep-failed-payment-attempts`, LND deletes failed HTLCs. A payment seen in flight could have been held. */
export function getResolveTime(
  payment: LightningPayment,
  record: { resolvedAt: Date | null },
  now: Date,
): Date | undefined {
  return record.resolvedAt ?? (payment.isAcknowledged ? now : undefined);
}

/** Applies the node's record of a dispatched payment. With no record, the payment fails unless `canBeInTransit`. */
async function trackPayment(context: Context, payment: LightningPayment, canBeInTransit: boolean): Promise<void> {
  const { transactionId, nodePublicKey } = payment;
  const record = await findDispatchRecord(context, payment);
  const now = context.clock.getNow();
  if (record.status === 'lost') {
    const alert = { alert: 'unknownPayment', transactionId, nodePublicKey };
    context.logger.error(alert, 'the node has no record of a payment in flight');
  } else if (record.status === 'absent') {
    if (!canBeInTransit) {
      await failPayment(context, payment, payment.expiresAt <= now ? 'invoice_expired' : 'bitcoin_payment_failed');
    }
  } else if (record.status === 'succeeded') {
    await context.database.transaction().execute((dbTransaction) => recordSuccess(dbTransaction, payment, record, now));
  } else if (record.status === 'failed') {
    await failPayment(context, payment, FAILURE_REASONS[record.failure], getResolveTime(payment, record, now));
  } else if (!payment.isAcknowledged) {
    await context.database
      .updateTable('lightningPayments')
      .set({ isAcknowledged: true })
      .where('transactionId', '=', transactionId)
      .execute();
  }
}

/** Commits the time and the node of the only request. Returns null if a concurrent attempt has dispatched or ended it. */
async function recordDispatch(
  { database, clock, gateways }: Context,
  payment: LightningPayment,
  previousAttemptId: string | null,
): Promise<(LightningPayment & { dispatchedAt: Date }) | null> {
  const nodePublicKey = await gateways.lnd.getPublicKey();
  const dispatch = { dispatchedAt: clock.getNow(), nodePublicKey, previousAttemptId };
  const { numUpdatedRows } = await database
    .updateTable('lightningPayments')
    .set(dispatch)
    .where('transactionId', '=', payment.transactionId)
    .where('dispatchedAt', 'is', null)
    .where('status', '=', 'pending')
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n ? { ...payment, ...dispatch } : null;
}

/** A restored database can lack the dispatch of a payment that the node has sent. The next attempt then tracks it. */
async function recoverDispatch(context: Context, payment: LightningPayment): Promise<void> {
  const record = await context.gateways.lnd.findPayment(payment.paymentHash);
  if (record && record.status !== 'failed') {
    await recordDispatch(context, payment, null);
  }
}

/** Runs `recoverDispatch` for every pending payment that has no dispatch. */
export async function recoverDispatches(context: Context): Promise<void> {
  const { database } = context;
  const payments = await database
    .selectFrom('lightningPayments')
    .select('transactionId')
    .where('status', '=', 'pending')
    .where('dispatchedAt', 'is', null)
    .execute();
  for (const { transactionId } of payments) {
    await recoverDispatch(context, await getLightningPayment(database, transactionId));
  }
}

/** Sends `payment` to the node at most once. A second request could arrive after the first had failed and been refunded. */
async function dispatchPayment(context: Context, payment: LightningPayment): Promise<void> {
  const { database, clock, gateways, logger } = context;
  const { transactionId } = payment;
  const pause = await findPause(database, 'lightning');
  if (pause?.restorePosition) {
    return recoverDispatch(context, payment);
  }
  if (payment.expiresAt <= clock.getNow()) {
    return failPayment(context, payment, 'invoice_expired');
  }
  if (pause) {
    return;
  }
  // Any record that exists now is not this payment's. Unless it has failed, the node's operator is paying the invoice.
  const previousRecord = await gateways.lnd.findPayment(payment.paymentHash);
  if (previousRecord && previousRecord.status !== 'failed') {
    return failPayment(context, payment, 'invoice_already_paid');
  }

  const dispatchedPayment = await recordDispatch(context, payment, previousRecord?.attemptId ?? null);
  if (!dispatchedPayment || clock.getNow() >= addSeconds(dispatchedPayment.dispatchedAt, LEASE_SECONDS)) {
    return;
  }

  const { rejection } = await gateways.lnd.sendPayment({
    paymentRequest: payment.paymentRequest,
    amountSats: payment.hasFixedAmount ? null : payment.amount,
    feeLimitSats: payment.feeAmount,
  });
  if (rejection) {
    logger.warn({ transactionId }, rejection);
  }
  await trackPayment(context, dispatchedPayment, rejection === null);
}

/** Advances a payment to an outside wallet. Concurrent calls are safe. */
export async function processOutgoingPayment(
  context: Context,
  { transactionId }: { transactionId: string },
): Promise<void> {
  const payment = await getLightningPayment(context.database, transactionId);
  if (payment.dispatchedAt) {
    const canBeInTransit = context.clock.getNow() < addSeconds(payment.dispatchedAt, MAX_TRANSIT_SECONDS);
    await trackPayment(context, payment, canBeInTransit);
  } else {
    await dispatchPayment(context, payment);
  }
}

export const OUTGOING_PAYMENT_PROCESSOR: PaymentProcessor = {
  name: 'lightning',
  processPayment: processOutgoingPayment,
};
