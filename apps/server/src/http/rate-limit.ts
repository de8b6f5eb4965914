import { addSeconds } from 'date-fns/addSeconds';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';
import type { Context } from '../context.ts';
import { batchReads } from '../database/batching.ts';
import { ApiError } from './api-error.ts';

export interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowSeconds: number;
}

function buildLimitError(limit: RateLimit, expiresAt: Date, now: Date): ApiError {
  return new ApiError('rate_limited', `limit=${limit.name} exceeded maxRequestCount=${limit.maxRequestCount}`, {
    retryAfterSeconds: differenceInSeconds(expiresAt, now, { roundingMethod: 'ceil' }),
  });
}

/** Counts one request by `subject` in a window that starts at its first request. Throws `rate_limited` above `limit`. */
export async function enforceRateLimit({ database, clock }: Context, limit: RateLimit, subject: string): Promise<void> {
  const now = clock.getNow();
  const { requestCount, expiresAt } = await database
    .insertInto('rateLimits')
    .values({ key: `${limit.name}:${subject}`, requestCount: 1, expiresAt: addSeconds(now, limit.windowSeconds) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        requestCount: sql`case when rate_limits.expires_at > ${now} then rate_limits.request_count + 1 else 1 end`,
        expiresAt: sql`case when rate_limits.expires_at > ${now} then rate_limits.expires_at else excluded.expires_at end`,
      }),
    )
    .returning(['requestCount', 'expiresAt'])
    .executeTakeFirstOrThrow();

  if (requestCount > limit.maxRequestCount) {
    throw buildLimitError(limit, expiresAt, now);
  }
}

const findWindow = batchReads(async (database, keys: readonly string[]) => {
  const rows = await database
    .selectFrom('rateLimits')
    .selectAll()
    .where(sql<boolean>`key = any(${keys})`)
    .execute();
  return keys.map((key) => rows.find((row) => row.key === key));
});

/** Throws `rate_limited` if `subject` has no request left under `limit`. Counts nothing. */
export async function checkRateLimit({ database, clock }: Context, limit: RateLimit, subject: string): Promise<void> {
  const now = clock.getNow();
  const window = await findWindow(database, `${limit.name}:${subject}`);
  if (window && window.requestCount >= limit.maxRequestCount && window.expiresAt > now) {
    throw buildLimitError(limit, window.expiresAt, now);
  }
}

/** Returns the rate limit subject for `ipAddress`. One IPv6 subscriber controls a whole /64 network. */
export function getIpSubject(ipAddress: string): string {
  const address = ipaddr.process(ipAddress);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

export async function deleteExpiredRateLimits({ database, clock }: Context): Promise<void> {
  await database.deleteFrom('rateLimits').where('expiresAt', '<=', clock.getNow()).execute();
}
