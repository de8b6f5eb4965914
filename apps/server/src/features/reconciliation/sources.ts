import type { ReconciliationSource } from '@wallet/api/console';
import type { Currency } from '@wallet/domain';
import { sql } from 'kysely';
import type { Database, DbTransaction } from '../../database/create-database.ts';
import type { Tables } from '../../database/tables/index.ts';

export const SOURCE_CURRENCIES: Record<ReconciliationSource, Currency> = { node: 'BTC', bank: 'USD', atm: 'USD' };
export const MAX_LISTED_DIFFERENCE_COUNT = 100;
/** The id of the difference in a source's balance that no single movement explains. */
export const BALANCE_DIFFERENCE_ID = 'balance';

/** Serializes the changes that reconciliations and corrections make to the records of `source`. Payments never wait for it. */
export function lockSource(
  dbTransaction: DbTransaction,
  source: ReconciliationSource,
): Promise<Tables['reconciliationSources']> {
  return dbTransaction
    .selectFrom('reconciliationSources')
    .selectAll()
    .where('source', '=', source)
    .forUpdate()
    .executeTakeFirstOrThrow();
}

/** Returns a number that is greater than every position that any process has taken before. */
export async function getNextPosition(database: Database): Promise<number> {
  const { position } = await database
    .selectNoFrom(sql<number>`nextval('reconciliation_positions')`.as('position'))
    .executeTakeFirstOrThrow();
  return position;
}
