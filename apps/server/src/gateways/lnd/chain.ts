import type { LndConnection } from './connection.ts';
import { type BlockRecord, createBlockVerifier, type VerifyBlocks } from './main-chain.ts';
import { LIGHTNING, type TransactionMessage } from './protos.ts';

export interface ChainOutput {
  index: number;
  address: string;
  amountSats: number;
  isOwnAddress: boolean;
}

export interface ChainTransaction extends BlockRecord {
  confirmationCount: number;
  /** The time of its block, or else when the node first saw it. */
  seenAt: Date;
  isCoinbase: boolean;
  /** 0 unless every input belongs to the node. */
  feeSats: number;
  /** Outpoints, as `txid:index`. */
  inputs: string[];
  outputs: ChainOutput[];
}

/** The node's view of the chain. */
export interface ChainOperations {
  /** Returns an address that the node has never returned before. */
  createAddress: () => Promise<string>;
  /** Lists the wallet's unconfirmed transactions and those confirmed at or above `startHeight`. */
  listChainTransactions: (startHeight: number) => Promise<ChainTransaction[]>;
  verifyBlocks: VerifyBlocks;
}

const NULL_OUTPOINT = `${'0'.repeat(64)}:4294967295`;
const INCLUDE_UNCONFIRMED = -1;
const LIST_TIMEOUT_MS = 60_000;

function toChainTransaction(message: TransactionMessage): ChainTransaction {
  const isConfirmed = message.numConfirmations > 0;
  const inputs = message.previousOutpoints.map(({ outpoint }) => outpoint);
  return {
    txid: message.txHash,
    confirmationCount: isConfirmed ? message.numConfirmations : 0,
    blockHash: isConfirmed ? message.blockHash : null,
    blockHeight: isConfirmed ? message.blockHeight : null,
    seenAt: new Date(Number(message.timeStamp) * 1000),
    isCoinbase: inputs.includes(NULL_OUTPOINT),
    feeSats: Number(message.totalFees),
    inputs,
    outputs: message.outputDetails.map((output) => ({
      index: Number(output.outputIndex),
      address: output.address,
      amountSats: Number(output.amount),
      isOwnAddress: output.isOurAddress,
    })),
  };
}

/** Makes the transactions of orphaned blocks unconfirmed. One that is listed again in the main chain is returned once. */
async function applyMainChain(
  transactions: ChainTransaction[],
  verifyBlocks: VerifyBlocks,
): Promise<ChainTransaction[]> {
  const blockHashes = await verifyBlocks(transactions);
  const transactionsByTxid = new Map<string, ChainTransaction>();
  for (const [index, transaction] of transactions.entries()) {
    const blockHash = blockHashes[index];
    if (blockHash) {
      transactionsByTxid.set(transaction.txid, { ...transaction, blockHash });
    } else if (!transactionsByTxid.has(transaction.txid)) {
      transactionsByTxid.set(transaction.txid, {
        ...transaction,
        confirmationCount: 0,
        blockHash: null,
        blockHeight: null,
      });
    }
  }
  return [...transactionsByTxid.values()];
}

export function createChainOperations(connection: LndConnection): ChainOperations {
  const { callUnary } = connection;
  const verifyBlocks = createBlockVerifier(connection);
  return {
    verifyBlocks,

    async createAddress() {
      const { address } = await callUnary(LIGHTNING.NewAddress, { type: 'WITNESS_PUBKEY_HASH' });
      return address;
    },

    async listChainTransactions(startHeight) {
      // One response, because LND's pages are positional and can skip a transaction when the list changes.
      const request = { startHeight, endHeight: INCLUDE_UNCONFIRMED };
      const { transactions } = await callUnary(LIGHTNING.GetTransactions, request, LIST_TIMEOUT_MS);
      return applyMainChain(transactions.map(toChainTransaction), verifyBlocks);
    },
  };
}
