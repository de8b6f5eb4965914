import { bech32, utf8 } from '@scure/base';
import { parseUsername } from '../username.ts';

/** LUD-16: the address `name@domain` is served at this path of `domain`, followed by `name`. */
export const LIGHTNING_ADDRESS_PATH = '/.well-known/lnurlp/';

/** Returns the username in the part before the `@` of one of this wallet's addresses, ignoring a `+tag`, or else null. */
export function parseAddressName(name: string): string | null {
  const [, username] = /^(\w+)(?:\+[\w.+-]*)?$/.exec(name) ?? [];
  return username ? parseUsername(username) : null;
}

/** Encodes `url` as an LNURL, in upper case, which LUD-01 recommends for QR codes. */
export function encodeLnurl(url: string): string {
  return bech32.encode('lnurl', bech32.toWords(utf8.decode(url)), false).toUpperCase();
}
