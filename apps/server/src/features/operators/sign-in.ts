import type { NewConsoleSession, OperatorSignIn } from '@wallet/api/console';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { createOperatorSession } from '../../auth/operator-sessions.ts';
import type { Context } from '../../context.ts';
import { decryptData } from '../../crypto/encryption.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { enforceRateLimit, getIpSubject, type RateLimit } from '../../http/rate-limit.ts';
import { recordAuditEvent } from '../audit/index.ts';
import { findTotpStep, hashPassword, verifyPassword } from './credentials.ts';
import { loadOperator, type OperatorRow } from './operators.ts';

const ACCOUNT_LIMIT: RateLimit = { name: 'operatorSignIn', maxRequestCount: 10, windowSeconds: 15 * 60 };
const MAX_CODE_ATTEMPTS = 5;
/** Each consecutive lockout lasts twice as long as the previous one. */
const FIRST_LOCKOUT_MINUTES = 15;

/** `cause` goes to the audit log. The response does not tell which credential was wrong. */
interface SignInFailure {
  cause: 'unknownEmail' | 'inactiveAccount' | 'wrongPassword' | 'wrongCode' | 'reusedCode' | 'locked';
  retryAfterSeconds?: number;
}

/** Counts a request to one of the console's public routes. */
export function enforceIpLimit(context: Context, ipAddress: string): Promise<void> {
  const limit = { name: 'consoleByIp', maxRequestCount: context.config.hourlySignInLimitPerIp, windowSeconds: 3600 };
  return enforceRateLimit(context, limit, getIpSubject(ipAddress));
}

/** Consumes the code of `totpStep`, clears the lockout counter and creates a session. */
export async function startSession(
  dbTransaction: DbTransaction,
  operatorId: string,
  totpStep: number,
  now: Date,
): Promise<NewConsoleSession> {
  await dbTransaction
    .updateTable('operators')
    .set({ lastTotpStep: totpStep, failureCount: 0, lockedUntil: null, lastSignInAt: now })
    .where('id', '=', operatorId)
    .execute();
  const { token, expiresAt } = await createOperatorSession(dbTransaction, operatorId, now);
  return { token, expiresAt: expiresAt.toISOString(), operator: await loadOperator(dbTransaction, operatorId, now) };
}

async function countWrongCode(dbTransaction: DbTransaction, operator: OperatorRow, now: Date): Promise<void> {
  const failureCount = operator.failureCount + 1;
  const lockoutCount = failureCount / MAX_CODE_ATTEMPTS;
  const lockedUntil = Number.isInteger(lockoutCount)
    ? addMinutes(now, FIRST_LOCKOUT_MINUTES * 2 ** (lockoutCount - 1))
    : null;
  await dbTransaction
    .updateTable('operators')
    .set({ failureCount, lockedUntil })
    .where('id', '=', operator.id)
    .execute();
}

/** Runs only after a correct password, so whoever knows just the email cannot lock the operator out. */
async function evaluateCode(
  { config, clock }: Context,
  dbTransaction: DbTransaction,
  { id, passwordHash }: OperatorRow,
  totpCode: string,
): Promise<NewConsoleSession | SignInFailure> {
  // The row lock serializes concurrent attempts. The hash condition excludes a reset since the password check.
  const operator = await dbTransaction
    .selectFrom('operators')
    .selectAll()
    .where('id', '=', id)
    .where('passwordHash', '=', passwordHash)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!operator?.encryptedTotpSecret) {
    return { cause: 'wrongPassword' };
  }
  const now = clock.getNow();
  const totpSecret = decryptData(config.encryptionKey, operator.encryptedTotpSecret).toString();
  const totpStep = findTotpStep(totpSecret, totpCode, now);

  if (operator.lockedUntil && operator.lockedUntil > now) {
    // Reporting the lockout after a wrong code would confirm a guessed password.
    if (totpStep === null) {
      return { cause: 'locked' };
    }
    // Attempts are not counted during a lockout, so a correct guess must not work after it.
    const lastTotpStep = Math.max(totpStep, operator.lastTotpStep);
    await dbTransaction.updateTable('operators').set({ lastTotpStep }).where('id', '=', id).execute();
    const retryAfterSeconds = differenceInSeconds(operator.lockedUntil, now, { roundingMethod: 'ceil' });
    return { cause: 'locked', retryAfterSeconds };
  }
  if (totpStep === null) {
    await countWrongCode(dbTransaction, operator, now);
    return { cause: 'wrongCode' };
  }
  return totpStep > operator.lastTotpStep ? startSession(dbTransaction, id, totpStep, now) : { cause: 'reusedCode' };
}

/** Returns `operator` if it has `password`. It hashes in every case, so its duration does not reveal who has an account. */
async function checkPassword(
  { config }: Context,
  operator: OperatorRow | undefined,
  password: string,
): Promise<OperatorRow | SignInFailure> {
  if (!operator?.passwordHash) {
    await hashPassword(config, password);
    return { cause: operator ? 'inactiveAccount' : 'unknownEmail' };
  }
  return (await verifyPassword(config, operator.passwordHash, password)) ? operator : { cause: 'wrongPassword' };
}

export async function signIn(
  context: Context,
  { email, password, totpCode }: OperatorSignIn,
  ipAddress: string,
): Promise<NewConsoleSession> {
  const { database, clock } = context;
  await enforceIpLimit(context, ipAddress);
  await enforceRateLimit(context, ACCOUNT_LIMIT, `${getIpSubject(ipAddress)}:${email}`);
  const operator = await database.selectFrom('operators').selectAll().where('email', '=', email).executeTakeFirst();
  const passwordCheck = await checkPassword(context, operator, password);
  const actor = { operatorId: operator?.id ?? null, ipAddress };

  // The error is thrown after the commit, because a rollback would discard the failure count and the audit event.
  const result = await database.transaction().execute(async (dbTransaction) => {
    const attempt =
      'cause' in passwordCheck ? passwordCheck : await evaluateCode(context, dbTransaction, passwordCheck, totpCode);
    const cause = 'cause' in attempt ? attempt.cause : undefined;
    await recordAuditEvent(dbTransaction, actor, {
      action: cause ? 'session.signInFailure' : 'session.signIn',
      targetId: actor.operatorId,
      details: { cause },
      createdAt: clock.getNow(),
    });
    return attempt;
  });
  if ('cause' in result) {
    const { cause, retryAfterSeconds } = result;
    throw retryAfterSeconds
      ? new ApiError('operator_locked', `operatorId=${actor.operatorId} is locked`, { retryAfterSeconds })
      : new ApiError('wrong_credentials', `the sign-in failed with cause=${cause}`);
  }
  return result;
}
