import { sql } from 'kysely';
import type { Database } from '../../database/create-database.ts';
import { RAIL_AMOUNT_COLUMNS } from '../../ledger/escrow.ts';
import { lockSource } from './sources.ts';

export interface OpenPayment {
  id: string;
  txid: string | null;
  /** For a send, this includes the miner fee or, until that is known, the fee limit. It is 0 until the send starts. */
  amountSats: number;
}

/** What the ledger knows about the node at one instant. */
export interface NodeLedger {
  /** Lifetime totals, which never decrease. Their difference is the balance. */
  receivedSats: number;
  sentSats: number;
  deposits: OpenPayment[];
  lightningPayments: OpenPayment[];
  /** Includes, with an amount of 0, the failed withdrawals whose inputs are still leased. */
  withdrawals: OpenPayment[];
}

/** Replaces the node's movements with one row of their sums. */
export function compactNodeMovements(database: Database): Promise<void> {
  return database.transaction().execute(async (dbTransaction) => {
    await lockSource(dbTransaction, 'node');
    await sql`
      with movements as (delete from node_movements returning *)
      insert into node_movements select sum(received_sats), sum(sent_sats), sum(rounding_msat) from movements
    `.execute(dbTransaction);
  });
}

function getTotals(database: Database): Promise<Pick<NodeLedger, 'receivedSats' | 'sentSats'>> {
  return database
    .selectFrom(sql`node_movements`.as('movements'))
    .select([
      sql<number>`(sum(received_sats) + div(sum(rounding_msat), 1000))::bigint`.as('receivedSats'),
      sql<number>`sum(sent_sats)::bigint`.as('sentSats'),
    ])
    .executeTakeFirstOrThrow();
}

function listOpenDeposits(database: Database): Promise<OpenPayment[]> {
  return database
    .selectFrom('onchainDeposits')
    .innerJoin('transactions', 'transactions.id', 'onchainDeposits.transactionId')
    .select(['id', 'txid', 'amount as amountSats'])
    .where('onchainDeposits.status', '=', 'pending')
    .execute();
}

async function listOpenSends(database: Database, processorName: 'lightning' | 'onchain'): Promise<OpenPayment[]> {
  const sends = await database
    .selectFrom('pendingPayments')
    .innerJoin('transactions', 'transactions.id', 'pendingPayments.transactionId')
    .leftJoin('onchainWithdrawals', 'onchainWithdrawals.transactionId', 'transactions.id')
    .leftJoin('lightningPayments', 'lightningPayments.transactionId', 'transactions.id')
    .select(['id', 'txid', 'dispatchedAt', 'minerFeeSats', ...RAIL_AMOUNT_COLUMNS])
    .where('processorName', '=', processorName)
    .where('transactions.status', '=', 'pending')
    .execute();
  return sends.map(({ id, txid, dispatchedAt, amount, minerFeeSats, feeAmount }) => ({
    id,
    txid,
    amountSats: txid || dispatchedAt ? amount + (minerFeeSats || feeAmount) : 0,
  }));
}

function listFailedWithdrawals(database: Database): Promise<OpenPayment[]> {
  return database
    .selectFrom('onchainWithdrawals')
    .select(['transactionId as id', 'txid', sql.lit(0).as('amountSats')])
    .where('needsInputRelease', '=', true)
    .execute();
}

export function readNodeLedger(database: Database): Promise<NodeLedger> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (snapshot) => ({
      ...(await getTotals(snapshot)),
      deposits: await listOpenDeposits(snapshot),
      lightningPayments: await listOpenSends(snapshot, 'lightning'),
      withdrawals: [...(await listOpenSends(snapshot, 'onchain')), ...(await listFailedWithdrawals(snapshot))],
    }));
}
