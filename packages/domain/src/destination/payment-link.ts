import { parseUsername } from '../username.ts';
import { CHARGE_LINK_PREFIX } from './charge-link.ts';

const PAYMENT_LINK_PREFIX = 'bitcoindollarwallet://pay/';

/** Builds the link in a user's in-app QR code. */
export function buildPaymentLink(username: string): string {
  return PAYMENT_LINK_PREFIX + username;
}

/** Reports whether `url`, which opened the app, requests a payment. It may still be malformed. */
export function isPaymentUri(url: string): boolean {
  return [PAYMENT_LINK_PREFIX, CHARGE_LINK_PREFIX, 'bitcoin:', 'lightning:', 'lnurlp:', 'lnurlw:'].some((prefix) =>
    url.toLowerCase().startsWith(prefix),
  );
}

/** Returns the username of a link from `buildPaymentLink`, alone or at the end of a shared message, or else null. */
export function parsePaymentLink(text: string): string | null {
  const lastWord = text.slice(text.lastIndexOf(' ') + 1);
  const isPaymentLink = lastWord.toLowerCase().startsWith(PAYMENT_LINK_PREFIX);
  return isPaymentLink ? parseUsername(lastWord.slice(PAYMENT_LINK_PREFIX.length)) : null;
}
