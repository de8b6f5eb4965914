import type { TransferRequest } from '@wallet/api';
import type { BitcoinDestination } from '@wallet/domain';
import type { Context } from '../../context.ts';
import type { IdempotentOperation } from '../../ledger/idempotency.ts';
import type { NewReservation } from '../../ledger/reservations.ts';
import { findFreshCentsPerBtc } from '../rates/index.ts';
import type { SendAmounts } from './amounts.ts';
import { convertToSatsRoundingDown, type Pricing } from './pricing.ts';
import { sanitizeDescription } from './sanitize-description.ts';

/** A transfer that `authorizePayment` has approved for `walletId`. */
export interface TransferOperation extends IdempotentOperation<TransferRequest> {
  walletId: string;
}

export type SendRow = NewReservation;

interface SendTerms extends SendAmounts {
  pricing: Pricing;
  /** In the currency of the paying balance. */
  feeAmount: number;
}

/** Builds the payer's history row and reservation for a payment to `destination`. */
export async function buildSendRow(
  { database, clock }: Context,
  { walletId, request }: TransferOperation,
  destination: BitcoinDestination,
  { pricing, amount, amountSats, feeAmount }: SendTerms,
): Promise<SendRow> {
  const row: SendRow = {
    id: request.id,
    walletId,
    type: 'send',
    currency: pricing.currency,
    amount,
    feeAmount,
    ...(destination.type === 'onchain'
      ? { rail: 'onchain', counterparty: destination.address }
      : { rail: 'lightning', counterparty: request.counterparty }),
    note: request.note || sanitizeDescription(destination.description),
    createdAt: clock.getNow(),
  };
  if (pricing.currency === 'BTC') {
    return { ...row, centsPerBtc: await findFreshCentsPerBtc(database, row.createdAt) };
  }
  if (pricing.recipientCurrency === 'USD') {
    return row;
  }
  const escrowAmount = amountSats + convertToSatsRoundingDown(pricing, feeAmount);
  return { ...row, centsPerBtc: pricing.centsPerBtc, counterAmount: amountSats, escrowAmount };
}
