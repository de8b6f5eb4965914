import type { Page } from '@wallet/api';
import type { PageQuery, Reconciliation, SourceResult } from '@wallet/api/console';
import { buildCursorCondition } from '../../database/build-cursor-condition.ts';
import type { Database } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { buildPage, DEFAULT_PAGE_SIZE } from '../../http/build-page.ts';

/** `position` was taken when the reconciliation started. */
type StoredReconciliation = Reconciliation & { position: number };

function getOverallStatus(sources: SourceResult[]): Reconciliation['status'] {
  const statuses = sources.map(({ status }) => status);
  if (statuses.includes('different')) {
    return 'different';
  }
  return statuses.includes('unreachable') ? 'unreachable' : 'matched';
}

async function queryReconciliations(
  database: Database,
  { id, cursor, limit }: { id?: string; cursor?: string; limit: number },
): Promise<StoredReconciliation[]> {
  let query = database
    .selectFrom('reconciliations')
    .leftJoin('operators', 'operators.id', 'reconciliations.operatorId')
    .select(['reconciliations.id', 'position', 'sources', 'startedAt', 'finishedAt', 'fullName as operatorName'])
    .where(buildCursorCondition('reconciliations', 'position', cursor, 'desc'));
  if (id) {
    query = query.where('reconciliations.id', '=', id);
  }
  const rows = await query.orderBy('position', 'desc').limit(limit).execute();
  return rows.map((row) => ({
    ...row,
    status: getOverallStatus(row.sources),
    startedAt: row.startedAt.toISOString(),
    finishedAt: row.finishedAt.toISOString(),
  }));
}

/** Returns the finished reconciliation that started last, or null before the first. */
export async function findLatestReconciliation(database: Database): Promise<StoredReconciliation | null> {
  const [reconciliation] = await queryReconciliations(database, { limit: 1 });
  return reconciliation ?? null;
}

export async function getReconciliation(database: Database, id: string): Promise<Reconciliation> {
  const [reconciliation] = await queryReconciliations(database, { id, limit: 1 });
  if (!reconciliation) {
    throw new ApiError('not_found', `reconciliationId=${id} does not exist`);
  }
  return reconciliation;
}

export async function listReconciliations(
  database: Database,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery,
): Promise<Page<Reconciliation>> {
  return buildPage(await queryReconciliations(database, { cursor, limit: limit + 1 }), limit);
}
