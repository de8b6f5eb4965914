import {
  type ConversionDirection,
  DAILY_CONVERSION_LIMIT_CENTS,
  getStartOfLocalDay,
  getStartOfLocalHour,
} from '@wallet/domain';
import type { Context } from '../../context.ts';
import type { Database, DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { getTreasuryBalances } from '../../ledger/accounts.ts';
import { addUsage, getUsedCents, type UsageCounter } from '../../ledger/limit-usage.ts';

interface ConversionAmounts {
  walletId: string;
  direction: ConversionDirection;
  inputAmount: number;
  outputAmount: number;
}

/** Returns the total of `counter` before `changeCents`. */
type ReadUsage = (counter: UsageCounter, changeCents: number) => Promise<number>;

type Usage = [counter: UsageCounter, changeCents: number];

/** Returns what `conversion` adds to its wallet's daily total and to the system's hourly net total. */
function getUsage(conversion: ConversionAmounts, now: Date): { daily: Usage; hourly: Usage } {
  const isPurchase = conversion.direction === 'usdToBtc';
  const usdCents = isPurchase ? conversion.inputAmount : conversion.outputAmount;
  return {
    daily: [{ key: `conversion:${conversion.walletId}`, periodStart: getStartOfLocalDay(now) }, usdCents],
    hourly: [{ key: 'netConversion', periodStart: getStartOfLocalHour(now) }, isPurchase ? usdCents : -usdCents],
  };
}

async function enforceLimits(
  { config, clock }: Context,
  conversion: ConversionAmounts,
  readUsage: ReadUsage,
): Promise<void> {
  const { daily, hourly } = getUsage(conversion, clock.getNow());

  const [dailyCounter, usdCents] = daily;
  const remainingCents = DAILY_CONVERSION_LIMIT_CENTS - (await readUsage(dailyCounter, usdCents));
  if (usdCents > remainingCents) {
    throw new ApiError('conversion_limit_exceeded', `usdCents=${usdCents} exceeds remainingCents=${remainingCents}`, {
      remainingCents,
    });
  }

  const [hourlyCounter, netChangeCents] = hourly;
  const netCents = (await readUsage(hourlyCounter, netChangeCents)) + netChangeCents;
  if (Math.abs(netCents) > config.hourlyNetConversionLimitCents) {
    throw new ApiError('conversion_capacity_exceeded', `netCents=${netCents} exceeds the system-wide hourly limit`);
  }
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

/** Throws if `conversion` would exceed its wallet's daily limit, the hourly net limit or the inventory. Changes nothing. */
export async function checkConversionCapacity(
  context: Context,
  database: Database,
  conversion: ConversionAmounts,
): Promise<void> {
  await enforceLimits(context, conversion, (counter) => getUsedCents(database, counter));
  await checkInventory(database, conversion);
}

/** Counts a conversion that was promised earlier towards both limits, even if it exceeds them. */
export async function countConversion(
  dbTransaction: DbTransaction,
  conversion: ConversionAmounts,
  now: Date,
): Promise<void> {
  const { daily, hourly } = getUsage(conversion, now);
  await addUsage(dbTransaction, ...daily);
  await addUsage(dbTransaction, ...hourly);
}

/** Counts `conversion` towards both limits, under row locks. Throws if it exceeds either. */
export function consumeConversionLimits(
  context: Context,
  dbTransaction: DbTransaction,
  conversion: ConversionAmounts,
): Promise<void> {
  return enforceLimits(context, conversion, (counter, changeCents) => addUsage(dbTransaction, counter, changeCents));
}
