import type { Page } from '@wallet/api';
import type { PageQuery, RateInput } from '@wallet/api/console';
import { isPlausibleRateStep, isRateExpired, toUsdPerBtc } from '@wallet/domain';
import { type Insertable, type Selectable, sql } from 'kysely';
import type { Database, DbTransaction } from '../../database/create-database.ts';
import type { Tables } from '../../database/tables/index.ts';
import { ApiError } from '../../http/api-error.ts';
import { buildPage, DEFAULT_PAGE_SIZE } from '../../http/build-page.ts';
import { findRate } from './current-rate.ts';

type NewRateInput = Omit<Insertable<Tables['rateInputs']>, 'isApplied'>;

/** A feed keeps posting while an operator decides, so a later refused price this close does not void a confirmation. */
const CONFIRMATION_TOLERANCE_PERCENT = 1;

function toRateInput({ id, source, centsPerBtc, isApplied, createdAt }: Selectable<Tables['rateInputs']>): RateInput {
  return { id: String(id), source, usdPerBtc: toUsdPerBtc(centsPerBtc), isApplied, createdAt: createdAt.toISOString() };
}

/** Serializes writers, so each step is measured from its true predecessor. Readers are not blocked. */
async function lockRateInputs(dbTransaction: DbTransaction): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('rate_inputs'))`.execute(dbTransaction);
}

/** Stores a price. An implausible step is stored unapplied, which makes the rate stale, unless it is a confirmation. */
export async function recordRateInput(dbTransaction: DbTransaction, input: NewRateInput): Promise<RateInput> {
  await lockRateInputs(dbTransaction);
  const rate = await findRate(dbTransaction, input.createdAt);
  const isApplied =
    !rate || input.source === 'confirmation' || isPlausibleRateStep(rate.centsPerBtc, input.centsPerBtc);
  const row = await dbTransaction
    .insertInto('rateInputs')
    .values({ ...input, isApplied })
    .returningAll()
    .executeTakeFirstOrThrow();
  return toRateInput(row);
}

/** Makes the price of the refused input `id` the rate, unless it has expired or a different price has followed it. */
export async function confirmRateInput(dbTransaction: DbTransaction, id: number, now: Date): Promise<RateInput> {
  await lockRateInputs(dbTransaction);
  const { centsPerBtc, createdAt } = await dbTransaction
    .selectFrom('rateInputs')
    .selectAll()
    .where((builder) => builder.and({ id, isApplied: false }))
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `rateInputId=${id} is not a refused input`));
  const supersedingInput = await dbTransaction
    .selectFrom('rateInputs')
    .select('id')
    .where('id', '>', id)
    .where(
      sql<boolean>`(
      is_applied or abs(cents_per_btc - ${centsPerBtc}) * 100 > ${centsPerBtc * CONFIRMATION_TOLERANCE_PERCENT}
    )`,
    )
    .limit(1)
    .executeTakeFirst();
  if (supersedingInput || isRateExpired(createdAt, now)) {
    throw new ApiError('rate_input_superseded', `rateInputId=${id} has expired or is superseded`);
  }
  return recordRateInput(dbTransaction, { source: 'confirmation', centsPerBtc, createdAt: now });
}

export async function listRateInputs(
  database: Database,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery,
): Promise<Page<RateInput>> {
  const query = database
    .selectFrom('rateInputs')
    .selectAll()
    .orderBy('id', 'desc')
    .limit(limit + 1);
  const rows = await (cursor ? query.where('id', '<', Number(cursor)) : query).execute();
  return buildPage(rows.map(toRateInput), limit);
}
