import type { Comparison, Difference } from '@wallet/api/console';
import type { Context } from '../../context.ts';
import { reconcileInvoices } from '../lightning/index.ts';
import { RESCAN_BLOCK_COUNT, scanChain } from '../onchain/index.ts';
import { describeNodeDifference } from './describe-node-difference.ts';
import { getExpectedRange, type SatsRange } from './expected-node-balance.ts';
import { compactNodeMovements, type NodeLedger, readNodeLedger } from './node-ledger.ts';
import { BALANCE_DIFFERENCE_ID } from './sources.ts';

interface Measurement extends SatsRange {
  assetsSats: number;
  /** Read just after `assetsSats`. */
  ledger: NodeLedger;
}

async function measureNode({ database, gateways: { lnd } }: Context): Promise<Measurement> {
  const { blockHeight } = await lnd.requireSyncedNode();
  const startHeight = Math.max(0, blockHeight - RESCAN_BLOCK_COUNT);
  // The ledger is read closest to the balance, because each payment in between widens the range.
  const before = { chain: await lnd.listChainTransactions(startHeight), ledger: await readNodeLedger(database) };
  const { assetsSats, leasedSats } = await lnd.getAssets();
  const after = { ledger: await readNodeLedger(database), chain: await lnd.listChainTransactions(startHeight) };
  return { assetsSats, ledger: after.ledger, ...getExpectedRange(before, after, leasedSats) };
}

/** Books what the node knows and the worker has yet to learn. */
async function synchronizeLedger(context: Context): Promise<void> {
  await reconcileInvoices(context);
  await scanChain(context);
}

/** Unlike `measureNode`, this allows for sats that had arrived but were not yet credited. It costs an RPC per open invoice. */
async function measureSynchronizedNode(context: Context): Promise<Measurement> {
  await synchronizeLedger(context);
  const measurement = await measureNode(context);
  await synchronizeLedger(context);
  const creditedSats = (await readNodeLedger(context.database)).receivedSats - measurement.ledger.receivedSats;
  return { ...measurement, maxSats: measurement.maxSats + creditedSats };
}

/** Returns how far the node's balance is above the expected range, or below it if negative. */
function getDifferenceSats({ assetsSats, minSats, maxSats }: Measurement): number {
  return assetsSats - Math.min(Math.max(assetsSats, minSats), maxSats);
}

async function buildDifference(context: Context, assetsSats: number, differenceSats: number): Promise<Difference> {
  return {
    id: BALANCE_DIFFERENCE_ID,
    kind: 'balance',
    ledgerAmount: assetsSats - differenceSats,
    sourceAmount: assetsSats,
    amount: differenceSats,
    description: await describeNodeDifference(context),
    transactionId: null,
    atmId: null,
    atmName: null,
    occurredAt: null,
  };
}

/** Compares `node:BTC` with the sats that the node holds on-chain and in channels. */
export async function compareNode(context: Context): Promise<Comparison> {
  await compactNodeMovements(context.database);
  let measurement = await measureNode(context);
  if (getDifferenceSats(measurement) !== 0) {
    measurement = await measureSynchronizedNode(context);
  }

  const { assetsSats, ledger } = measurement;
  const ledgerBalance = ledger.receivedSats - ledger.sentSats;
  const differenceAmount = getDifferenceSats(measurement);
  const differences = differenceAmount === 0 ? [] : [await buildDifference(context, assetsSats, differenceAmount)];
  return {
    ledgerBalance,
    sourceBalance: assetsSats,
    inFlightAmount: assetsSats - ledgerBalance - differenceAmount,
    differenceAmount,
    differenceCount: differences.length,
    differences,
  };
}
