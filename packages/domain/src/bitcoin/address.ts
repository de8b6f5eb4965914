import { sha256 } from '@noble/hashes/sha2.js';
import { bech32, bech32m, createBase58check } from '@scure/base';
import { BITCOIN_NETWORKS, type BitcoinNetwork, NETWORK_PARAMETERS } from './network.ts';

export type AddressType = 'p2pkh' | 'p2sh' | 'p2wpkh' | 'p2wsh' | 'p2tr' | 'unknownWitness';

export interface DecodedAddress {
  /** The canonical form: a SegWit address is in lower case. */
  address: string;
  addressType: AddressType;
  /** The test networks share prefixes, so an address can be valid on several. */
  networks: BitcoinNetwork[];
}

const base58check = createBase58check(sha256);
const BASE58_ADDRESS_PATTERN = /^[1-9A-HJ-NP-Za-km-z]{26,35}$/;
const BASE58_PAYLOAD_LENGTH = 21;
const MAX_WITNESS_VERSION = 16;

/** Returns null for a combination that BIP-141 forbids. */
function getWitnessAddressType(version: number, programLength: number): AddressType | null {
  if (version === 0 && programLength === 20) {
    return 'p2wpkh';
  }
  if (version === 0) {
    return programLength === 32 ? 'p2wsh' : null;
  }
  if (version > MAX_WITNESS_VERSION || programLength < 2 || programLength > 40) {
    return null;
  }
  return version === 1 && programLength === 32 ? 'p2tr' : 'unknownWitness';
}

function decodeSegwitAddress(text: string): DecodedAddress | null {
  // BIP-350: witness version 0, encoded as `q`, has a Bech32 checksum. Later versions have a Bech32m checksum.
  const isVersionZero = text.charAt(text.lastIndexOf('1') + 1).toLowerCase() === 'q';
  const decoded = (isVersionZero ? bech32 : bech32m).decodeUnsafe(text);
  if (!decoded) {
    return null;
  }
  const [version, ...programWords] = decoded.words;
  const program = bech32.fromWordsUnsafe(programWords);
  if (version === undefined || !program) {
    return null;
  }
  const addressType = getWitnessAddressType(version, program.length);
  const networks = BITCOIN_NETWORKS.filter((network) => NETWORK_PARAMETERS[network].addressPrefix === decoded.prefix);
  return addressType && networks.length > 0 ? { address: text.toLowerCase(), addressType, networks } : null;
}

function decodeBase58Version(text: string): number | undefined {
  try {
    const payload = base58check.decode(text);
    return payload.length === BASE58_PAYLOAD_LENGTH ? payload[0] : undefined;
  } catch {
    return undefined;
  }
}

function decodeBase58Address(text: string): DecodedAddress | null {
  const version = decodeBase58Version(text);
  for (const addressType of ['p2pkh', 'p2sh'] as const) {
    const networks = BITCOIN_NETWORKS.filter(
      (network) => NETWORK_PARAMETERS[network].base58Versions[addressType] === version,
    );
    if (networks.length > 0) {
      return { address: text, addressType, networks };
    }
  }
  return null;
}

/** Decodes an on-chain address of any network. Returns null if `text` is not a valid address. */
export function decodeAddress(text: string): DecodedAddress | null {
  return decodeSegwitAddress(text) ?? (BASE58_ADDRESS_PATTERN.test(text) ? decodeBase58Address(text) : null);
}
