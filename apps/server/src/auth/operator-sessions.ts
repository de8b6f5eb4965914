import { OPERATOR_IDLE_TIMEOUT_MINUTES, type OperatorRole } from '@wallet/api/console';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { min } from 'date-fns/min';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context.ts';
import { computeHash, generateToken } from '../crypto/secrets.ts';
import type { Database } from '../database/create-database.ts';
import { ApiError } from '../http/api-error.ts';

/** The period is outside the Base64url alphabet, so no user's token has this prefix. */
export const OPERATOR_TOKEN_PREFIX = 'operator.';
const SESSION_LIFETIME_HOURS = 8;
const READ_METHODS = ['GET', 'HEAD'];

export interface OperatorSession {
  sessionId: string;
  operatorId: string;
  role: OperatorRole;
  fullName: string;
  sponsorId: string | null;
  /** The address of the current request. */
  ipAddress: string;
  expiresAt: Date;
}

/** Creates a session and returns its token. Only the token's hash is stored. */
export async function createOperatorSession(
  database: Database,
  operatorId: string,
  now: Date,
): Promise<{ token: string; expiresAt: Date }> {
  const token = OPERATOR_TOKEN_PREFIX + generateToken();
  const expiresAt = addMinutes(now, OPERATOR_IDLE_TIMEOUT_MINUTES);
  await database
    .deleteFrom('operatorSessions')
    .where('operatorId', '=', operatorId)
    .where('expiresAt', '<=', now)
    .execute();
  await database
    .insertInto('operatorSessions')
    .values({ operatorId, tokenHash: computeHash(token), createdAt: now, expiresAt })
    .execute();
  return { token, expiresAt };
}

/** Returns the session of `token`. A read does not restart the idle timeout, because an unattended page polls. */
export async function requireOperatorSession(
  { database, clock }: Context,
  token: string,
  { method, ip: ipAddress }: Pick<FastifyRequest, 'method' | 'ip'>,
): Promise<OperatorSession> {
  const now = clock.getNow();
  const { createdAt, ...session } = await database
    .selectFrom('operatorSessions')
    .innerJoin('operators', 'operators.id', 'operatorSessions.operatorId')
    .select(['operatorSessions.id as sessionId', 'operatorSessions.createdAt', 'expiresAt'])
    .select(['operatorId', 'role', 'fullName', 'sponsorId'])
    .where('tokenHash', '=', computeHash(token))
    .where('expiresAt', '>', now)
    .where('status', '=', 'active')
    .executeTakeFirstOrThrow(
      () => new ApiError('invalid_session', 'the operator token is unknown, revoked or expired'),
    );
  if (READ_METHODS.includes(method)) {
    return { ...session, ipAddress };
  }
  const expiresAt = min([addMinutes(now, OPERATOR_IDLE_TIMEOUT_MINUTES), addHours(createdAt, SESSION_LIFETIME_HOURS)]);
  await database.updateTable('operatorSessions').set({ expiresAt }).where('id', '=', session.sessionId).execute();
  return { ...session, ipAddress, expiresAt };
}

export async function revokeOperatorSessions(database: Database, operatorId: string): Promise<void> {
  await database.deleteFrom('operatorSessions').where('operatorId', '=', operatorId).execute();
}
