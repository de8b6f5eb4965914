import { parsePhone } from '../phone.ts';
import { normalizeInput } from '../text.ts';
import { parseUsername } from '../username.ts';
import { parsePaymentLink } from './payment-link.ts';

export type InvalidDestinationReason = 'invalid_destination' | 'invalid_phone' | 'invalid_username';

export type Destination =
  | { type: 'phone'; phone: string }
  | { type: 'username'; username: string }
  | { type: 'invalid'; reason: InvalidDestinationReason };

const PHONE_LIKE_PATTERN = /^[\d ()+.-]+$/;

/** Classifies typed, pasted or scanned text as a payment destination. Performs no I/O. */
export function parseDestination(input: string): Destination {
  const text = normalizeInput(input);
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
  return { type: 'invalid', reason: text.startsWith('@') ? 'invalid_username' : 'invalid_destination' };
}
