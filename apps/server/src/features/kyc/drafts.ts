import type { Session } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';
import type { Database, DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';

export async function hasKycDraft(database: Database, session: Session): Promise<boolean> {
  const draft = await database
    .selectFrom('kycSubmissions')
    .select('id')
    .where('sessionId', '=', session.id)
    .where('status', '=', 'draft')
    .executeTakeFirst();
  return draft !== undefined;
}

/**
 * Sends the draft of `session` to review. Another session's draft never qualifies: whoever receives this phone's
 * codes could otherwise set a PIN on an account with someone else's identity.
 */
export async function startKycReview(dbTransaction: DbTransaction, session: Session, now: Date): Promise<void> {
  const submission = await dbTransaction
    .updateTable('kycSubmissions')
    .set({ status: 'pending', submittedAt: now })
    .where('sessionId', '=', session.id)
    .where('status', '=', 'draft')
    .returning('fullName')
    .executeTakeFirst();
  if (!submission) {
    throw new ApiError('identity_required', `sessionId=${session.id} has no KYC draft`);
  }
  await dbTransaction
    .updateTable('users')
    .set({ kycStatus: 'pending', kycRejectionReason: null, fullName: submission.fullName })
    .where('id', '=', session.userId)
    .execute();
}

/** Deletes the drafts, with their photos, whose session ended before it set a PIN. */
export async function deleteAbandonedKycDrafts({ database }: Context): Promise<void> {
  await database.deleteFrom('kycSubmissions').where('status', '=', 'draft').where('sessionId', 'is', null).execute();
}
