import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { ApiError } from '../http/api-error.ts';
import type { Session } from './sessions.ts';

/** Returns the end of the block that follows a recovery, or null if none applies at `now`. */
export function getPaymentBlockEnd({ paymentsBlockedUntil }: Session, now: Date): Date | null {
  return paymentsBlockedUntil && paymentsBlockedUntil > now ? paymentsBlockedUntil : null;
}

export function assertPaymentsNotBlocked(session: Session, now: Date): void {
  const blockedUntil = getPaymentBlockEnd(session, now);
  if (blockedUntil) {
    throw new ApiError('payments_blocked', `userId=${session.userId} is blocked after a recovery`, {
      lockedUntil: blockedUntil.toISOString(),
      retryAfterSeconds: differenceInSeconds(blockedUntil, now, { roundingMethod: 'ceil' }),
    });
  }
}
