import { secp256k1 } from '@noble/curves/secp256k1.js';
import { bech32, hex, utf8 } from '@scure/base';
import { BITCOIN_NETWORKS, type BitcoinNetwork, NETWORK_PARAMETERS } from './network.ts';

export interface DecodedInvoice {
  network: BitcoinNetwork;
  /** Null if the payer chooses the amount. */
  amountMsat: bigint | null;
  paymentHash: string;
  payeePublicKey: string;
  /** An invoice has either `description` or `descriptionHash`. */
  description: string | null;
  descriptionHash: string | null;
  expiresAt: Date;
  featureBits: number[];
}

/** Bech32 data: integers of 5 bits each. */
type Words = number[];

interface TaggedField {
  tag: number;
  words: Words;
}

const TAGS = {
  paymentHash: 1,
  features: 5,
  expiry: 6,
  description: 13,
  paymentSecret: 16,
  payee: 19,
  blindedPath: 20,
  descriptionHash: 23,
};
type FieldName = keyof typeof TAGS;

const BITS_PER_WORD = 5;
const TIMESTAMP_WORD_COUNT = 7;
const FIELD_HEADER_WORD_COUNT = 3;
const SIGNATURE_WORD_COUNT = 104;
const DEFAULT_EXPIRY_SECONDS = 3600;
/** The last second of the year 9999. A later time has no four-digit ISO 8601 form. */
const MAX_TIMESTAMP_SECONDS = 253_402_300_799;
const PREFIX_PATTERN = /^ln([a-z]+)(?:([1-9]\d*)([munp]?))?$/;
const PICO_BTC_PER_MSAT = 10n;
const PICO_BTC_BY_MULTIPLIER = { '': 1_000_000_000_000n, m: 1_000_000_000n, u: 1_000_000n, n: 1000n, p: 1n };
type Multiplier = keyof typeof PICO_BTC_BY_MULTIPLIER;

function readInteger(words: Words): number {
  return words.reduce((value, word) => value * 32 + word, 0);
}

function formatBits(words: Words): string {
  return words.map((word) => word.toString(2).padStart(BITS_PER_WORD, '0')).join('');
}

function readFeatureBits(words: Words): number[] {
  return Array.from(formatBits(words))
    .reverse()
    .flatMap((bit, index) => (bit === '1' ? [index] : []));
}

/** Unlike `bech32.fromWords`, fills an incomplete last byte with zero bits, as the signed message requires. */
function convertToPaddedBytes(words: Words): number[] {
  return (formatBits(words).match(/.{1,8}/g) ?? []).map((bits) => parseInt(bits.padEnd(8, '0'), 2));
}

function parsePrefix(prefix: string): Pick<DecodedInvoice, 'network' | 'amountMsat'> {
  const [, invoicePrefix, digits, multiplier] = PREFIX_PATTERN.exec(prefix) ?? [];
  const network = BITCOIN_NETWORKS.find((name) => NETWORK_PARAMETERS[name].invoicePrefix === invoicePrefix);
  if (!network) {
    throw new Error(`prefix=${prefix} is not a BOLT 11 prefix`);
  }
  if (!digits) {
    return { network, amountMsat: null };
  }
  const amountPicoBtc = BigInt(digits) * PICO_BTC_BY_MULTIPLIER[multiplier as Multiplier];
  if (amountPicoBtc % PICO_BTC_PER_MSAT !== 0n) {
    throw new Error(`prefix=${prefix} has a fraction of a millisatoshi`);
  }
  return { network, amountMsat: amountPicoBtc / PICO_BTC_PER_MSAT };
}

function splitFields(words: Words): TaggedField[] {
  const fields: TaggedField[] = [];
  let index = 0;
  while (index < words.length) {
    const startIndex = index + FIELD_HEADER_WORD_COUNT;
    const [tag = 0, ...lengthWords] = words.slice(index, startIndex);
    index = startIndex + readInteger(lengthWords);
    if (index > words.length) {
      throw new Error(`the field with tag=${tag} is truncated`);
    }
    fields.push({ tag, words: words.slice(startIndex, index) });
  }
  return fields;
}

/** A repeated field is an error, because another decoder could select the other value. */
function findField(fields: TaggedField[], name: FieldName): Words | null {
  const matches = fields.filter(({ tag }) => tag === TAGS[name]);
  if (matches.length > 1) {
    throw new Error(`field=${name} occurs ${matches.length} times`);
  }
  return matches[0]?.words ?? null;
}

function findHexField(fields: TaggedField[], name: FieldName, byteLength: number): string | null {
  const words = findField(fields, name);
  if (!words) {
    return null;
  }
  const bytes = bech32.fromWords(words);
  if (bytes.length !== byteLength) {
    throw new Error(`field=${name} has ${bytes.length} bytes, expected ${byteLength}`);
  }
  return hex.encode(bytes);
}

/** Returns the signer's public key: `declaredPublicKey` after verification, or else the key recovered from the signature. */
function getSignerPublicKey(prefix: string, words: Words, declaredPublicKey: string | null): string {
  const signedBytes = convertToPaddedBytes(words.slice(0, -SIGNATURE_WORD_COUNT));
  const message = Uint8Array.from([...utf8.decode(prefix), ...signedBytes]);
  const signatureBytes = bech32.fromWords(words.slice(-SIGNATURE_WORD_COUNT));
  const signature = signatureBytes.slice(0, -1);
  if (!declaredPublicKey) {
    // BOLT 11 puts the recovery ID last. The library expects it first.
    const recoverableSignature = Uint8Array.from([...signatureBytes.slice(-1), ...signature]);
    return hex.encode(secp256k1.recoverPublicKey(recoverableSignature, message));
  }
  if (!secp256k1.verify(signature, message, hex.decode(declaredPublicKey))) {
    throw new Error(`the signature does not match payee=${declaredPublicKey}`);
  }
  return declaredPublicKey;
}

/** Decodes a BOLT 11 invoice of any network and checks its signature. Throws if `paymentRequest` is malformed. */
export function decodeInvoice(paymentRequest: string): DecodedInvoice {
  const { prefix, words } = bech32.decode(paymentRequest, false);
  const fields = splitFields(words.slice(TIMESTAMP_WORD_COUNT, -SIGNATURE_WORD_COUNT));

  const paymentHash = findHexField(fields, 'paymentHash', 32);
  if (!paymentHash) {
    throw new Error('field=paymentHash is missing');
  }
  if (!findHexField(fields, 'paymentSecret', 32) && !fields.some(({ tag }) => tag === TAGS.blindedPath)) {
    throw new Error('expected field=paymentSecret or field=blindedPath');
  }
  const descriptionWords = findField(fields, 'description');
  const descriptionHash = findHexField(fields, 'descriptionHash', 32);
  if ((descriptionWords === null) === (descriptionHash === null)) {
    throw new Error('expected exactly one of field=description and field=descriptionHash');
  }

  const expiryWords = findField(fields, 'expiry');
  const expirySeconds = expiryWords ? readInteger(expiryWords) : DEFAULT_EXPIRY_SECONDS;
  const createdAtSeconds = readInteger(words.slice(0, TIMESTAMP_WORD_COUNT));
  return {
    ...parsePrefix(prefix),
    paymentHash,
    payeePublicKey: getSignerPublicKey(prefix, words, findHexField(fields, 'payee', 33)),
    description: descriptionWords && utf8.encode(bech32.fromWords(descriptionWords)),
    descriptionHash,
    expiresAt: new Date(Math.min(createdAtSeconds + expirySeconds, MAX_TIMESTAMP_SECONDS) * 1000),
    featureBits: readFeatureBits(findField(fields, 'features') ?? []),
  };
}
