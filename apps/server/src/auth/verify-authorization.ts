import type { Authorization } from '@wallet/api';
import type { Context } from '../context.ts';
import { computeHash, isSameDigest } from '../crypto/secrets.ts';
import { batchWrites } from '../database/batch-writes.ts';
import type { BatchResults } from '../database/batching.ts';
import type { DbTransaction } from '../database/create-database.ts';
import { preparedSql } from '../database/prepared-statements.ts';
import { ApiError } from '../http/api-error.ts';
import { addFailure, type FailureCounter, getLockoutError } from './lockout.ts';
import { verifyPinHash } from './pin-hash.ts';
import { computePinVerifier, type Session } from './sessions.ts';

interface Attempt {
  session: Session;
  authorization: Authorization;
}

/** Sessions that never passed the PIN have their own counter, so a recycled phone number cannot lock out the owner. */
type FailureCounters = Record<'account' | 'unlock', FailureCounter>;

interface CounterRow {
  id: string;
  pinFailureCount: number;
  pinLockedUntil: Date | null;
  unlockFailureCount: number;
  unlockLockedUntil: Date | null;
}

/** The row locks serialize concurrent attempts, so none is evaluated after the one that starts a lockout. */
async function lockCounters(dbTransaction: DbTransaction, userIds: string[]): Promise<Map<string, FailureCounters>> {
  const { rows: users } = await preparedSql<CounterRow>`
    select id, pin_failure_count, pin_locked_until, unlock_failure_count, unlock_locked_until
    from users where id = any(${userIds})
    order by id
    for no key update
  `.execute(dbTransaction);
  return new Map(
    users.map((user) => [
      user.id,
      {
        account: { failureCount: user.pinFailureCount, lockedUntil: user.pinLockedUntil },
        unlock: { failureCount: user.unlockFailureCount, lockedUntil: user.unlockLockedUntil },
      },
    ]),
  );
}

async function storeCounters(
  dbTransaction: DbTransaction,
  userId: string,
  { account, unlock }: FailureCounters,
): Promise<void> {
  await dbTransaction
    .updateTable('users')
    .set({
      pinFailureCount: account.failureCount,
      pinLockedUntil: account.lockedUntil,
      unlockFailureCount: unlock.failureCount,
      unlockLockedUntil: unlock.lockedUntil,
    })
    .where('id', '=', userId)
    .execute();
}

async function isCorrectPin(
  { config }: Context,
  dbTransaction: DbTransaction,
  session: Session,
  pin: string,
): Promise<boolean> {
  if (session.pinVerifier) {
    return isSameDigest(computePinVerifier(session.token, pin), session.pinVerifier);
  }
  const { pinHash } = await dbTransaction
    .selectFrom('users')
    .select('pinHash')
    .where('id', '=', session.userId)
    .executeTakeFirstOrThrow();
  return pinHash !== null && (await verifyPinHash(pinHash, pin, config.pinPepper));
}

/** Returns the error of `attempt`, or null. It updates `counters`, which the user's later attempts in the batch share. */
async function evaluateAttempt(
  context: Context,
  dbTransaction: DbTransaction,
  { session, authorization }: Attempt,
  counters: FailureCounters,
): Promise<ApiError | null> {
  const now = context.clock.getNow();
  const counterName = session.role === 'user' ? 'account' : 'unlock';
  const lockoutError = getLockoutError(counters.account, now) ?? getLockoutError(counters[counterName], now);
  if (lockoutError) {
    return lockoutError;
  }

  if ('biometricToken' in authorization) {
    const isValidToken = isSameDigest(computeHash(authorization.biometricToken), session.biometricTokenHash);
    return isValidToken ? null : new ApiError('invalid_biometric_token', `token mismatch for sessionId=${session.id}`);
  }
  if (!(await isCorrectPin(context, dbTransaction, session, authorization.pin))) {
    const failure = addFailure(counters[counterName], now);
    counters[counterName] = failure.counter;
    await storeCounters(dbTransaction, session.userId, counters);
    return failure.error;
  }
  if (counters[counterName].failureCount > 0) {
    counters[counterName] = { failureCount: 0, lockedUntil: null };
    await storeCounters(dbTransaction, session.userId, counters);
  }
  return null;
}

/** Returns the errors instead of throwing them, because a rollback would discard the failure counts. */
async function evaluateAttempts(
  context: Context,
  dbTransaction: DbTransaction,
  attempts: readonly Attempt[],
): Promise<BatchResults<null>> {
  const userIds = attempts.map(({ session }) => session.userId);
  const countersByUserId = await lockCounters(dbTransaction, userIds);
  const results: BatchResults<null> = [];
  for (const attempt of attempts) {
    const counters = countersByUserId.get(attempt.session.userId) as FailureCounters;
    results.push(await evaluateAttempt(context, dbTransaction, attempt, counters));
  }
  return results;
}

const { executeInBatch, executeUnbatched } = batchWrites(evaluateAttempts);

/** Throws unless `authorization` has the user's PIN or the session's biometric token and no lockout applies. */
export async function verifyAuthorization(
  context: Context,
  session: Session,
  authorization: Authorization,
): Promise<void> {
  // Without a verifier the check runs Argon2id, which would delay the whole batch.
  const executeAttempt = session.pinVerifier ? executeInBatch : executeUnbatched;
  await executeAttempt(context, { session, authorization });
}
