import { type RawBuilder, sql } from 'kysely';
import type { Tables } from './tables/index.ts';

/** Builds the keyset condition of a list in ascending order of `sortColumn` and `id`. `cursor` is the id of a row. */
export function buildCursorCondition<TableName extends keyof Tables>(
  tableName: TableName,
  sortColumn: keyof Tables[TableName] & string,
  cursor: string | undefined,
): RawBuilder<boolean> {
  const sortKey = sql`${sql.id(tableName, sortColumn)}, ${sql.id(tableName, 'id')}`;
  return cursor ? sql`(${sortKey}) > (select ${sortKey} from ${sql.id(tableName)} where id = ${cursor})` : sql`true`;
}
