import { convertMsatToSatsRoundingUp } from '@wallet/domain';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { enforceRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import type { PayableInvoice } from './inspect-invoice.ts';

const MIN_FEE_LIMIT_SATS = 10;
/** The default fee limit is 0.5% of the amount. */
const SATS_PER_FEE_SAT = 200;
/** A probe gives a lower bound, and the payment can take another route. */
const PROBE_MULTIPLIER = 2n;
/** A probe occupies channel liquidity while it is in flight. */
const PROBE_LIMIT: RateLimit = { name: 'lightningProbe', maxRequestCount: 30, windowSeconds: 600 };

/**
 * Returns the fee limit that a probe suggests. Returns 0 if it finds no route, if `walletId` has reached `PROBE_LIMIT`,
 * or if `invoice` has no amount or needs no route. The recipient can delay a probe, so read any rate after it.
 */
export async function probeFeeLimitSats(context: Context, walletId: string, invoice: PayableInvoice): Promise<number> {
  if (invoice.ownInvoice || invoice.amountMsat === null) {
    return 0;
  }
  try {
    await enforceRateLimit(context, PROBE_LIMIT, walletId);
  } catch (error) {
    if (error instanceof ApiError && error.code === 'rate_limited') {
      return 0;
    }
    throw error;
  }
  const feeMsat = await context.gateways.lnd.probeFeeMsat(invoice.paymentRequest);
  return convertMsatToSatsRoundingUp((feeMsat ?? 0n) * PROBE_MULTIPLIER);
}

/** Returns the maximum fee that Review shows. `probedSats` is the result of `probeFeeLimitSats`, or 0. */
export function getFeeLimitSats({ ownInvoice }: PayableInvoice, amountSats: number, probedSats: number): number {
  return ownInvoice ? 0 : Math.max(MIN_FEE_LIMIT_SATS, Math.ceil(amountSats / SATS_PER_FEE_SAT), probedSats);
}
