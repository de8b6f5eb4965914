import { parseUsername } from '../username.ts';

const PAYMENT_LINK_PREFIX = 'bitcoindollarwallet://pay/';

/** Builds the link in a user's in-app QR code. */
export function buildPaymentLink(username: string): string {
  return PAYMENT_LINK_PREFIX + username;
}

/** Returns the username of a link from `buildPaymentLink`, or null for any other text. */
export function parsePaymentLink(text: string): string | null {
  const isPaymentLink = text.toLowerCase().startsWith(PAYMENT_LINK_PREFIX);
  return isPaymentLink ? parseUsername(text.slice(PAYMENT_LINK_PREFIX.length)) : null;
}
