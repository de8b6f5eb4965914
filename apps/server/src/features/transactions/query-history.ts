import type { TransactionQuery } from '@wallet/api';
import { CURRENCIES, TRANSACTION_TYPES } from '@wallet/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/create-database.ts';
import type { TransactionRow } from '../../ledger/transactions.ts';

function buildConditions(walletId: string, { from, to, since, cursor }: TransactionQuery): RawBuilder<unknown>[] {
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
    conditions.push(sql`(created_at, sequence_number) < (
      select created_at, sequence_number from transactions where id = ${cursor} and wallet_id = ${walletId}
    )`);
  }
  return conditions;
}

/**
 * Returns the wallet's newest `rowCount` transactions that match `query`.
 * It reads at most `rowCount` index entries for each pair of type and currency and merges them. One index therefore
 * serves every combination of filters, at a cost that does not depend on the length of the history.
 */
export async function queryHistory(
  database: Database,
  walletId: string,
  query: TransactionQuery,
  rowCount: number,
): Promise<TransactionRow[]> {
  const pairs = TRANSACTION_TYPES.filter((type) => query.type?.includes(type) ?? true)
    .flatMap((type) => CURRENCIES.map((currency) => ({ type, currency })))
    .filter(({ type, currency }) => !query.currency || currency === query.currency || type === 'convert');

  const { rows } = await sql<TransactionRow>`
    select matches.*
    from unnest(${pairs.map((pair) => pair.type)}::text[], ${pairs.map((pair) => pair.currency)}::text[]) as pair (type, currency)
    cross join lateral (
      select * from transactions
      where type = pair.type and currency = pair.currency and ${sql.join(buildConditions(walletId, query), sql` and `)}
      order by created_at desc, sequence_number desc
      limit ${rowCount}
    ) as matches
    order by created_at desc, sequence_number desc
    limit ${rowCount}
  `.execute(database);
  return rows;
}
