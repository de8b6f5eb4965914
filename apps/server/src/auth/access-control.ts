import type { OperatorRole } from '@wallet/api/console';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context.ts';
import { computeHash, isSameDigest } from '../crypto/secrets.ts';
import { ApiError } from '../http/api-error.ts';
import type { Server } from '../http/server.ts';
import { ATM_CREDENTIAL_PREFIX, authenticateAtm } from './atm-credentials.ts';
import { OPERATOR_TOKEN_PREFIX, type OperatorSession, requireOperatorSession } from './operator-sessions.ts';
import { requireSession, type Session, type SessionRole } from './sessions.ts';

type Role = SessionRole | OperatorRole | 'treasury' | 'atm';
type Caller = Session | OperatorSession | { role: 'treasury' } | { role: 'atm'; atmId: string };

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. A route that omits this denies everyone. */
    roles?: readonly Role[] | 'public';
  }
  interface FastifyRequest {
    caller: Caller | null;
  }
}

async function authenticateCaller(context: Context, request: FastifyRequest, treasuryKeyHash: Buffer): Promise<Caller> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) {
    throw new ApiError('invalid_session', 'the Authorization header has no bearer token');
  }
  if (isSameDigest(computeHash(token), treasuryKeyHash)) {
    return { role: 'treasury' };
  }
  if (token.startsWith(ATM_CREDENTIAL_PREFIX)) {
    return { role: 'atm', atmId: await authenticateAtm(context.database, token) };
  }
  if (token.startsWith(OPERATOR_TOKEN_PREFIX)) {
    return requireOperatorSession(context, token, request);
  }
  return requireSession(context, token);
}

/** Enforces `config.roles` on every route, before the request body is read. */
export function registerAccessControl(server: Server, context: Context): void {
  const treasuryKeyHash = computeHash(context.config.treasuryApiKey);
  server.decorateRequest('caller', null);

  server.addHook('preParsing', async (request) => {
    const { roles = [] } = request.routeOptions.config;
    if (roles === 'public' || request.is404) {
      return;
    }
    const caller = await authenticateCaller(context, request, treasuryKeyHash);
    if (!roles.includes(caller.role)) {
      const code = caller.role === 'lockedUser' && roles.includes('user') ? 'pin_required' : 'forbidden';
      throw new ApiError(code, `role=${caller.role} is not in roles=${roles.join()}`);
    }
    request.caller = caller;
  });
}

/** Returns the caller's session, in a route whose roles are all session roles. */
export function getSession({ caller, routeOptions }: FastifyRequest): Session {
  if (!caller || !('userId' in caller)) {
    throw new Error(`route=${routeOptions.url} reads the session but allows a caller without one`);
  }
  return caller;
}

/** Returns the calling operator, in a route whose roles are all operator roles. */
export function getOperator({ caller, routeOptions }: FastifyRequest): OperatorSession {
  if (!caller || !('operatorId' in caller)) {
    throw new Error(`route=${routeOptions.url} reads the operator but allows another caller`);
  }
  return caller;
}

/** Returns the calling machine's id, in a route whose only role is `atm`. */
export function getAtmId({ caller, routeOptions }: FastifyRequest): string {
  if (caller?.role !== 'atm') {
    throw new Error(`route=${routeOptions.url} reads the ATM id but allows another caller`);
  }
  return caller.atmId;
}
