import type { Page } from '@wallet/api';
import type { FundingEntry, PageQuery } from '@wallet/api/console';
import type { Database } from '../../database/create-database.ts';
import { buildPage, DEFAULT_PAGE_SIZE } from '../../http/build-page.ts';

export async function listFundings(
  database: Database,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery,
): Promise<Page<FundingEntry>> {
  let query = database
    .selectFrom('treasuryFundings')
    .leftJoin('operators', 'operators.id', 'treasuryFundings.operatorId')
    .selectAll('treasuryFundings')
    .select('fullName as operatorName');
  if (cursor) {
    const cursorPosition = database.selectFrom('treasuryFundings').select('sequenceNumber').where('id', '=', cursor);
    query = query.where('sequenceNumber', '<', cursorPosition);
  }
  const rows = await query
    .orderBy('sequenceNumber', 'desc')
    .limit(limit + 1)
    .execute();
  const fundings = rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  return buildPage(fundings, limit);
}
