import { isWeakPin } from '@wallet/domain';
import { hashPin } from '../../auth/pin-hash.ts';
import { revokeOtherSessions, type Session, storePinVerifier } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { enforceRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { startKycReview } from '../kyc/index.ts';

/** Bounds the Argon2id work that one user can cause. */
const SET_PIN_LIMIT: RateLimit = { name: 'setPin', maxRequestCount: 10, windowSeconds: 3600 };

/** Sets a new user's first PIN, unlocks `session` and sends its KYC submission to review. */
export async function setPin(context: Context, session: Session, pin: string): Promise<void> {
  if (isWeakPin(pin)) {
    throw new ApiError('weak_pin', 'the PIN is repeated or sequential');
  }
  await enforceRateLimit(context, SET_PIN_LIMIT, session.userId);
  const pinHash = await hashPin(pin, context.config.pinPepper);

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
    await startKycReview(dbTransaction, session, context.clock.getNow());
    await storePinVerifier(dbTransaction, session, pin);
    await revokeOtherSessions(dbTransaction, session);
  });
}
