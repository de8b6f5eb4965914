import { bech32, utf8 } from '@scure/base';
import type { LightningAddressDestination, LnurlDestination, RejectedDestination } from './destination.ts';
import { getQueryValues, parseQuery } from './parse-query.ts';

const URL_PATTERN = /^([a-z]+):\/\/([a-z\d.-]+)((?::\d+)?(?:[/?#]\S*)?)$/i;
const LIGHTNING_ADDRESS_PATTERN = /^([a-z\d_+-][a-z\d._+-]*)@((?:[a-z\d-]+\.)+[a-z][a-z\d-]+)$/;
const NON_PAYMENT_SCHEMES = ['lnurlc', 'keyauth'];
const NON_PAYMENT_TAGS = ['login', 'channelRequest'];

/** LUD-01 requires HTTPS, except for an onion service. */
function getWebScheme(host: string): string {
  return host.toLowerCase().endsWith('.onion') ? 'http' : 'https';
}

/** Parses the URL inside an LNURL, or a URL with a LUD-17 scheme such as `lnurlp`. */
export function parseLnurlUrl(url: string): LnurlDestination | RejectedDestination {
  const [, originalScheme = '', host = '', portAndPath = ''] = URL_PATTERN.exec(url) ?? [];
  const scheme = originalScheme.toLowerCase().replace(/^lnurl[pw]$/, getWebScheme(host));
  const tags = getQueryValues(parseQuery(url), 'tag');
  if (NON_PAYMENT_SCHEMES.includes(scheme) || tags.some((tag) => NON_PAYMENT_TAGS.includes(tag))) {
    return { type: 'unsupported', reason: 'unsupported_lnurl_action' };
  }
  if (scheme !== 'https' && scheme !== getWebScheme(host)) {
    return { type: 'invalid', reason: 'invalid_lnurl' };
  }
  return { type: 'lnurl', url: `${scheme}://${host}${portAndPath}` };
}

export function parseEncodedLnurl(text: string): LnurlDestination | RejectedDestination {
  try {
    return parseLnurlUrl(utf8.encode(bech32.fromWords(bech32.decode(text, false).words)));
  } catch {
    return { type: 'invalid', reason: 'invalid_lnurl' };
  }
}

export function parseLightningAddress(text: string): LightningAddressDestination | RejectedDestination {
  const [address, name, host] = LIGHTNING_ADDRESS_PATTERN.exec(text.toLowerCase()) ?? [];
  if (!address || !name || !host) {
    return { type: 'invalid', reason: 'invalid_lightning_address' };
  }
  return { type: 'lightningAddress', address, url: `${getWebScheme(host)}://${host}/.well-known/lnurlp/${name}` };
}
