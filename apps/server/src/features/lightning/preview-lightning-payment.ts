import type { TransferPreview, TransferPreviewRequest } from '@wallet/api';
import { convertMsatToSatsRoundingUp, getBalance, type LightningInvoiceDestination } from '@wallet/domain';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { enforceRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { getWalletBalances } from '../../ledger/accounts.ts';
import { getSendAllAmount } from '../../ledger/payment-amount.ts';
import {
  getCost,
  getCurrentPricing,
  quotePricing,
  sanitizeDescription,
  selectAmounts,
  toPreviewAmounts,
} from '../bitcoin/index.ts';
import { getReceiveCurrency } from '../invoices/index.ts';
import { inspectInvoice } from './inspect-invoice.ts';

const MIN_FEE_LIMIT_SATS = 10;
/** The default fee limit is 0.5% of the amount. */
const SATS_PER_FEE_SAT = 200;
/** A probe gives a lower bound, and the payment can take another route. */
const PROBE_MULTIPLIER = 2n;
/** A probe occupies channel liquidity while it is in flight. */
const PROBE_LIMIT: RateLimit = { name: 'lightningProbe', maxRequestCount: 30, windowSeconds: 600 };

function getDefaultFeeLimit(amountSats: number): number {
  return Math.max(MIN_FEE_LIMIT_SATS, Math.ceil(amountSats / SATS_PER_FEE_SAT));
}

/** Returns the fee limit that a probe suggests, or 0 if it finds no route or the wallet has used up its probes. */
async function probeFeeLimit(context: Context, walletId: string, paymentRequest: string): Promise<number> {
  try {
    await enforceRateLimit(context, PROBE_LIMIT, walletId);
  } catch (error) {
    if (error instanceof ApiError && error.code === 'rate_limited') {
      return 0;
    }
    throw error;
  }
  const feeMsat = await context.gateways.lnd.probeFeeMsat(paymentRequest);
  return convertMsatToSatsRoundingUp((feeMsat ?? 0n) * PROBE_MULTIPLIER);
}

export async function previewLightningPayment(
  context: Context,
  walletId: string,
  request: TransferPreviewRequest,
  destination: LightningInvoiceDestination,
): Promise<TransferPreview> {
  const { database } = context;
  const { amountMsat, ownInvoice } = await inspectInvoice(context, walletId, destination);
  const balance = getBalance(await getWalletBalances(database, walletId), request.currency);
  const recipientCurrency = await getReceiveCurrency(database, ownInvoice);
  let pricing = await getCurrentPricing(context, request.currency, recipientCurrency);

  const isSendAll = request.sendAll && amountMsat === null;
  const estimate = selectAmounts(pricing, amountMsat, isSendAll ? getSendAllAmount(balance, 0) : request.amount);
  let feeLimitSats = ownInvoice ? 0 : getDefaultFeeLimit(estimate.amountSats);
  if (!ownInvoice && amountMsat !== null && estimate.amount <= balance) {
    feeLimitSats = Math.max(feeLimitSats, await probeFeeLimit(context, walletId, destination.paymentRequest));
    // The recipient can delay the probe, which must not extend the time for which a rate is locked.
    pricing = await getCurrentPricing(context, request.currency, recipientCurrency);
  }

  const feeAmount = getCost(pricing, feeLimitSats);
  const amounts = selectAmounts(pricing, amountMsat, isSendAll ? getSendAllAmount(balance, feeAmount) : request.amount);
  return {
    ...toPreviewAmounts(pricing, amounts, feeAmount),
    ...(await quotePricing(context, walletId, pricing, amounts.amount + feeAmount)),
    rail: 'lightning',
    isInApp: ownInvoice !== undefined,
    description: sanitizeDescription(destination.description),
    expiresAt: destination.expiresAt.toISOString(),
  };
}
