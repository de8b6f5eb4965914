import type { Recovery } from '@wallet/api';
import type { Session } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';

export async function findRecovery({ database }: Context, session: Session): Promise<Recovery | null> {
  const row = await database
    .selectFrom('recoveries')
    .select(['id', 'type', 'status', 'rejectionReason', 'submittedAt'])
    .where('sessionId', '=', session.id)
    .executeTakeFirst();
  if (!row || row.status === 'completed') {
    return null;
  }
  return { ...row, status: row.status, submittedAt: row.submittedAt.toISOString() };
}

/** Deletes the requests, with their photos, whose session ended before it set a new PIN. */
export async function deleteAbandonedRecoveries({ database }: Context): Promise<void> {
  await database.deleteFrom('recoveries').where('status', '<>', 'completed').where('sessionId', 'is', null).execute();
}
