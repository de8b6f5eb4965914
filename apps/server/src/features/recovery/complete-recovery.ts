import { addHours } from 'date-fns/addHours';
import { revokeOtherSessions, type Session, storePinVerifier } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { hashNewPin } from '../sign-in/index.ts';
import { assignPhone, getUser } from '../users/index.ts';
import { isApprovalExpired } from './recoveries.ts';

const PAYMENT_BLOCK_HOURS = 24;

/** Stores the new PIN, clears both lockout counters and blocks outgoing money. */
async function resetAccount(dbTransaction: DbTransaction, userId: string, pinHash: string, now: Date): Promise<void> {
  await dbTransaction
    .updateTable('users')
    .set({
      pinHash,
      pinFailureCount: 0,
      pinLockedUntil: null,
      unlockFailureCount: 0,
      unlockLockedUntil: null,
      paymentsBlockedUntil: addHours(now, PAYMENT_BLOCK_HOURS),
    })
    .where('id', '=', userId)
    .where('deletionRequestedAt', 'is', null)
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('deletion_in_progress', `userId=${userId} has a deletion request`));

  // An active code would pay out cash during the block. The expiry scan releases its reservation.
  await dbTransaction
    .updateTable('cashCodes')
    .set({ expiresAt: now })
    .where('userId', '=', userId)
    .where('type', '=', 'withdraw')
    .where('status', '=', 'active')
    .execute();
}

/** Sets the new PIN of the account whose recovery was approved for `session`, and makes that its only session. */
export async function completeRecovery(context: Context, session: Session, pin: string): Promise<void> {
  const pinHash = await hashNewPin(context, session, pin);
  const { phone } = await getUser(context, session);
  const now = context.clock.getNow();

  await context.database.transaction().execute(async (dbTransaction) => {
    const recovery = await dbTransaction
      .updateTable('recoveries')
      .set({ status: 'completed', sessionId: null })
      .where('sessionId', '=', session.id)
      .where('status', '=', 'approved')
      .where(isApprovalExpired(now), 'is', false)
      .returning(['type', 'userId'])
      .executeTakeFirst();
    if (!recovery?.userId) {
      throw new ApiError('recovery_not_approved', `sessionId=${session.id} has no approved recovery`);
    }
    const { type, userId } = recovery;

    await resetAccount(dbTransaction, userId, pinHash, now);
    await dbTransaction
      .updateTable('sessions')
      .set({ userId, biometricTokenHash: null })
      .where('id', '=', session.id)
      .execute();
    if (type === 'lostPhone') {
      await assignPhone(dbTransaction, userId, phone);
    }
    await storePinVerifier(dbTransaction, session, pin, now);
    await revokeOtherSessions(dbTransaction, { ...session, userId });
    await dbTransaction
      .deleteFrom('recoveries')
      .where('userId', '=', userId)
      .where('status', '<>', 'completed')
      .execute();
  });
}
