import { type ConversionDirection, DAILY_CONVERSION_LIMIT_CENTS, getStartOfLocalDay } from '@wallet/domain';
import { millisecondsInHour } from 'date-fns/constants';
import type { Context } from '../../context.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { addUsage, getUsedCents, type UsageCounter } from '../../ledger/limit-usage.ts';

interface ConversionAmounts {
  walletId: string;
  direction: ConversionDirection;
  inputAmount: number;
  outputAmount: number;
}

/** Returns the total of `counter` before `changeCents`. */
type ReadUsage = (counter: UsageCounter, changeCents: number) => Promise<number>;

async function enforceLimits(
  { config, clock }: Context,
  conversion: ConversionAmounts,
  readUsage: ReadUsage,
): Promise<void> {
  const now = clock.getNow();
  const { walletId, direction } = conversion;
  const usdCents = direction === 'usdToBtc' ? conversion.inputAmount : conversion.outputAmount;

  const dailyCounter = { key: `conversion:${walletId}`, periodStart: getStartOfLocalDay(now) };
  const remainingCents = DAILY_CONVERSION_LIMIT_CENTS - (await readUsage(dailyCounter, usdCents));
  if (usdCents > remainingCents) {
    throw new ApiError('conversion_limit_exceeded', `usdCents=${usdCents} exceeds remainingCents=${remainingCents}`, {
      remainingCents,
    });
  }

  const hourStart = new Date(now.getTime() - (now.getTime() % millisecondsInHour));
  const netChangeCents = direction === 'usdToBtc' ? usdCents : -usdCents;
  const netCents = (await readUsage({ key: 'netConversion', periodStart: hourStart }, netChangeCents)) + netChangeCents;
  if (Math.abs(netCents) > config.hourlyNetConversionLimitCents) {
    throw new ApiError('conversion_capacity_exceeded', `netCents=${netCents} exceeds the system-wide hourly limit`);
  }
}

/** Throws if `conversion` would exceed the wallet's daily limit or the system's hourly net limit. Changes nothing. */
export function checkConversionLimits(context: Context, conversion: ConversionAmounts): Promise<void> {
  return enforceLimits(context, conversion, (counter) => getUsedCents(context.database, counter));
}

/** `checkConversionLimits`, under row locks, that also counts `conversion` towards both limits. */
export function consumeConversionLimits(
  context: Context,
  dbTransaction: DbTransaction,
  conversion: ConversionAmounts,
): Promise<void> {
  return enforceLimits(context, conversion, (counter, changeCents) => addUsage(dbTransaction, counter, changeCents));
}
