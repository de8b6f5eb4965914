import { type RawBuilder, sql } from 'kysely';
import type { Tables } from './tables/index.ts';

/** Builds the keyset condition of a list ordered by `sortColumn` and `id`. `cursor` is the id of a row. */
export function buildCursorCondition<TableName extends keyof Tables>(
  tableName: TableName,
  sortColumn: keyof Tables[TableName] & string,
  cursor: string | undefined,
  sortOrder: 'asc' | 'desc' = 'asc',
): RawBuilder<boolean> {
  const sortKey = sql`${sql.id(tableName, sortColumn)}, ${sql.id(tableName, 'id')}`;
  const comparison = sortOrder === 'asc' ? sql`>` : sql`<`;
  return cursor
    ? sql`(${sortKey}) ${comparison} (select ${sortKey} from ${sql.id(tableName)} where id = ${cursor})`
    : sql`true`;
}
