import { hash } from 'node:crypto';
import { MAX_HTLC_LIFETIME_DAYS, MSAT_PER_SAT } from '@wallet/domain';
import { addHours } from 'date-fns/addHours';
import { addSeconds } from 'date-fns/addSeconds';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import {
  type ClosePayment,
  type Evidence,
  MAX_TRANSIT_SECONDS,
  type RailInspection,
} from '../../jobs/rail-inspection.ts';
import { getLightningPayment, type LightningPayment, recordFailure } from './lightning-payments.ts';
import { findDispatchRecord, getResolveTime, recordSuccess } from './track-payment.ts';

function buildRelease(payment: LightningPayment, resolvedAt?: Date): ClosePayment {
  return (dbTransaction, closedAt) =>
    recordFailure(dbTransaction, payment, { failureReason: 'canceled_by_support', resolvedAt, closedAt });
}

function requirePreimage({ paymentHash }: LightningPayment, { preimage }: Evidence): string {
  if (!preimage || hash('sha256', Buffer.from(preimage, 'hex')) !== paymentHash) {
    throw new ApiError('preimage_required', `no preimage matches paymentHash=${paymentHash}`, { field: 'preimage' });
  }
  return preimage;
}

/** The recipient's preimage proves a payment whose record the node has lost. Its fee is unknown, so none is charged. */
function inspectLostPayment(payment: LightningPayment, dispatchedAt: Date, now: Date): RailInspection {
  const amounts = { amountMsat: BigInt(payment.amount) * MSAT_PER_SAT, feeMsat: 0n };
  return {
    state: 'unknown',
    assertEvidence: (evidence) => void requirePreimage(payment, evidence),
    settle: (dbTransaction, closedAt, evidence) =>
      recordSuccess(dbTransaction, payment, { ...amounts, preimage: requirePreimage(payment, evidence) }, closedAt),
    release: now >= addHours(dispatchedAt, MAX_HTLC_LIFETIME_DAYS * 24) ? buildRelease(payment, now) : undefined,
  };
}

export async function inspectLightningPayment(context: Context, transactionId: string): Promise<RailInspection> {
  const now = context.clock.getNow();
  const payment = await getLightningPayment(context.database, transactionId);
  const { dispatchedAt } = payment;
  if (!dispatchedAt) {
    // A restored database can lack the dispatch of a payment that the node has sent.
    const record = await context.gateways.lnd.findPayment(payment.paymentHash);
    return record && record.status !== 'failed'
      ? { state: 'inProgress' }
      : { state: 'notSent', release: buildRelease(payment) };
  }

  const record = await findDispatchRecord(context, payment);
  switch (record.status) {
    case 'pending':
      return { state: 'inProgress' };
    case 'succeeded':
      return {
        state: 'paid',
        settle: (dbTransaction, closedAt) => recordSuccess(dbTransaction, payment, record, closedAt),
      };
    case 'failed':
      return { state: 'failed', release: buildRelease(payment, getResolveTime(payment, record, now)) };
    case 'absent':
      return now < addSeconds(dispatchedAt, MAX_TRANSIT_SECONDS)
        ? { state: 'inProgress' }
        : { state: 'notSent', release: buildRelease(payment) };
    case 'lost':
      return inspectLostPayment(payment, dispatchedAt, now);
  }
}
