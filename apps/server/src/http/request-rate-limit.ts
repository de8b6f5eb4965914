import type { FastifyRequest } from 'fastify';
import type { Context } from '../context.ts';
import { ApiError } from './api-error.ts';
import { getIpSubject } from './rate-limit.ts';
import type { Server } from './server.ts';

const WINDOW_MS = 60_000;

function getSubject(request: FastifyRequest): string {
  const { caller } = request;
  if (caller && 'userId' in caller) {
    return caller.userId;
  }
  if (caller && 'atmId' in caller) {
    return caller.atmId;
  }
  return `${caller?.role ?? 'public'}:${getIpSubject(request.ip)}`;
}

/**
 * Limits each caller's requests per clock minute. Call it after the access control.
 * The counts are in this process's memory, so the limit costs no query. `enforceRateLimit` counts across processes.
 */
export function registerRequestRateLimit(server: Server, { config, clock }: Context): void {
  const requestCounts = new Map<string, number>();
  let windowIndex = 0;

  server.addHook('preParsing', (request, _reply, _payload, done) => {
    // A closed socket has no remote address.
    if (request.routeClass === 'health' || request.socket.destroyed) {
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
