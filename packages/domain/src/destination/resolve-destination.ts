import { convertMsatToSatsRoundingUp } from '../bitcoin/millisats.ts';
import { MAX_AMOUNT } from '../money.ts';
import type { InternalInvoiceDestination } from './charge-link.ts';
import type {
  BitcoinDestination,
  Destination,
  DestinationOptions,
  InternalDestination,
  RejectedDestination,
} from './destination.ts';
import { parseDestination } from './parse-destination.ts';

type ResolvedDestination = InternalDestination | InternalInvoiceDestination | BitcoinDestination | RejectedDestination;

/** Returns the amount that `destination` fixes, or null if the payer chooses it. */
export function getFixedAmountSats({ amountMsat }: BitcoinDestination): number | null {
  return amountMsat === null ? null : convertMsatToSatsRoundingUp(amountMsat);
}

function rejectExcessiveAmount(destination: BitcoinDestination): BitcoinDestination | RejectedDestination {
  const amountSats = getFixedAmountSats(destination) ?? 0;
  return amountSats > MAX_AMOUNT ? { type: 'invalid', reason: 'amount_too_large' } : destination;
}

/**
 * Rejects what the wallet cannot pay at `now`.
 * A unified URI whose invoice has expired resolves to its address.
 * An outside LNURL or Lightning address is rejected: the phone must first exchange it for an invoice.
 */
export function resolveParsedDestination(destination: Destination, now: Date): ResolvedDestination {
  if (destination.type === 'lnurl' || destination.type === 'lightningAddress') {
    return { type: 'unsupported', reason: 'unsupported_lnurl' };
  }
  if (destination.type === 'lightningInvoice' && destination.expiresAt <= now) {
    const { onchainAlternative } = destination;
    return onchainAlternative
      ? rejectExcessiveAmount(onchainAlternative)
      : { type: 'invalid', reason: 'invoice_expired' };
  }
  if (destination.type === 'lightningInvoice' || destination.type === 'onchain') {
    return rejectExcessiveAmount(destination);
  }
  return destination;
}

/** Parses `input`, then applies `resolveParsedDestination`. */
export function resolveDestination(
  input: string,
  { now, ...options }: DestinationOptions & { now: Date },
): ResolvedDestination {
  return resolveParsedDestination(parseDestination(input, options), now);
}
