import { hash } from 'node:crypto';
import { parseDestination } from '@wallet/domain';
import { getUnixTime } from 'date-fns/getUnixTime';
import { RejectionError } from './grpc-server.ts';
import type { Block, FakeTransaction, NodeState, Output } from './node-state.ts';
import {
  buildRawTransaction,
  generateAddress,
  generateHash,
  parseRawTransaction,
  type TransactionContent,
} from './raw-transactions.ts';

const COINBASE_INPUT = `${'0'.repeat(64)}:4294967295`;
const OUTSIDE_CHANGE_SATS = 100_000;

export interface ChainControls {
  getBlockHeight: () => number;
  listUnconfirmedTransactions: () => FakeTransaction[];
  /** Returns an address of the outside wallet. */
  createAddress: () => string;
  /** Returns the sum of all outputs to `address`, confirmed or not. */
  getReceivedSats: (address: string) => number;
  /** Broadcasts one transaction from the outside wallet, and returns its txid. */
  payAddresses: (outputs: Output[], options?: { isCoinbase?: boolean }) => Promise<string>;
  /** Spends the inputs of an unconfirmed transaction again, to `outputs`. Both stay listed until the next block. */
  replaceTransaction: (txid: string, outputs: Output[]) => Promise<string>;
  /** With `isEmpty`, unconfirmed transactions stay unconfirmed. */
  mineBlocks: (blockCount: number, options?: { isEmpty?: boolean }) => Promise<void>;
  /** Replaces the last `blockCount` blocks with a longer chain, of empty blocks unless `keepsTransactions`. */
  reorganizeBlocks: (blockCount: number, options?: { keepsTransactions?: boolean }) => Promise<void>;
}

export function getBlockHeight(state: NodeState): number {
  return state.counters.get('blockHeight') ?? 0;
}

/** Returns the main chain's block at `height`. Its hash changes with each reorganization that replaces it. */
export function getBlock(state: NodeState, height: number): Block {
  return { height, hash: hash('sha256', `${height}:${state.counters.get(`reorganizedAt:${height}`)}`) };
}

export function getConfirmationCount(state: NodeState, { block }: FakeTransaction): number {
  return block ? getBlockHeight(state) - block.height + 1 : 0;
}

export function listConflicts(state: NodeState, { txid, inputs }: TransactionContent): FakeTransaction[] {
  return state.transactions
    .listValues()
    .filter(
      (other) =>
        other.txid !== txid && other.inputs.some((input) => input !== COINBASE_INPUT && inputs.includes(input)),
    );
}

/** Adds an unconfirmed transaction, with a later timestamp than those that it replaces. */
export async function broadcastTransaction(state: NodeState, content: TransactionContent): Promise<string> {
  const minTimestamps = listConflicts(state, content).map((conflict) => conflict.seenAtSeconds + 1);
  const seenAtSeconds = Math.max(getUnixTime(state.clock.getNow()), ...minTimestamps);
  await state.transactions.set(content.txid, { ...content, seenAtSeconds, block: null });
  return content.txid;
}

function buildOutsideTransaction(inputs: string[], outputs: Output[]): TransactionContent {
  const payments = outputs.map(({ address, amountSats }) => {
    const destination = parseDestination(address, { network: 'regtest' });
    if (destination.type !== 'onchain') {
      throw new RejectionError(`address=${address} is not a regtest address`);
    }
    return { address: destination.address, amountSats };
  });
  const change = { address: generateAddress(), amountSats: OUTSIDE_CHANGE_SATS };
  return parseRawTransaction(buildRawTransaction(inputs, [...payments, change]));
}

async function reorganizeBlocks(state: NodeState, blockCount: number, keepsTransactions = false): Promise<void> {
  const tipHeight = getBlockHeight(state);
  const writes = Array.from({ length: blockCount }, (_, depth) =>
    state.counters.set(`reorganizedAt:${tipHeight - depth}`, tipHeight),
  );
  for (const transaction of state.transactions.listValues()) {
    const { txid, block } = transaction;
    if (block && block.height > tipHeight - blockCount) {
      const orphanedBlock = block.height < tipHeight ? block : null;
      const newBlock = keepsTransactions ? getBlock(state, block.height) : null;
      writes.push(state.transactions.set(txid, { ...transaction, orphanedBlock, block: newBlock }));
    }
  }
  await Promise.all([...writes, state.counters.set('blockHeight', tipHeight + 1)]);
}

export function createChainControls(state: NodeState): ChainControls {
  const { transactions, counters } = state;

  function listUnconfirmedTransactions(): FakeTransaction[] {
    return transactions.listValues().filter((transaction) => !transaction.block);
  }

  return {
    getBlockHeight: () => getBlockHeight(state),
    listUnconfirmedTransactions,
    createAddress: generateAddress,

    getReceivedSats(address) {
      const outputs = transactions.listValues().flatMap((transaction) => transaction.outputs);
      return outputs.filter((output) => output.address === address).reduce((sum, output) => sum + output.amountSats, 0);
    },

    payAddresses: (outputs, { isCoinbase } = {}) =>
      broadcastTransaction(
        state,
        buildOutsideTransaction([isCoinbase ? COINBASE_INPUT : `${generateHash()}:0`], outputs),
      ),

    replaceTransaction(txid, outputs) {
      const original = transactions.get(txid);
      if (!original || original.block) {
        throw new RejectionError(`txid=${txid} is not an unconfirmed transaction`);
      }
      return broadcastTransaction(state, buildOutsideTransaction(original.inputs, outputs));
    },

    async mineBlocks(blockCount, { isEmpty } = {}) {
      const block = getBlock(state, getBlockHeight(state) + 1);
      const writes = (isEmpty ? [] : listUnconfirmedTransactions()).map((transaction) => {
        const isReplaced = listConflicts(state, transaction).some(
          (other) => other.seenAtSeconds > transaction.seenAtSeconds,
        );
        return isReplaced
          ? transactions.delete(transaction.txid)
          : transactions.set(transaction.txid, { ...transaction, block });
      });
      await Promise.all([...writes, counters.set('blockHeight', getBlockHeight(state) + blockCount)]);
    },

    reorganizeBlocks: (blockCount, options) => reorganizeBlocks(state, blockCount, options?.keepsTransactions),
  };
}
