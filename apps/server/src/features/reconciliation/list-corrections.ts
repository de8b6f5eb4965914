import type { Page } from '@wallet/api';
import type { Correction, PageQuery } from '@wallet/api/console';
import type { Database } from '../../database/create-database.ts';
import { buildPage, DEFAULT_PAGE_SIZE } from '../../http/build-page.ts';
import { SOURCE_CURRENCIES } from './sources.ts';

export async function listCorrections(
  database: Database,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery,
): Promise<Page<Correction>> {
  let query = database
    .selectFrom('corrections')
    .innerJoin('operators', 'operators.id', 'corrections.operatorId')
    .selectAll('corrections')
    .select('fullName as operatorName');
  if (cursor) {
    query = query.where(
      'position',
      '<',
      database.selectFrom('corrections').select('position').where('id', '=', cursor),
    );
  }
  const rows = await query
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
