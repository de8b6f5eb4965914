import { MAX_PIN_ATTEMPTS, PIN_LOCKOUT_MINUTES } from '@wallet/domain';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { ApiError } from '../http/api-error.ts';

const MAX_CONSECUTIVE_LOCKOUTS = 3;

/** The consecutive wrong PINs of one class of sessions. Every `MAX_PIN_ATTEMPTS` failures start a lockout. */
export interface FailureCounter {
  failureCount: number;
  lockedUntil: Date | null;
}

export function isPinResetRequired(failureCount: number): boolean {
  return failureCount >= MAX_PIN_ATTEMPTS * MAX_CONSECUTIVE_LOCKOUTS;
}

/** Returns the error for an attempt during a lockout, or null if `counter` permits an attempt at `now`. */
export function getLockoutError({ failureCount, lockedUntil }: FailureCounter, now: Date): ApiError | null {
  if (isPinResetRequired(failureCount)) {
    return new ApiError('pin_reset_required', `failureCount=${failureCount} requires a PIN reset`);
  }
  if (!lockedUntil || lockedUntil <= now) {
    return null;
  }
  return new ApiError('account_locked', `failureCount=${failureCount} started a lockout`, {
    lockedUntil: lockedUntil.toISOString(),
    retryAfterSeconds: differenceInSeconds(lockedUntil, now, { roundingMethod: 'ceil' }),
  });
}

/** Returns `counter` after one more wrong PIN, with the error for that attempt. */
export function addFailure(counter: FailureCounter, now: Date): { counter: FailureCounter; error: ApiError } {
  const failureCount = counter.failureCount + 1;
  const remainingAttempts = MAX_PIN_ATTEMPTS - 1 - (counter.failureCount % MAX_PIN_ATTEMPTS);
  const lockedUntil = remainingAttempts === 0 ? addMinutes(now, PIN_LOCKOUT_MINUTES) : null;
  const error =
    getLockoutError({ failureCount, lockedUntil }, now) ??
    new ApiError('wrong_pin', `the PIN is wrong; failureCount=${failureCount}`, { remainingAttempts });
  return { counter: { failureCount, lockedUntil }, error };
}
