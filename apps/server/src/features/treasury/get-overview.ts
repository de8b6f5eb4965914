import type { TreasuryOverview } from '@wallet/api/console';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { Context } from '../../context.ts';
import { getTreasuryBalances } from '../../ledger/accounts.ts';
import { getOverdraft } from '../../ledger/repay-overdrafts.ts';
import { getHourlyNetCents } from '../conversions/index.ts';
import { findRate, getRateHistory, listRateInputs, toRateSnapshot } from '../rates/index.ts';

export async function getTreasuryOverview(context: Context): Promise<TreasuryOverview> {
  const { database, clock, config } = context;
  const now = clock.getNow();
  const rate = await findRate(database, now);
  const [latestInput] = (await listRateInputs(database, { limit: 1 })).items;
  return {
    rate: rate && {
      ...toRateSnapshot(rate),
      isStale: rate.isStale,
      ageSeconds: differenceInSeconds(now, rate.createdAt),
    },
    history: (await getRateHistory(context)).items,
    refusedInput: latestInput && !latestInput.isApplied ? latestInput : null,
    inventory: await getTreasuryBalances(database),
    overdraft: { usdCents: await getOverdraft(database, 'USD'), btcSats: await getOverdraft(database, 'BTC') },
    hourlyNetCents: await getHourlyNetCents(database, now),
    hourlyNetLimitCents: config.hourlyNetConversionLimitCents,
  };
}
