import { isWeakPin } from '@wallet/domain';
import { hashPin } from '../../auth/pin-hash.ts';
import type { Session } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { enforceRateLimit, type RateLimit } from '../../http/rate-limit.ts';

/** Bounds the Argon2id work that one user can cause. */
const SET_PIN_LIMIT: RateLimit = { name: 'setPin', maxRequestCount: 10, windowSeconds: 3600 };

/** Returns the hash to store for `pin`. Throws `weak_pin` if it is repeated or sequential. */
export async function hashNewPin(context: Context, session: Session, pin: string): Promise<string> {
  if (isWeakPin(pin)) {
    throw new ApiError('weak_pin', 'the PIN is repeated or sequential');
  }
  await enforceRateLimit(context, SET_PIN_LIMIT, session.userId);
  return hashPin(pin, context.config.pinPepper);
}
