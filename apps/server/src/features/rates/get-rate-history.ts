import type { RateHistory } from '@wallet/api';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { findRate, type SnapshotRow, toRateSnapshot } from './current-rate.ts';

const RANGE_HOURS = 24;
const BUCKET_MINUTES = 15;

/** Returns the last snapshot of each bucket, with one index lookup per bucket at any update frequency. */
export async function getRateHistory({ database, clock }: Context): Promise<RateHistory> {
  const now = clock.getNow();
  const rangeStart = subHours(now, RANGE_HOURS);
  const firstBucketStart = roundToNearestMinutes(rangeStart, { nearestTo: BUCKET_MINUTES, roundingMethod: 'floor' });
  const bucketLength = sql`make_interval(mins => ${BUCKET_MINUTES})`;

  const { rows } = await sql<SnapshotRow>`
    select snapshot.*
    from generate_series(${firstBucketStart}::timestamptz, ${now}, ${bucketLength}) as bucket_start
    cross join lateral (
      select cents_per_btc, created_at from rate_inputs
      where is_applied and created_at >= greatest(bucket_start, ${rangeStart}) and created_at < bucket_start + ${bucketLength}
      order by created_at desc, id desc
      limit 1
    ) as snapshot
    order by bucket_start
  `.execute(database);
  const rate = await findRate(database, now);
  return { items: rows.map(toRateSnapshot), nextCursor: null, isStale: rate?.isStale ?? true };
}
