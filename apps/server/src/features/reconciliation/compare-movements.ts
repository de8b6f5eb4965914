import type { Comparison, Difference } from '@wallet/api/console';
import type { DollarRail } from '@wallet/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/create-database.ts';
import { matchMovements } from './match-movements.ts';
import { BALANCE_DIFFERENCE_ID, getNextPosition, lockSource, MAX_LISTED_DIFFERENCE_COUNT } from './sources.ts';

interface DifferenceRow extends Omit<Difference, 'kind' | 'description' | 'occurredAt'> {
  /** The bank's text, for a statement entry that is not a user's transfer. */
  description: string | null;
  occurredAt: Date;
  differenceAmount: number;
  differenceCount: number;
}

/** Returns a position that separates the movements that have committed by now from all later ones. */
export function markSeenMovements(database: Database, source: DollarRail): Promise<number> {
  return database.transaction().execute(async (dbTransaction) => {
    await lockSource(dbTransaction, source);
    const seenPosition = await getNextPosition(dbTransaction);
    await dbTransaction
      .updateTable('unmatchedMovements')
      .set({ seenPosition })
      .where('source', '=', source)
      .where('seenPosition', 'is', null)
      .execute();
    return seenPosition;
  });
}

/**
 * Selects the largest differences. Two kinds of mismatch are in flight instead: a posting after `seenPosition`, which can be
 * newer than the source's data, and a transfer that the bank has completed while the worker has yet to learn it.
 */
async function queryDifferences(
  database: Database,
  source: DollarRail,
  seenPosition: number,
): Promise<DifferenceRow[]> {
  const { rows } = await sql<DifferenceRow>`
    with mismatches as (
      select reference, max(transaction_id::text)::uuid as transaction_id, max(description) as description,
        sum(ledger_cents)::bigint as ledger_amount, sum(source_cents)::bigint as source_amount,
        sum(source_cents - ledger_cents)::bigint as amount, min(occurred_at) as occurred_at
      from unmatched_movements where source = ${source} group by reference
      having sum(source_cents - ledger_cents) <> 0
        and bool_and(ledger_cents = 0 or (seen_position <= ${seenPosition}) is true)
    )
    select reference as id, transaction_id, description, ledger_amount, source_amount, amount, occurred_at,
      atm_id, atms.name as atm_name, (sum(amount) over ())::bigint as difference_amount, count(*) over () as difference_count
    from mismatches
    left join cash_codes on cash_codes.id = transaction_id
    left join atms on atms.id = atm_id
    where not exists (
      select from transactions
      where id = transaction_id and rail = 'bank' and status = 'pending'
        and mismatches.amount = case type when 'bankIn' then amount else -amount end
    )
    order by abs(amount) desc, reference
    limit ${MAX_LISTED_DIFFERENCE_COUNT}
  `.execute(database);
  return rows;
}

function describeTransfer({ ledgerAmount, sourceAmount }: DifferenceRow, source: DollarRail): string {
  const record = source === 'bank' ? 'the bank statement' : 'the ATM’s reports';
  if (ledgerAmount === 0) {
    return `This transfer is in ${record} but not booked in the ledger.`;
  }
  return sourceAmount === 0
    ? `This transfer is booked in the ledger but missing from ${record}.`
    : `This transfer has another amount in ${record}.`;
}

function classifyDifference(row: DifferenceRow, source: DollarRail): Pick<Difference, 'kind' | 'description'> {
  if (row.transactionId) {
    return { kind: 'transfer', description: describeTransfer(row, source) };
  }
  if (row.id === BALANCE_DIFFERENCE_ID) {
    return { kind: 'balance', description: 'The bank’s balance differs from the sum of its statement entries.' };
  }
  return row.description === null
    ? { kind: 'ledgerEntry', description: `The funding or trade ${row.id} is missing from the bank statement.` }
    : { kind: 'statementEntry', description: row.description };
}

function toDifference(row: DifferenceRow, source: DollarRail): Difference {
  const { differenceAmount, differenceCount, ...fields } = row;
  return { ...fields, ...classifyDifference(row, source), occurredAt: row.occurredAt.toISOString() };
}

function getBalances(
  database: Database,
  source: DollarRail,
): Promise<Pick<Comparison, 'ledgerBalance' | 'sourceBalance'>> {
  return database
    .selectFrom('reconciliationSources')
    .leftJoin('unmatchedMovements', 'unmatchedMovements.source', 'reconciliationSources.source')
    .select([
      sql<number>`(matched_cents + coalesce(sum(ledger_cents), 0))::bigint`.as('ledgerBalance'),
      sql<number>`(matched_cents + coalesce(sum(source_cents), 0))::bigint`.as('sourceBalance'),
    ])
    .where('reconciliationSources.source', '=', source)
    .groupBy('matchedCents')
    .executeTakeFirstOrThrow();
}

/** Compares the postings up to `seenPosition` with the source's records, which must have been read after that position. */
export async function compareMovements(
  database: Database,
  source: DollarRail,
  seenPosition: number,
): Promise<Comparison> {
  await matchMovements(database, source);
  const { rows, balances } = await database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (snapshot) => ({
      rows: await queryDifferences(snapshot, source, seenPosition),
      balances: await getBalances(snapshot, source),
    }));
  const differenceAmount = rows[0]?.differenceAmount ?? 0;
  return {
    ...balances,
    inFlightAmount: balances.sourceBalance - balances.ledgerBalance - differenceAmount,
    differenceAmount,
    differenceCount: rows[0]?.differenceCount ?? 0,
    differences: rows.map((row) => toDifference(row, source)),
  };
}
