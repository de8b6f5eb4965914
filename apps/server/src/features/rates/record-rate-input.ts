import { isPlausibleRateStep } from '@wallet/domain';
import { type Insertable, sql } from 'kysely';
import type { DbTransaction } from '../../database/create-database.ts';
import type { Tables } from '../../database/tables/index.ts';
import { findRate } from './current-rate.ts';

type RateInput = Omit<Insertable<Tables['rateInputs']>, 'isApplied'>;

/**
 * Stores a price and returns whether it became the rate. An implausible step is stored unapplied, which makes the
 * rate stale, unless its source is `confirmation`.
 */
export async function recordRateInput(dbTransaction: DbTransaction, input: RateInput): Promise<boolean> {
  // Serializes writers, so each step is measured from its true predecessor. Readers are not blocked.
  await sql`select pg_advisory_xact_lock(hashtext('rate_inputs'))`.execute(dbTransaction);

  const rate = await findRate(dbTransaction, input.createdAt);
  const isApplied =
    !rate || input.source === 'confirmation' || isPlausibleRateStep(rate.centsPerBtc, input.centsPerBtc);
  await dbTransaction
    .insertInto('rateInputs')
    .values({ ...input, isApplied })
    .execute();
  return isApplied;
}
