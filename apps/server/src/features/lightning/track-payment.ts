import type { ErrorCode } from '@wallet/api';
import { convertMsatToSatsRoundingUp, MSAT_PER_SAT } from '@wallet/domain';
import type { Context } from '../../context.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import type { NodePayment, PaymentFailure } from '../../gateways/lnd/payments.ts';
import { updateRailDetails } from '../../ledger/transactions.ts';
import { settleSend } from '../bitcoin/index.ts';
import { closePayment, failPayment, type LightningPayment } from './lightning-payments.ts';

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
export async function trackPayment(
  context: Context,
  payment: LightningPayment,
  canBeInTransit: boolean,
): Promise<void> {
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
