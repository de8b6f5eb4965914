import { decodeAddress } from '../bitcoin/address.ts';
import type { DestinationOptions, OnchainDestination, RejectedDestination } from './destination.ts';

const ADDRESS_LIKE_PATTERN = /^(?:(?:bc|tb|bcrt|t?sp)1|[123mn][a-z\d]{24,40}$)/i;
const SILENT_PAYMENT_PATTERN = /^t?sp1/i;

/** Reports whether `text` resembles an address, even a mistyped one. */
export function isAddressLike(text: string): boolean {
  return ADDRESS_LIKE_PATTERN.test(text);
}

export function parseAddress(text: string, { network }: DestinationOptions): OnchainDestination | RejectedDestination {
  if (SILENT_PAYMENT_PATTERN.test(text)) {
    return { type: 'unsupported', reason: 'unsupported_silent_payment' };
  }
  const decoded = decodeAddress(text);
  if (!decoded) {
    return { type: 'invalid', reason: 'invalid_address' };
  }
  const { address, addressType, networks } = decoded;
  if (!networks.includes(network)) {
    return { type: 'invalid', reason: 'wrong_network' };
  }
  return { type: 'onchain', address, addressType, amountMsat: null, description: null };
}
