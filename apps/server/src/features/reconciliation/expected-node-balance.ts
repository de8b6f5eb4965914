import type { ChainTransaction } from '../../gateways/lnd/chain.ts';
import { hasRequiredConfirmations } from '../onchain/index.ts';
import type { NodeLedger, OpenPayment } from './node-ledger.ts';

// The ledger and the node cannot be read at one instant, so the node's balance is read between two readings of everything
// else. A payment with the same known effect in both readings shifts the expected range. Any other widens it.

export interface Reading {
  ledger: NodeLedger;
  chain: ChainTransaction[];
}

export interface SatsRange {
  minSats: number;
  maxSats: number;
}

function sumSats(items: { amountSats: number }[]): number {
  return items.reduce((sum, { amountSats }) => sum + amountSats, 0);
}

/** Returns the payments of both lists once, in their later state. */
function mergePayments(before: OpenPayment[], after: OpenPayment[]): OpenPayment[] {
  return [...new Map([...before, ...after].map((payment) => [payment.id, payment])).values()];
}

/** Returns the txids that the node's balance certainly included. It omits a coinbase output until that matures. */
function getCountedTxids(before: Reading, after: Reading): Set<string | null> {
  const laterTxids = new Set(after.chain.map(({ txid }) => txid));
  return new Set(
    before.chain.filter(({ txid, isCoinbase }) => laterTxids.has(txid) && !isCoinbase).map(({ txid }) => txid),
  );
}

function getPostedRange({ ledger: before }: Reading, { ledger: after }: Reading): SatsRange {
  return { minSats: before.receivedSats - after.sentSats, maxSats: after.receivedSats - before.sentSats };
}

/** A payment in flight has left the channels, and returns to them if it fails. */
function getLightningRange(before: Reading, after: Reading): SatsRange {
  return {
    minSats: -sumSats(mergePayments(before.ledger.lightningPayments, after.ledger.lightningPayments)),
    maxSats: 0,
  };
}

function getDepositRange({ ledger: { deposits } }: Reading, countedTxids: Set<string | null>): SatsRange {
  return { minSats: sumSats(deposits.filter(({ txid }) => countedTxids.has(txid))), maxSats: sumSats(deposits) };
}

/** Until a withdrawal is broadcast, the balance lacks the whole value of its leased inputs. */
function getWithdrawalRange(
  before: Reading,
  after: Reading,
  countedTxids: Set<string | null>,
  leasedSats: number,
): SatsRange {
  const withdrawals = mergePayments(before.ledger.withdrawals, after.ledger.withdrawals);
  const areAllBroadcast = withdrawals.every(({ txid }) => countedTxids.has(txid));
  return {
    minSats: -sumSats(withdrawals) - (areAllBroadcast ? 0 : leasedSats),
    maxSats: -sumSats(before.ledger.withdrawals.filter(({ txid }) => countedTxids.has(txid))),
  };
}

/** Covers the other transactions that are not final: new or replaced deposits, and the children of fee bumps. */
function getUnrecordedRange(before: Reading, after: Reading): SatsRange {
  const recordedTxids = new Set([...before.ledger.deposits, ...before.ledger.withdrawals].map(({ txid }) => txid));
  const entries = [...before.chain, ...after.chain]
    .filter((transaction) => !hasRequiredConfirmations(transaction) && !recordedTxids.has(transaction.txid))
    .map((transaction) => [transaction.txid, transaction] as const);
  const transactions = [...new Map(entries).values()];
  return {
    minSats: -transactions.reduce((sum, { feeSats }) => sum + feeSats, 0),
    maxSats: sumSats(transactions.flatMap(({ outputs }) => outputs).filter(({ isOwnAddress }) => isOwnAddress)),
  };
}

/** Returns the balances that a node which agrees with the ledger can have reported between `before` and `after`. */
export function getExpectedRange(before: Reading, after: Reading, leasedSats: number): SatsRange {
  const countedTxids = getCountedTxids(before, after);
  return [
    getPostedRange(before, after),
    getLightningRange(before, after),
    getDepositRange(before, countedTxids),
    getWithdrawalRange(before, after, countedTxids, leasedSats),
    getUnrecordedRange(before, after),
  ].reduce((sum, range) => ({ minSats: sum.minSats + range.minSats, maxSats: sum.maxSats + range.maxSats }));
}
