import type { TransactionQuery } from '@wallet/api';
import { CURRENCIES, TRANSACTION_TYPES } from '@wallet/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/create-database.ts';
import type { TransactionRow } from '../../ledger/transactions.ts';

type SortOrder = 'asc' | 'desc';

/** Builds the conditions for the wallet, the time range and the cursor. */
export function buildConditions(
  walletId: string,
  { from, to, since, cursor }: TransactionQuery,
  sortOrder: SortOrder,
): RawBuilder<unknown>[] {
  const conditions = [sql`wallet_id = ${walletId}`];
  if (from) {
    conditions.push(sql`created_at >= ${new Date(from)}`);
  }
  if (to) {
    conditions.push(sql`created_at < ${new Date(to)}`);
  }
  if (since) {
    conditions.push(sql`updated_at > ${new Date(since)}`);
    // Implied by the condition above. It gives the index scan a lower bound, which `updated_at` cannot.
    conditions.push(sql`created_at >= (
      select coalesce(min(least(created_at, ${new Date(since)})), ${new Date(since)}) from transactions
      where wallet_id = ${walletId} and updated_at > ${new Date(since)} and updated_at > created_at
    )`);
  }
  if (cursor) {
    conditions.push(sql`(created_at, sequence_number) ${sortOrder === 'desc' ? sql`<` : sql`>`} (
      select created_at, sequence_number from transactions where id = ${cursor} and wallet_id = ${walletId}
    )`);
  }
  return conditions;
}

/**
 * Selects the wallet's first `rowCount` transactions that match `query`, by creation time in `sortOrder`.
 * It reads at most `rowCount` index entries for each pair of type and currency and merges them. One index therefore
 * serves every combination of filters, at a cost that does not depend on the length of the history.
 */
export function selectHistory(
  walletId: string,
  query: TransactionQuery,
  rowCount: number,
  sortOrder: SortOrder,
): RawBuilder<TransactionRow> {
  const pairs = TRANSACTION_TYPES.filter((type) => query.type?.includes(type) ?? true)
    .flatMap((type) => CURRENCIES.map((currency) => ({ type, currency })))
    .filter(({ type, currency }) => !query.currency || currency === query.currency || type === 'convert');

  const ordering = sql`created_at ${sql.raw(sortOrder)}, sequence_number ${sql.raw(sortOrder)}`;
  return sql`
    select matches.*
    from unnest(${pairs.map((pair) => pair.type)}::text[], ${pairs.map((pair) => pair.currency)}::text[]) as pair (type, currency)
    cross join lateral (
      select * from transactions
      where type = pair.type and currency = pair.currency and ${sql.join(buildConditions(walletId, query, sortOrder), sql` and `)}
      order by ${ordering}
      limit ${rowCount}
    ) as matches
    order by ${ordering}
    limit ${rowCount}
  `;
}

/** Returns the wallet's newest `rowCount` transactions that match `query`. */
export async function queryHistory(
  database: Database,
  walletId: string,
  query: TransactionQuery,
  rowCount: number,
): Promise<TransactionRow[]> {
  const { rows } = await selectHistory(walletId, query, rowCount, 'desc').execute(database);
  return rows;
}
