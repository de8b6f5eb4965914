import { normalizeInput } from './text.ts';

// The leading letter excludes phone numbers. The length excludes Base58 addresses, which have 26 or more characters.
const USERNAME_PATTERN = /^[a-z][a-z0-9_]{2,19}$/;
const BITCOIN_PREFIX_PATTERN = /^(?:bc1|tb1|bcrt1|sp1|lnbc|lntb|lnurl|lno1)/;

/** Returns the username in lower case without a leading `@`, or null if it is invalid. */
export function parseUsername(input: string): string | null {
  const username = normalizeInput(input).replace(/^@/, '').toLowerCase();
  return USERNAME_PATTERN.test(username) && !BITCOIN_PREFIX_PATTERN.test(username) ? username : null;
}
