import {
  type ConversionDirection,
  DAILY_CONVERSION_LIMIT_CENTS,
  getStartOfLocalDay,
  getStartOfLocalHour,
} from '@wallet/domain';
import { sql } from 'kysely';
import { assertNotPaused } from '../../auth/pauses.ts';
import type { Context } from '../../context.ts';
import type { Database, DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { getTreasuryBalances } from '../../ledger/accounts.ts';
import {
  addUsage,
  getLimitStatus,
  getUsedCents,
  type LimitStatus,
  type UsageCounter,
} from '../../ledger/limit-usage.ts';

export interface ConversionAmounts {
  walletId: string;
  direction: ConversionDirection;
  inputAmount: number;
  outputAmount: number;
}

function getDailyCounter(walletId: string, now: Date): UsageCounter {
  return { key: `conversion:${walletId}`, periodStart: getStartOfLocalDay(now) };
}

function getHourlyCounter(now: Date): UsageCounter {
  return { key: 'netConversion', periodStart: getStartOfLocalHour(now) };
}

/** Returns what `conversion` adds to its wallet's daily total and to the system's hourly net total. */
function getUsage({ direction, inputAmount, outputAmount }: ConversionAmounts): { usdCents: number; netCents: number } {
  return direction === 'usdToBtc'
    ? { usdCents: inputAmount, netCents: inputAmount }
    : { usdCents: outputAmount, netCents: -outputAmount };
}

function assertWithinDailyLimit(usedCents: number, usdCents: number): void {
  const remainingCents = Math.max(0, DAILY_CONVERSION_LIMIT_CENTS - usedCents);
  if (usdCents > remainingCents) {
    throw new ApiError('conversion_limit_exceeded', `usdCents=${usdCents} exceeds remainingCents=${remainingCents}`, {
      remainingCents,
    });
  }
}

/** Returns what the pending payments from dollars have added to the net total of the hour of `now`. */
async function sumPendingPurchaseCents(database: Database, now: Date): Promise<number> {
  const { usdCents } = await database
    .selectFrom('reservations')
    .innerJoin('transactions', 'transactions.id', 'reservations.transactionId')
    .select(sql<number>`coalesce(sum(reservations.amount), 0)::bigint`.as('usdCents'))
    .where('reservations.status', '=', 'open')
    .where('escrowAmount', 'is not', null)
    .where('reservations.currency', '=', 'USD')
    .where('createdAt', '>=', getStartOfLocalHour(now))
    .executeTakeFirstOrThrow();
  return usdCents;
}

/** Paid charges can take the net total past the limit. A conversion that reduces it is then still allowed. */
async function checkHourlyLimit(
  { config }: Context,
  database: Database,
  { previousNetCents, changeCents, now }: { previousNetCents: number; changeCents: number; now: Date },
): Promise<void> {
  // A pending purchase of bitcoin can still be refunded, so it does not offset a sale.
  const refundableCents = changeCents < 0 ? await sumPendingPurchaseCents(database, now) : 0;
  const netCents = previousNetCents - refundableCents + changeCents;
  if (netCents * Math.sign(changeCents) > config.hourlyNetConversionLimitCents) {
    throw new ApiError('conversion_capacity_exceeded', `netCents=${netCents} exceeds the system-wide hourly limit`);
  }
}

/** Returns the dollars that all users have converted to bitcoin in the hour of `now`, minus those converted back. */
export function getHourlyNetCents(database: Database, now: Date): Promise<number> {
  return getUsedCents(database, getHourlyCounter(now));
}

export function getConversionLimit(database: Database, walletId: string, now: Date): Promise<LimitStatus> {
  return getLimitStatus(database, getDailyCounter(walletId, now), DAILY_CONVERSION_LIMIT_CENTS);
}

export async function checkInventory(
  database: Database,
  { direction, outputAmount }: ConversionAmounts,
): Promise<void> {
  const { usdCents, btcSats } = await getTreasuryBalances(database);
  const inventory = direction === 'usdToBtc' ? btcSats : usdCents;
  if (outputAmount > inventory) {
    throw new ApiError('conversion_capacity_exceeded', `outputAmount=${outputAmount} exceeds inventory=${inventory}`);
  }
}

/**
 * Throws if conversions are paused, if `conversion` would exceed its wallet's daily limit, or if `systemTotal` would
 * exceed the hourly net limit or the inventory. `systemTotal` is `conversion` together with any that are promised to
 * other wallets. Changes nothing.
 */
export async function checkConversionCapacity(
  context: Context,
  database: Database,
  conversion: ConversionAmounts,
  { systemTotal = conversion, now = context.clock.getNow() }: { systemTotal?: ConversionAmounts; now?: Date } = {},
): Promise<void> {
  await assertNotPaused(database, 'conversion');
  const usedCents = await getUsedCents(database, getDailyCounter(conversion.walletId, now));
  assertWithinDailyLimit(usedCents, getUsage(conversion).usdCents);
  const previousNetCents = await getHourlyNetCents(database, now);
  await checkHourlyLimit(context, database, { previousNetCents, changeCents: getUsage(systemTotal).netCents, now });
  await checkInventory(database, systemTotal);
}

/** Serializes conversions until the commit. To prevent deadlocks, take this lock before that of any account. */
export async function lockConversionLimits(dbTransaction: DbTransaction, walletId: string, now: Date): Promise<void> {
  await addUsage(dbTransaction, getDailyCounter(walletId, now), 0);
  await addUsage(dbTransaction, getHourlyCounter(now), 0);
}

/** Counts a conversion towards both limits, even if it exceeds them. Negative amounts undo an earlier count. */
export async function countConversion(
  dbTransaction: DbTransaction,
  conversion: ConversionAmounts,
  now: Date,
): Promise<void> {
  const { usdCents, netCents } = getUsage(conversion);
  await addUsage(dbTransaction, getDailyCounter(conversion.walletId, now), usdCents);
  await addUsage(dbTransaction, getHourlyCounter(now), netCents);
}

/** Counts `conversion` towards both limits, under row locks. Throws if it exceeds either, or during a pause. */
export async function consumeConversionLimits(
  context: Context,
  dbTransaction: DbTransaction,
  conversion: ConversionAmounts,
  now: Date,
): Promise<void> {
  await assertNotPaused(dbTransaction, 'conversion');
  const { usdCents, netCents } = getUsage(conversion);
  assertWithinDailyLimit(await addUsage(dbTransaction, getDailyCounter(conversion.walletId, now), usdCents), usdCents);
  const previousNetCents = await addUsage(dbTransaction, getHourlyCounter(now), netCents);
  await checkHourlyLimit(context, dbTransaction, { previousNetCents, changeCents: netCents, now });
}
