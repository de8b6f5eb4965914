import { isWeakPin } from '@wallet/domain';
import { hashPin } from '../../auth/pin-hash.ts';
import { revokeOtherSessions, type Session, storePinVerifier } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { enforceRateLimit, type RateLimit } from '../../http/rate-limit.ts';

/** Bounds the Argon2id work that one user can cause. */
const SET_PIN_LIMIT: RateLimit = { name: 'setPin', maxRequestCount: 10, windowSeconds: 3600 };

export interface NewPin {
  pin: string;
  pinHash: string;
}

/** Hashes `pin` for `storeNewPin`. Throws `weak_pin` if it is repeated or sequential. */
export async function hashNewPin(context: Context, session: Session, pin: string): Promise<NewPin> {
  if (isWeakPin(pin)) {
    throw new ApiError('weak_pin', 'the PIN is repeated or sequential');
  }
  await enforceRateLimit(context, SET_PIN_LIMIT, session.userId);
  return { pin, pinHash: await hashPin(pin, context.config.pinPepper) };
}

/** Stores the user's PIN and unlocks `session`. The other sessions, whose verifiers accept the old PIN, are revoked. */
export async function storeNewPin(
  dbTransaction: DbTransaction,
  session: Session,
  { pin, pinHash }: NewPin,
  now: Date,
): Promise<void> {
  await dbTransaction
    .updateTable('users')
    .set({ pinHash, unlockFailureCount: 0, unlockLockedUntil: null })
    .where('id', '=', session.userId)
    .execute();
  await storePinVerifier(dbTransaction, session, pin, now);
  await revokeOtherSessions(dbTransaction, session);
}
