export const BITCOIN_NETWORKS = ['mainnet', 'testnet', 'signet', 'regtest'] as const;
export type BitcoinNetwork = (typeof BITCOIN_NETWORKS)[number];

interface NetworkParameters {
  /** The human-readable part of a SegWit address. */
  addressPrefix: string;
  /** What follows `ln` in a BOLT 11 invoice. */
  invoicePrefix: string;
  base58Versions: { p2pkh: number; p2sh: number };
}

const TEST_BASE58_VERSIONS = { p2pkh: 111, p2sh: 196 };

export const NETWORK_PARAMETERS: Record<BitcoinNetwork, NetworkParameters> = {
  mainnet: { addressPrefix: 'bc', invoicePrefix: 'bc', base58Versions: { p2pkh: 0, p2sh: 5 } },
  testnet: { addressPrefix: 'tb', invoicePrefix: 'tb', base58Versions: TEST_BASE58_VERSIONS },
  signet: { addressPrefix: 'tb', invoicePrefix: 'tbs', base58Versions: TEST_BASE58_VERSIONS },
  regtest: { addressPrefix: 'bcrt', invoicePrefix: 'bcrt', base58Versions: TEST_BASE58_VERSIONS },
};
