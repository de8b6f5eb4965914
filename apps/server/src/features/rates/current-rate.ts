import type { LatestRate, RateSnapshot } from '@wallet/api';
import { isRateExpired, toUsdPerBtc } from '@wallet/domain';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';

export interface SnapshotRow {
  centsPerBtc: number;
  createdAt: Date;
}

interface Rate extends SnapshotRow {
  isStale: boolean;
}

export function toRateSnapshot({ centsPerBtc, createdAt }: SnapshotRow): RateSnapshot {
  return { usdPerBtc: toUsdPerBtc(centsPerBtc), fetchedAt: createdAt.toISOString() };
}

/** Returns the last applied price, or null before the first. It is stale if it is old or a later input was refused. */
export async function findRate(database: Database, now: Date): Promise<Rate | null> {
  const row = await database
    .selectFrom('rateInputs')
    .select(['centsPerBtc', 'createdAt', sql<boolean>`id = (select max(id) from rate_inputs)`.as('isLatestInput')])
    .where('isApplied', '=', true)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!row) {
    return null;
  }
  const { centsPerBtc, createdAt, isLatestInput } = row;
  return { centsPerBtc, createdAt, isStale: !isLatestInput || isRateExpired(createdAt, now) };
}

export async function findFreshCentsPerBtc(database: Database, now: Date): Promise<number | null> {
  const rate = await findRate(database, now);
  return rate && !rate.isStale ? rate.centsPerBtc : null;
}

export async function getFreshCentsPerBtc(database: Database, now: Date): Promise<number> {
  const centsPerBtc = await findFreshCentsPerBtc(database, now);
  if (centsPerBtc === null) {
    throw new ApiError('rate_unavailable', 'the rate is stale or absent');
  }
  return centsPerBtc;
}

export async function getLatestRate({ database, clock }: Context): Promise<LatestRate> {
  const rate = await findRate(database, clock.getNow());
  if (!rate) {
    throw new ApiError('rate_unavailable', 'the treasury has not posted a price');
  }
  return { ...toRateSnapshot(rate), isStale: rate.isStale };
}
