import { parsePhone } from '../phone.ts';
import { normalizeInput } from '../text.ts';
import { parseUsername } from '../username.ts';
import { type InternalInvoiceDestination, parseChargeLink } from './charge-link.ts';
import {
  type Destination,
  type DestinationOptions,
  type InternalDestination,
  MAX_DESTINATION_LENGTH,
  type RejectedDestination,
} from './destination.ts';
import { isAddressLike, parseAddress } from './parse-address.ts';
import { parseBitcoinUri } from './parse-bitcoin-uri.ts';
import { parseLightning } from './parse-lightning.ts';
import { getQueryValues, parseQuery } from './parse-query.ts';
import { parsePaymentLink } from './payment-link.ts';

const PHONE_LIKE_PATTERN = /^[\d ()+.-]+$/;
const UNRECOGNIZED: RejectedDestination = { type: 'invalid', reason: 'invalid_destination' };

/** The part of `parseDestination` that needs no network. Returns null unless `input` resembles an in-app destination. */
export function parseInternalDestination(
  input: string,
): InternalDestination | InternalInvoiceDestination | RejectedDestination | null {
  const text = normalizeInput(input);
  const charge = parseChargeLink(text);
  if (charge) {
    return charge;
  }
  const username = parsePaymentLink(text) ?? parseUsername(text);
  if (username) {
    return { type: 'username', username };
  }
  const phone = parsePhone(text);
  if (phone) {
    return { type: 'phone', phone };
  }
  if (PHONE_LIKE_PATTERN.test(text)) {
    return { type: 'invalid', reason: 'invalid_phone' };
  }
  return text.startsWith('@') ? { type: 'invalid', reason: 'invalid_username' } : null;
}

function parseExternalDestination(input: string, options: DestinationOptions): Destination | null {
  const text = normalizeInput(input);
  if (/^bitcoin:/i.test(text)) {
    return parseBitcoinUri(text, options);
  }
  if (/^https?:/i.test(text)) {
    const [lightningValue = ''] = getQueryValues(parseQuery(text), 'lightning');
    return parseLightning(lightningValue, options);
  }
  const lightning = parseLightning(text.replace(/^lightning:(?:\/\/)? ?/i, ''), options);
  if (lightning) {
    return lightning;
  }
  // Wallets display addresses in groups of four characters.
  const address = text.replaceAll(' ', '');
  return isAddressLike(address) ? parseAddress(address, options) : null;
}

/** Classifies typed, pasted or scanned text as a payment destination. Performs no I/O and no expiry check. */
export function parseDestination(input: string, options: DestinationOptions): Destination {
  if (input.length > MAX_DESTINATION_LENGTH) {
    return UNRECOGNIZED;
  }
  return parseInternalDestination(input) ?? parseExternalDestination(input, options) ?? UNRECOGNIZED;
}
