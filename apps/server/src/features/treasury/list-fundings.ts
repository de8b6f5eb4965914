import type { Page } from '@wallet/api';
import type { FundingEntry, PageQuery } from '@wallet/api/console';
import { buildCursorCondition } from '../../database/build-cursor-condition.ts';
import type { Database } from '../../database/create-database.ts';
import { buildPage, DEFAULT_PAGE_SIZE } from '../../http/build-page.ts';

export async function listFundings(
  database: Database,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery,
): Promise<Page<FundingEntry>> {
  const rows = await database
    .selectFrom('treasuryFundings')
    .leftJoin('operators', 'operators.id', 'treasuryFundings.operatorId')
    .selectAll('treasuryFundings')
    .select('fullName as operatorName')
    .where(buildCursorCondition('treasuryFundings', 'sequenceNumber', cursor, 'desc'))
    .orderBy('sequenceNumber', 'desc')
    .limit(limit + 1)
    .execute();
  const fundings = rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  return buildPage(fundings, limit);
}
