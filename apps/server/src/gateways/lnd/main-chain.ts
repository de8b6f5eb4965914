import { hash } from 'node:crypto';
import { CompactSize, RawTx } from '@scure/btc-signer';
import type { LndConnection } from './connection.ts';
import { CHAIN_KIT } from './protos.ts';

/** The block in which a transaction was recorded. Hash and height are null for an unconfirmed one. */
export interface BlockRecord {
  txid: string;
  blockHash: string | null;
  blockHeight: number | null;
}

/** For each record, returns the hash of the main chain's block at its height, or null if that block lacks its txid. */
export type VerifyBlocks = (records: BlockRecord[]) => Promise<(string | null)[]>;

const BLOCK_HEADER_BYTES = 80;

/** Bitcoin displays a hash in reverse byte order. */
function formatHash(bytes: Buffer): string {
  return Buffer.from(bytes).reverse().toString('hex');
}

function parseTxids(rawBlock: Buffer): Set<string> {
  const transactionCount = CompactSize.decode(rawBlock.subarray(BLOCK_HEADER_BYTES), { allowUnreadBytes: true });
  const txids = new Set<string>();
  let offset = BLOCK_HEADER_BYTES + CompactSize.encode(transactionCount).length;
  while (offset < rawBlock.length) {
    const transaction = RawTx.decode(rawBlock.subarray(offset), { allowUnreadBytes: true });
    const bytesWithoutWitnesses = RawTx.encode({ ...transaction, segwitFlag: false, witnesses: undefined });
    txids.add(formatHash(hash('sha256', hash('sha256', bytesWithoutWitnesses, 'buffer'), 'buffer')));
    offset += RawTx.encode(transaction).length;
  }
  return txids;
}

/**
 * In a reorganization, the wallet of LND 0.21 rolls back only the newest block. It keeps counting confirmations for
 * the transactions of the other orphaned blocks, even double-spent ones. So only the chain itself is trusted.
 */
export function createBlockVerifier({ callUnary }: LndConnection): VerifyBlocks {
  // Holds only blocks that replaced an orphaned one.
  const txidsByBlockHash = new Map<string, Set<string>>();

  async function getTxids(blockHash: Buffer): Promise<Set<string>> {
    const key = formatHash(blockHash);
    const txids =
      txidsByBlockHash.get(key) ?? parseTxids((await callUnary(CHAIN_KIT.GetBlock, { blockHash })).rawBlock);
    txidsByBlockHash.set(key, txids);
    return txids;
  }

  return async (records) => {
    const hashesByHeight = new Map<number | null, Buffer>();
    for (const blockHeight of new Set(records.flatMap((record) => record.blockHeight ?? []))) {
      hashesByHeight.set(blockHeight, (await callUnary(CHAIN_KIT.GetBlockHash, { blockHeight })).blockHash);
    }
    const results: (string | null)[] = [];
    for (const { txid, blockHash, blockHeight } of records) {
      const mainHash = hashesByHeight.get(blockHeight);
      const isInMainChain = mainHash && (formatHash(mainHash) === blockHash || (await getTxids(mainHash)).has(txid));
      results.push(isInMainChain ? formatHash(mainHash) : null);
    }
    return results;
  };
}
