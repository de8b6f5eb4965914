import type { Recovery } from '@wallet/api';
import { subHours } from 'date-fns/subHours';
import { type RawBuilder, sql } from 'kysely';
import type { Session } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';

const APPROVAL_LIFETIME_HOURS = 72;

/** Builds the SQL condition for a request whose approval was not used in time. Such a request counts as absent. */
export function buildExpiredApprovalCondition(now: Date): RawBuilder<boolean> {
  return sql`(status = 'approved' and decided_at <= ${subHours(now, APPROVAL_LIFETIME_HOURS)})`;
}

export async function findRecovery({ database, clock }: Context, session: Session): Promise<Recovery | null> {
  const row = await database
    .selectFrom('recoveries')
    .select(['id', 'type', 'status', 'rejectionReason', 'submittedAt'])
    .where('sessionId', '=', session.id)
    .where(buildExpiredApprovalCondition(clock.getNow()), 'is', false)
    .executeTakeFirst();
  if (!row || row.status === 'completed') {
    return null;
  }
  return { ...row, status: row.status, submittedAt: row.submittedAt.toISOString() };
}

/** Deletes the requests, with their photos, whose session or approval ended before it set a new PIN. */
export async function deleteAbandonedRecoveries({ database, clock }: Context): Promise<void> {
  await database
    .deleteFrom('recoveries')
    .where('status', '<>', 'completed')
    .where((builder) => builder.or([builder('sessionId', 'is', null), buildExpiredApprovalCondition(clock.getNow())]))
    .execute();
}
