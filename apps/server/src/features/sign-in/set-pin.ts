import { revokeOtherSessions, type Session, storePinVerifier } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { startKycReview } from '../kyc/index.ts';
import { hashNewPin } from './hash-new-pin.ts';

/** Sets a new user's first PIN, unlocks `session` and sends its KYC submission to review. */
export async function setPin(context: Context, session: Session, pin: string): Promise<void> {
  const pinHash = await hashNewPin(context, session, pin);
  const now = context.clock.getNow();

  await context.database.transaction().execute(async (dbTransaction) => {
    const { numUpdatedRows } = await dbTransaction
      .updateTable('users')
      .set({ pinHash })
      .where('id', '=', session.userId)
      .where('pinHash', 'is', null)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) {
      throw new ApiError('pin_already_set', `userId=${session.userId} already has a PIN`);
    }
    await startKycReview(dbTransaction, session, now);
    await storePinVerifier(dbTransaction, session, pin, now);
    await revokeOtherSessions(dbTransaction, session);
  });
}
