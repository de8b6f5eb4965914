import { bech32, utf8 } from '@scure/base';
import type {
  DestinationOptions,
  InternalDestination,
  LightningAddressDestination,
  LnurlDestination,
  RejectedDestination,
} from './destination.ts';
import { LIGHTNING_ADDRESS_PATH, parseAddressName } from './lightning-address.ts';
import { getQueryValues, parseQuery } from './parse-query.ts';

const URL_PATTERN = /^([a-z]+):\/\/([a-z\d.-]+(?::\d+)?)((?:[/?#]\S*)?)$/i;
const LIGHTNING_ADDRESS_PATTERN = /^([a-z\d_+-][a-z\d._+-]*)@(.+)$/;
const DOMAIN_PATTERN = /^(?:[a-z\d-]+\.)+[a-z][a-z\d-]+$/;
const HOST_WITH_PORT_PATTERN = /^[a-z\d.-]+:\d{1,5}$/i;
const NON_PAYMENT_SCHEMES = ['lnurlc', 'keyauth'];
const NON_PAYMENT_TAGS = ['login', 'channelRequest'];
const INVALID_LNURL: RejectedDestination = { type: 'invalid', reason: 'invalid_lnurl' };
const INVALID_ADDRESS: RejectedDestination = { type: 'invalid', reason: 'invalid_lightning_address' };

type ParsedLnurl = LnurlDestination | InternalDestination | RejectedDestination;

function isRegtestHost(host: string, { network }: DestinationOptions): boolean {
  return network === 'regtest' && HOST_WITH_PORT_PATTERN.test(host);
}

/** LUD-01 requires HTTPS, except for an onion service. */
function getWebScheme(host: string, options: DestinationOptions): string {
  return /\.onion(?::\d+)?$/i.test(host) || isRegtestHost(host, options) ? 'http' : 'https';
}

function parseOwnAddress(name: string): InternalDestination | RejectedDestination {
  const username = parseAddressName(name);
  return username ? { type: 'username', username } : INVALID_ADDRESS;
}

/** Parses the URL inside an LNURL, a URL with a LUD-17 scheme such as `lnurlp`, or a service's callback URL. */
export function parseLnurlUrl(url: string, options: DestinationOptions): ParsedLnurl {
  const [, originalScheme = '', host = '', path = ''] = URL_PATTERN.exec(url) ?? [];
  const scheme = originalScheme.toLowerCase().replace(/^lnurl[pw]$/, getWebScheme(host, options));
  const tags = getQueryValues(parseQuery(url), 'tag');
  if (NON_PAYMENT_SCHEMES.includes(scheme) || tags.some((tag) => NON_PAYMENT_TAGS.includes(tag))) {
    return { type: 'unsupported', reason: 'unsupported_lnurl_action' };
  }
  const allowedSchemes = ['https', options.network === 'regtest' ? 'http' : getWebScheme(host, options)];
  if (!allowedSchemes.includes(scheme)) {
    return INVALID_LNURL;
  }
  if (host.toLowerCase() === options.ownDomain && path.startsWith(LIGHTNING_ADDRESS_PATH)) {
    return parseOwnAddress(path.slice(LIGHTNING_ADDRESS_PATH.length));
  }
  return { type: 'lnurl', url: `${scheme}://${host}${path}` };
}

export function parseEncodedLnurl(text: string, options: DestinationOptions): ParsedLnurl {
  try {
    return parseLnurlUrl(utf8.encode(bech32.fromWords(bech32.decode(text, false).words)), options);
  } catch {
    return INVALID_LNURL;
  }
}

export function parseLightningAddress(
  text: string,
  options: DestinationOptions,
): LightningAddressDestination | InternalDestination | RejectedDestination {
  const [address, name, host] = LIGHTNING_ADDRESS_PATTERN.exec(text.toLowerCase()) ?? [];
  if (!address || !name || !host || !(DOMAIN_PATTERN.test(host) || isRegtestHost(host, options))) {
    return INVALID_ADDRESS;
  }
  if (host === options.ownDomain) {
    return parseOwnAddress(name);
  }
  const url = `${getWebScheme(host, options)}://${host}${LIGHTNING_ADDRESS_PATH}${name}`;
  return { type: 'lightningAddress', address, url };
}
