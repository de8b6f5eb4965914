import type { TransactionQuery } from '@wallet/api';
import { TRANSACTION_TYPES } from '@wallet/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/create-database.ts';
import type { TransactionRow } from '../../ledger/transactions.ts';
import { buildConditions, selectHistory } from './query-history.ts';

const RECENT_ROW_COUNT = 100;
const NEWEST_FIRST = sql`created_at desc, sequence_number desc`;
/** The span of one search prefix. An interval in days would follow the daylight saving time of the connection. */
const WEEK = sql`interval '168 hours'`;

/** Must equal the expression of the index `transactions_search`. */
const SEARCH_VECTOR = sql`array_to_tsvector(get_search_terms(
  get_search_prefix(wallet_id, created_at),
  counterparty || ' ' || coalesce(counterparty_username, '') || ' ' || note
))`;

/** Builds the condition for the wallet's rows that match `search` and are in the same week as `time`. */
function buildMatch(walletId: string, { search }: TransactionQuery, time: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`${SEARCH_VECTOR} @@ (
    select string_agg(quote_literal(get_search_prefix(${walletId}, ${time}) || word) || ':*', ' & ')::tsquery
    from unnest(get_search_terms('', ${search})) as word
  )`;
}

async function searchRecentRows(
  database: Database,
  walletId: string,
  query: TransactionQuery,
  rowCount: number,
): Promise<TransactionRow[]> {
  const { rows } = await sql<TransactionRow>`
    select * from (${selectHistory(walletId, query, RECENT_ROW_COUNT, 'desc')}) as recent
    where ${buildMatch(walletId, query, sql`recent.created_at`)}
    order by ${NEWEST_FIRST}
    limit ${rowCount}
  `.execute(database);
  return rows;
}

/** Reads the search index week by week, from the newest, and stops at `rowCount` matches. */
async function searchIndex(
  database: Database,
  walletId: string,
  query: TransactionQuery,
  rowCount: number,
): Promise<TransactionRow[]> {
  const conditions = [...buildConditions(walletId, query, 'desc'), sql`type = any(${query.type ?? TRANSACTION_TYPES})`];
  if (query.currency) {
    conditions.push(sql`(currency = ${query.currency} or type = 'convert')`);
  }
  // "offset 0" keeps the planner from scanning the wallet's whole history instead of the search index.
  const { rows } = await sql<TransactionRow>`
    select weekly_matches.*
    from generate_series(
      (select created_at from (${selectHistory(walletId, query, 1, 'desc')}) as newest),
      (select created_at - ${WEEK} from (${selectHistory(walletId, query, 1, 'asc')}) as oldest),
      -${WEEK}
    ) as weeks (instant)
    cross join lateral (
      select * from (select * from transactions where ${buildMatch(walletId, query, sql`instant`)} offset 0) as matches
      where ${sql.join(conditions, sql` and `)}
      order by ${NEWEST_FIRST}
      limit ${rowCount}
    ) as weekly_matches
    limit ${rowCount}
  `.execute(database);
  return rows;
}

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
  // A frequent word fills the page from the newest rows, whereas the index would return a whole week of its matches.
  const recentMatches = await searchRecentRows(database, walletId, query, rowCount);
  return recentMatches.length === rowCount ? recentMatches : searchIndex(database, walletId, query, rowCount);
}
