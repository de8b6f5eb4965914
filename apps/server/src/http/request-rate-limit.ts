import type { FastifyRequest } from 'fastify';
import type { Clock } from '../clock.ts';
import type { Context } from '../context.ts';
import { ApiError } from './api-error.ts';
import { getIpSubject } from './rate-limit.ts';
import type { Server } from './server.ts';

// These counts are in this process's memory, so they cost no query. `enforceRateLimit` counts across processes.

const WINDOW_MS = 60_000;
const DENIAL_CODES = ['invalid_session', 'forbidden', 'pin_required'];

/** Returns a function that returns the counts of the current clock minute, by subject. */
function createMinuteCounts(clock: Clock): () => Map<string, number> {
  const counts = new Map<string, number>();
  let windowIndex = 0;
  return () => {
    const currentIndex = Math.floor(clock.getNow().getTime() / WINDOW_MS);
    if (currentIndex !== windowIndex) {
      windowIndex = currentIndex;
      counts.clear();
    }
    return counts;
  };
}

function incrementCount(counts: Map<string, number>, subject: string): number {
  const count = (counts.get(subject) ?? 0) + 1;
  counts.set(subject, count);
  return count;
}

function getAddressSubject(request: FastifyRequest): string {
  // A connection that its client has reset has no remote address.
  return request.socket.remoteAddress ? getIpSubject(request.ip) : 'disconnected';
}

function getSubject(request: FastifyRequest): string {
  const { caller } = request;
  if (!caller) {
    return getAddressSubject(request);
  }
  if ('userId' in caller) {
    // Each role has its own count, so a session without the PIN cannot use up the owner's requests.
    return `${caller.role}:${caller.userId}`;
  }
  if ('operatorId' in caller) {
    return caller.operatorId;
  }
  return caller.role === 'atm' ? caller.atmId : caller.role;
}

/** Limits each caller's requests per clock minute. Call it after the access control. */
export function registerRequestRateLimit(server: Server, { config, clock }: Context): void {
  const getRequestCounts = createMinuteCounts(clock);

  server.addHook('preParsing', (request, _reply, _payload, done) => {
    const maxRequestCount = request.caller ? config.requestsPerMinutePerCaller : config.requestsPerMinutePerIp;
    if (request.routeClass === 'health' || incrementCount(getRequestCounts(), getSubject(request)) <= maxRequestCount) {
      done();
      return;
    }
    const retryAfterSeconds = Math.ceil((WINDOW_MS - (clock.getNow().getTime() % WINDOW_MS)) / 1000);
    done(new ApiError('rate_limited', `the caller exceeded maxRequestCount=${maxRequestCount}`, { retryAfterSeconds }));
  });
}

/** Counts the requests that the access control denies. The result tells whether a request's address is at its limit. */
export function registerDenialCounts(server: Server, { config, clock }: Context): (request: FastifyRequest) => boolean {
  const getDenialCounts = createMinuteCounts(clock);

  server.addHook('onSend', (request, _reply, _payload, done) => {
    if (!request.caller && request.failure && DENIAL_CODES.includes(request.failure.code)) {
      incrementCount(getDenialCounts(), getAddressSubject(request));
    }
    done();
  });

  return (request) => {
    const denialCounts = getDenialCounts();
    return (
      denialCounts.size > 0 && (denialCounts.get(getAddressSubject(request)) ?? 0) >= config.requestsPerMinutePerIp
    );
  };
}
