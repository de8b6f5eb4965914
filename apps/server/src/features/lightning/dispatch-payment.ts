import { addSeconds } from 'date-fns/addSeconds';
import { findPause } from '../../auth/pauses.ts';
import type { Context } from '../../context.ts';
import { LEASE_SECONDS } from '../../jobs/pending-payments.ts';
import { failPayment, getLightningPayment, type LightningPayment } from './lightning-payments.ts';
import { trackPayment } from './track-payment.ts';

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
export async function dispatchPayment(context: Context, payment: LightningPayment): Promise<void> {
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
