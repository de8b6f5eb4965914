import type { Page } from '@wallet/api';
import { type RawBuilder, sql } from 'kysely';
import { buildCursorCondition } from '../database/build-cursor-condition.ts';
import type { Tables } from '../database/tables/index.ts';
import { buildPage } from './build-page.ts';

// The last case of a page can be deleted before the next page is read. So the cursor of a queue is the whole sort key,
// `<id>_<epoch milliseconds>`, and needs no row.

/** Builds a page of a queue that is ordered by `timeField` and `id`, from up to `pageSize + 1` cases. */
export function buildQueuePage<TimeField extends string, Case extends Record<'id' | TimeField, string>>(
  cases: Case[],
  timeField: TimeField,
  pageSize: number,
): Page<Case> {
  const { items, nextCursor } = buildPage(cases, pageSize);
  const lastCase = items.at(-1);
  return { items, nextCursor: nextCursor && lastCase ? `${lastCase.id}_${Date.parse(lastCase[timeField])}` : null };
}

/** Builds the condition for the rows after a cursor of `buildQueuePage`, or after the row whose id is `cursor`. */
export function buildQueueCondition<TableName extends keyof Tables>(
  tableName: TableName,
  timeColumn: keyof Tables[TableName] & string,
  cursor: string | undefined,
): RawBuilder<boolean> {
  const [id, epochMs] = cursor?.split('_') ?? [];
  return epochMs
    ? sql`(${sql.id(tableName, timeColumn)}, ${sql.id(tableName, 'id')}) > (${new Date(Number(epochMs))}, ${id})`
    : buildCursorCondition(tableName, timeColumn, id);
}
