import type { TransferPreview, TransferPreviewRequest } from '@wallet/api';
import { convertMsatToSatsRoundingUp, type LightningInvoiceDestination } from '@wallet/domain';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { enforceRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { getWalletBalances } from '../../ledger/accounts.ts';
import { getSendAllAmount } from '../../ledger/payment-amount.ts';
import { assertBitcoinBalance, sanitizeDescription, selectAmountSats } from '../bitcoin/index.ts';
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
  assertBitcoinBalance(request.currency);
  const { amountMsat, ownInvoice } = await inspectInvoice(context, walletId, destination);
  const { btcSats } = await getWalletBalances(context.database, walletId);
  const preview = {
    rail: 'lightning',
    isInApp: ownInvoice !== undefined,
    description: sanitizeDescription(destination.description),
    expiresAt: destination.expiresAt.toISOString(),
  } as const;

  if (request.sendAll && amountMsat === null) {
    const feeAmount = ownInvoice ? 0 : getDefaultFeeLimit(btcSats);
    return { ...preview, amount: getSendAllAmount(btcSats, feeAmount), feeAmount };
  }
  const amount = selectAmountSats(amountMsat, request.amount);
  if (ownInvoice) {
    return { ...preview, amount, feeAmount: 0 };
  }
  const canProbe = amountMsat !== null && amount <= btcSats;
  const probedLimit = canProbe ? await probeFeeLimit(context, walletId, destination.paymentRequest) : 0;
  return { ...preview, amount, feeAmount: Math.max(getDefaultFeeLimit(amount), probedLimit) };
}
