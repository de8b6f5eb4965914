import { addHours } from 'date-fns/addHours';
import type { Session } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { hashNewPin, storeNewPin } from '../sign-in/index.ts';
import { assignPhone, getUser } from '../users/index.ts';
import { buildExpiredApprovalCondition } from './recoveries.ts';

const PAYMENT_BLOCK_HOURS = 24;

/** Ends the account's lockout and blocks its outgoing money. */
async function resetAccount(dbTransaction: DbTransaction, userId: string, now: Date): Promise<void> {
  await dbTransaction
    .updateTable('users')
    .set({ pinFailureCount: 0, pinLockedUntil: null, paymentsBlockedUntil: addHours(now, PAYMENT_BLOCK_HOURS) })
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
  const newPin = await hashNewPin(context, session, pin);
  const { phone } = await getUser(context, session);
  const now = context.clock.getNow();

  await context.database.transaction().execute(async (dbTransaction) => {
    const recovery = await dbTransaction
      .updateTable('recoveries')
      .set({ status: 'completed', sessionId: null })
      .where('sessionId', '=', session.id)
      .where('status', '=', 'approved')
      .where(buildExpiredApprovalCondition(now), 'is', false)
      .returning(['type', 'userId'])
      .executeTakeFirst();
    if (!recovery?.userId) {
      throw new ApiError('recovery_not_approved', `sessionId=${session.id} has no approved recovery`);
    }
    const { type, userId } = recovery;

    await resetAccount(dbTransaction, userId, now);
    await dbTransaction
      .updateTable('sessions')
      .set({ userId, biometricTokenHash: null })
      .where('id', '=', session.id)
      .execute();
    if (type === 'lostPhone') {
      await assignPhone(dbTransaction, userId, phone);
      // The number's former user becomes unreachable, so no deletion request could erase these photos.
      await dbTransaction
        .deleteFrom('kycSubmissions')
        .where('userId', '=', session.userId)
        .where('status', '=', 'rejected')
        .execute();
    }
    await storeNewPin(dbTransaction, { ...session, userId }, newPin, now);
    await dbTransaction
      .deleteFrom('recoveries')
      .where('userId', '=', userId)
      .where('status', '<>', 'completed')
      .execute();
  });
}
