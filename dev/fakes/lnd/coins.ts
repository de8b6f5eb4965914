import { decodeAddress, getDustLimitSats, SATS_PER_BTC } from '@wallet/domain';
import { broadcastTransaction, type ChainControls, getConfirmationCount } from './chain.ts';
import { RejectionError } from './grpc-server.ts';
import type { NodeState, Output } from './node-state.ts';
import { generateAddress, generateHash, parseOutpoint } from './raw-transactions.ts';

const INITIAL_COIN_COUNT = 100;
const INITIAL_COIN_SATS = 10 * SATS_PER_BTC;
const INITIAL_BLOCK_COUNT = 200;
/** The weight of a transaction with two P2WPKH outputs, and of each of its inputs. */
const BASE_WEIGHT = 292;
const INPUT_WEIGHT = 272;

export interface Coin {
  outpoint: string;
  amountSats: number;
  confirmationCount: number;
  isLeased: boolean;
}

export function sumAmounts(items: { amountSats: number }[]): number {
  return items.reduce((sum, item) => sum + item.amountSats, 0);
}

export async function createOwnAddress(state: NodeState): Promise<string> {
  const address = generateAddress();
  await state.ownAddresses.set(address, true);
  return address;
}

/** Gives a new node many confirmed coins, so that withdrawals do not wait for each other's change. */
export async function fundNode(state: NodeState, chain: ChainControls): Promise<void> {
  const output = { address: await createOwnAddress(state), amountSats: INITIAL_COIN_SATS };
  const outputs = Array.from({ length: INITIAL_COIN_COUNT }, () => output);
  // Serializing this many outputs for a true txid would slow down the start of every test file.
  await broadcastTransaction(state, { txid: generateHash(), inputs: [`${generateHash()}:0`], outputs });
  await chain.mineBlocks(INITIAL_BLOCK_COUNT);
}

export function findOwnOutput(state: NodeState, outpoint: string): Output | undefined {
  const { txidStr, outputIndex } = parseOutpoint(outpoint);
  const output = state.transactions.get(txidStr)?.outputs[outputIndex];
  return output && state.ownAddresses.get(output.address) && output;
}

/** Lists the node's unspent outputs, largest first. */
export function listCoins(state: NodeState): Coin[] {
  const transactions = state.transactions.listValues();
  const spentOutpoints = new Set(transactions.flatMap((transaction) => transaction.inputs));
  return transactions
    .flatMap((transaction) =>
      transaction.outputs.map(({ amountSats }, index) => {
        const outpoint = `${transaction.txid}:${index}`;
        const isLeased = state.leases.get(outpoint) !== undefined;
        return { outpoint, amountSats, isLeased, confirmationCount: getConfirmationCount(state, transaction) };
      }),
    )
    .filter(({ outpoint }) => findOwnOutput(state, outpoint) && !spentOutpoints.has(outpoint))
    .sort((first, second) => second.amountSats - first.amountSats);
}

export function parseOutputs(amountsByAddress: Record<string, string>): Output[] {
  return Object.entries(amountsByAddress).map(([address, amount]) => {
    const decoded = decodeAddress(address);
    if (!decoded?.networks.includes('regtest')) {
      throw new RejectionError(`address=${address} is not valid for regtest`);
    }
    if (Number(amount) < getDustLimitSats(decoded.addressType)) {
      throw new RejectionError('transaction output is dust');
    }
    return { address, amountSats: Number(amount) };
  });
}

export function selectCoins(
  state: NodeState,
  { outputs, satsPerKw, minConfs }: { outputs: Output[]; satsPerKw: number; minConfs: number },
): { coins: Coin[]; feeSats: number; changeSats: number } {
  const coins: Coin[] = [];
  for (const coin of listCoins(state).filter(
    ({ isLeased, confirmationCount }) => !isLeased && confirmationCount >= minConfs,
  )) {
    coins.push(coin);
    const feeSats = Math.floor(((BASE_WEIGHT + INPUT_WEIGHT * coins.length) * satsPerKw) / 1000);
    const changeSats = sumAmounts(coins) - sumAmounts(outputs) - feeSats;
    if (changeSats >= getDustLimitSats('p2wpkh')) {
      return { coins, feeSats, changeSats };
    }
  }
  throw new RejectionError('insufficient funds available to construct transaction');
}
