import { type DecodedInvoice, decodeInvoice } from '../bitcoin/bolt11.ts';
import type {
  Destination,
  DestinationOptions,
  LightningInvoiceDestination,
  RejectedDestination,
} from './destination.ts';
import { parseEncodedLnurl, parseLightningAddress, parseLnurlUrl } from './parse-lnurl.ts';

/** LND identifies an AMP payment by a random ID instead of the invoice's hash, so the ledger could not track it. */
const AMP_FEATURE_BITS = [30, 31];

/** TLV onion, payment secret, multi-part payments, route blinding, payment metadata and blinded paths. */
const SUPPORTED_REQUIRED_FEATURE_BITS = [8, 14, 16, 24, 48, 262];

function isSupportedFeatureBit(bit: number): boolean {
  const isOptional = bit % 2 === 1;
  return isOptional || SUPPORTED_REQUIRED_FEATURE_BITS.includes(bit);
}

function parseInvoice(text: string, options: DestinationOptions): LightningInvoiceDestination | RejectedDestination {
  let decoded: DecodedInvoice;
  try {
    decoded = decodeInvoice(text);
  } catch {
    return { type: 'invalid', reason: 'invalid_invoice' };
  }
  const { network, featureBits, ...invoice } = decoded;
  if (network !== options.network) {
    return { type: 'invalid', reason: 'wrong_network' };
  }
  if (featureBits.some((bit) => AMP_FEATURE_BITS.includes(bit))) {
    return { type: 'unsupported', reason: 'unsupported_amp_invoice' };
  }
  if (!featureBits.every(isSupportedFeatureBit)) {
    return { type: 'invalid', reason: 'invalid_invoice' };
  }
  const paymentRequest = text.toLowerCase();
  return { type: 'lightningInvoice', ...invoice, paymentRequest, address: null, onchainAlternative: null };
}

/** Parses any Lightning format, given without a `lightning:` scheme. Returns null if `text` resembles none. */
export function parseLightning(text: string, options: DestinationOptions): Destination | null {
  if (/^(?:lnurl[pwc]|keyauth):/i.test(text)) {
    return parseLnurlUrl(text, options);
  }
  if (/^₿.+@/.test(text)) {
    return { type: 'unsupported', reason: 'unsupported_payment_name' };
  }
  if (/^[^@:/]+@/.test(text)) {
    return parseLightningAddress(text, options);
  }
  // Mail and chat apps break long codes into lines.
  const code = text.replaceAll(' ', '');
  if (/^lnurl/i.test(code)) {
    return parseEncodedLnurl(code, options);
  }
  if (/^lno1/i.test(code)) {
    return { type: 'unsupported', reason: 'unsupported_offer' };
  }
  return /^ln(?:bc|tb)/i.test(code) ? parseInvoice(code, options) : null;
}
