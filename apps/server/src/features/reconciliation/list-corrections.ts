import type { Page } from '@wallet/api';
import type { Correction, PageQuery } from '@wallet/api/console';
import { buildCursorCondition } from '../../database/build-cursor-condition.ts';
import type { Database } from '../../database/create-database.ts';
import { buildPage, DEFAULT_PAGE_SIZE } from '../../http/build-page.ts';
import { SOURCE_CURRENCIES } from './sources.ts';

export async function listCorrections(
  database: Database,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery,
): Promise<Page<Correction>> {
  const rows = await database
    .selectFrom('corrections')
    .innerJoin('operators', 'operators.id', 'corrections.operatorId')
    .selectAll('corrections')
    .select('fullName as operatorName')
    .where(buildCursorCondition('corrections', 'position', cursor, 'desc'))
    .orderBy('position', 'desc')
    .limit(limit + 1)
    .execute();
  const corrections = rows.map((row) => ({
    ...row,
    currency: SOURCE_CURRENCIES[row.source],
    createdAt: row.createdAt.toISOString(),
  }));
  return buildPage(corrections, limit);
}
