import type { FastifyRequest } from 'fastify';
import type { Context } from '../context.ts';
import { ApiError } from './api-error.ts';
import { getIpSubject } from './rate-limit.ts';
import type { Server } from './server.ts';

const WINDOW_MS = 60_000;

function getSubject(request: FastifyRequest): string {
  const { caller } = request;
  if (!caller) {
    // A connection that its client has reset has no remote address.
    return request.socket.remoteAddress ? getIpSubject(request.ip) : 'disconnected';
  }
  if ('userId' in caller) {
    return caller.userId;
  }
  if ('operatorId' in caller) {
    return caller.operatorId;
  }
  return caller.role === 'atm' ? caller.atmId : caller.role;
}

/**
 * Limits each caller's requests per clock minute. Call it after the access control.
 * The counts are in this process's memory, so the limit costs no query. `enforceRateLimit` counts across processes.
 */
export function registerRequestRateLimit(server: Server, { config, clock }: Context): void {
  const requestCounts = new Map<string, number>();
  let windowIndex = 0;

  server.addHook('preParsing', (request, _reply, _payload, done) => {
    if (request.routeClass === 'health') {
      done();
      return;
    }
    const nowMs = clock.getNow().getTime();
    if (Math.floor(nowMs / WINDOW_MS) !== windowIndex) {
      windowIndex = Math.floor(nowMs / WINDOW_MS);
      requestCounts.clear();
    }
    const subject = getSubject(request);
    const requestCount = (requestCounts.get(subject) ?? 0) + 1;
    requestCounts.set(subject, requestCount);

    const maxRequestCount = request.caller ? config.requestsPerMinutePerCaller : config.requestsPerMinutePerIp;
    if (requestCount > maxRequestCount) {
      const retryAfterSeconds = Math.ceil((WINDOW_MS - (nowMs % WINDOW_MS)) / 1000);
      done(
        new ApiError('rate_limited', `the caller exceeded maxRequestCount=${maxRequestCount}`, { retryAfterSeconds }),
      );
      return;
    }
    done();
  });
}
