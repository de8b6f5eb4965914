import { sql } from 'kysely';
import type { Database, DbTransaction } from '../database/create-database.ts';

/** Identifies a running total: one limit, for one subject, in one period. */
export interface UsageCounter {
  key: string;
  periodStart: Date;
}

export async function getUsedCents(database: Database, { key, periodStart }: UsageCounter): Promise<number> {
  const row = await database
    .selectFrom('limitUsage')
    .select('usedCents')
    .where('key', '=', key)
    .where('periodStart', '=', periodStart)
    .executeTakeFirst();
  return row?.usedCents ?? 0;
}

export interface LimitStatus {
  limitCents: number;
  remainingCents: number;
}

export async function getLimitStatus(
  database: Database,
  counter: UsageCounter,
  limitCents: number,
): Promise<LimitStatus> {
  return { limitCents, remainingCents: Math.max(0, limitCents - (await getUsedCents(database, counter))) };
}

/**
 * Adds `changeCents` to `counter` and returns its previous total.
 * The row stays locked until the commit, so concurrent requests cannot pass a limit together.
 */
export async function addUsage(
  dbTransaction: DbTransaction,
  counter: UsageCounter,
  changeCents: number,
): Promise<number> {
  const { usedCents } = await dbTransaction
    .insertInto('limitUsage')
    .values({ ...counter, usedCents: changeCents })
    .onConflict((conflict) =>
      conflict.columns(['key', 'periodStart']).doUpdateSet({ usedCents: sql`limit_usage.used_cents + ${changeCents}` }),
    )
    .returning('usedCents')
    .executeTakeFirstOrThrow();
  return usedCents - changeCents;
}
