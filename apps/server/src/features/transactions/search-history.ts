import type { TransactionQuery } from '@wallet/api';
import { TRANSACTION_TYPES } from '@wallet/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/create-database.ts';
import type { TransactionRow } from '../../ledger/transactions.ts';
import { buildConditions, selectHistory } from './query-history.ts';

const RECENT_ROW_COUNT = 300;

/** Must equal the expression of the index `transactions_search`. */
const SEARCH_VECTOR = sql`array_to_tsvector(
  get_search_terms(wallet_id, counterparty || ' ' || coalesce(counterparty_username, '') || ' ' || note)
)`;

/**
 * Returns the wallet's newest `rowCount` transactions that match `query` and in which each word of `search` starts a
 * word of the name, username or note, ignoring case and accents.
 */
export async function searchHistory(
  database: Database,
  walletId: string,
  query: TransactionQuery,
  rowCount: number,
): Promise<TransactionRow[]> {
  const isMatch = sql`${SEARCH_VECTOR} @@ (
    select string_agg(quote_literal(term) || ':*', ' & ')::tsquery
    from unnest(get_search_terms(${walletId}, ${query.search})) as term
  )`;

  // A frequent word fills the page from the newest rows, whereas the search index would return all its matches.
  const recentMatches = await sql<TransactionRow>`
    select * from (${selectHistory(walletId, query, RECENT_ROW_COUNT, 'desc')}) as recent
    where ${isMatch}
    order by created_at desc, sequence_number desc
    limit ${rowCount}
  `.execute(database);
  if (recentMatches.rows.length === rowCount) {
    return recentMatches.rows;
  }

  const conditions = [...buildConditions(walletId, query, 'desc'), sql`type = any(${query.type ?? TRANSACTION_TYPES})`];
  if (query.currency) {
    conditions.push(sql`(currency = ${query.currency} or type = 'convert')`);
  }
  // Materializing keeps the planner from scanning the wallet's whole history instead of the search index.
  const { rows } = await sql<TransactionRow>`
    with matches as materialized (select * from transactions where ${isMatch})
    select * from matches
    where ${sql.join(conditions, sql` and `)}
    order by created_at desc, sequence_number desc
    limit ${rowCount}
  `.execute(database);
  return rows;
}
