import type { Authorization } from '@wallet/api';
import type { Context } from '../context.ts';
import { computeHash, isSameDigest } from '../crypto/secrets.ts';
import type { DbTransaction } from '../database/create-database.ts';
import { ApiError } from '../http/api-error.ts';
import { addFailure, type FailureCounter, getLockoutError } from './lockout.ts';
import { verifyPinHash } from './pin-hash.ts';
import { computePinVerifier, type Session } from './sessions.ts';

async function isCorrectPin(context: Context, session: Session, pinHash: string | null, pin: string): Promise<boolean> {
  if (session.pinVerifier) {
    return isSameDigest(computePinVerifier(session.token, pin), session.pinVerifier);
  }
  return pinHash !== null && (await verifyPinHash(pinHash, pin, context.config.pinPepper));
}

async function updateCounter(dbTransaction: DbTransaction, session: Session, counter: FailureCounter): Promise<void> {
  const columns =
    session.role === 'user'
      ? { pinFailureCount: counter.failureCount, pinLockedUntil: counter.lockedUntil }
      : { unlockFailureCount: counter.failureCount, unlockLockedUntil: counter.lockedUntil };
  await dbTransaction.updateTable('users').set(columns).where('id', '=', session.userId).execute();
}

async function evaluateAttempt(
  context: Context,
  dbTransaction: DbTransaction,
  session: Session,
  authorization: Authorization,
): Promise<ApiError | null> {
  // The row lock serializes concurrent attempts, so none is evaluated after the one that starts a lockout.
  const user = await dbTransaction
    .selectFrom('users')
    .select(['pinHash', 'pinFailureCount', 'pinLockedUntil', 'unlockFailureCount', 'unlockLockedUntil'])
    .where('id', '=', session.userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  const now = context.clock.getNow();

  // Sessions that never passed the PIN have their own counter, so a recycled phone number cannot lock out the owner.
  const accountCounter = { failureCount: user.pinFailureCount, lockedUntil: user.pinLockedUntil };
  const unlockCounter = { failureCount: user.unlockFailureCount, lockedUntil: user.unlockLockedUntil };
  const counter = session.role === 'user' ? accountCounter : unlockCounter;
  const lockoutError = getLockoutError(accountCounter, now) ?? getLockoutError(counter, now);
  if (lockoutError) {
    return lockoutError;
  }

  if ('biometricToken' in authorization) {
    const isValidToken = isSameDigest(computeHash(authorization.biometricToken), session.biometricTokenHash);
    return isValidToken ? null : new ApiError('invalid_biometric_token', `token mismatch for sessionId=${session.id}`);
  }
  if (!(await isCorrectPin(context, session, user.pinHash, authorization.pin))) {
    const failure = addFailure(counter, now);
    await updateCounter(dbTransaction, session, failure.counter);
    return failure.error;
  }
  if (counter.failureCount > 0) {
    await updateCounter(dbTransaction, session, { failureCount: 0, lockedUntil: null });
  }
  return null;
}

/** Throws unless `authorization` has the user's PIN or the session's biometric token and no lockout applies. */
export async function verifyAuthorization(
  context: Context,
  session: Session,
  authorization: Authorization,
): Promise<void> {
  // The error is thrown after the commit, because a rollback would discard the failure count.
  const error = await context.database
    .transaction()
    .execute((dbTransaction) => evaluateAttempt(context, dbTransaction, session, authorization));
  if (error) {
    throw error;
  }
}
