import type { Page } from '@wallet/api';
import type { AuditEvent, AuditQuery } from '@wallet/api/console';
import { sql } from 'kysely';
import type { Database } from '../../database/create-database.ts';
import { buildPage, DEFAULT_PAGE_SIZE } from '../../http/build-page.ts';

/** Returns the events that match every given filter, newest first. */
export async function listAuditEvents(
  database: Database,
  { operatorId, action, targetId, from, to, cursor, limit = DEFAULT_PAGE_SIZE }: AuditQuery,
): Promise<Page<AuditEvent>> {
  let query = database
    .selectFrom('auditEvents')
    .leftJoin('operators', 'operators.id', 'auditEvents.operatorId')
    .select(['auditEvents.id', 'action', 'operatorId', 'ipAddress', 'targetId', 'details', 'auditEvents.createdAt'])
    .select(['fullName as operatorName', 'email as operatorEmail'])
    .where((builder) => builder.and({ operatorId, action }));
  if (targetId) {
    query = query.where(sql`lower(target_id)`, '=', targetId.toLowerCase());
  }
  if (from) {
    query = query.where('auditEvents.createdAt', '>=', new Date(from));
  }
  if (to) {
    query = query.where('auditEvents.createdAt', '<', new Date(to));
  }
  if (cursor) {
    query = query.where(sql<boolean>`
      (audit_events.created_at, sequence_number) < (select created_at, sequence_number from audit_events where id = ${cursor})
    `);
  }
  const rows = await query
    .orderBy('auditEvents.createdAt', 'desc')
    .orderBy('sequenceNumber', 'desc')
    .limit(limit + 1)
    .execute();
  return buildPage(
    rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })),
    limit,
  );
}
