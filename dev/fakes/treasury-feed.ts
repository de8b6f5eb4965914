import type { Context } from '@wallet/server/context.ts';
import { findRate, recordRateInput } from '@wallet/server/features/rates/index.ts';
import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';
import { subHours } from 'date-fns/subHours';
import pLimit from 'p-limit';
import type { StateStore } from '../database/state-store.ts';
import { getMarketCentsPerBtc } from './market-price.ts';

const HISTORY_HOURS = 24;
const HISTORY_STEP_MINUTES = 15;

export type FeedMode = { type: 'market' } | { type: 'fixed'; centsPerBtc: number } | { type: 'stopped' };

export interface FakeTreasuryFeed {
  getMode: () => FeedMode;
  /** Switches to `mode` and applies its price, whatever the step. */
  setMode: (mode: FeedMode) => Promise<void>;
  /** Posts the standing price for `time`, by default the current time, after any earlier ones that the chart lacks. */
  publishPrice: (time?: Date) => Promise<void>;
}

export async function createFakeTreasuryFeed(
  { database, clock }: Context,
  stateStore: StateStore,
): Promise<FakeTreasuryFeed> {
  let mode = await stateStore.loadState<FeedMode>('treasuryFeedMode', { type: 'market' });
  // A price from the previous mode must not be stored after the first price of the next one.
  const runSerially = pLimit(1);

  function postPrice(source: 'standingPrice' | 'confirmation', createdAt: Date): Promise<void> {
    return runSerially(async () => {
      if (mode.type === 'stopped') {
        return;
      }
      const centsPerBtc = mode.type === 'fixed' ? mode.centsPerBtc : getMarketCentsPerBtc(createdAt);
      await database
        .transaction()
        .execute((dbTransaction) => recordRateInput(dbTransaction, { source, centsPerBtc, createdAt }));
    });
  }

  return {
    getMode: () => mode,
    async setMode(nextMode) {
      mode = nextMode;
      await stateStore.saveState('treasuryFeedMode', mode);
      await postPrice('confirmation', clock.getNow());
    },
    async publishPrice(time = clock.getNow()) {
      const rate = await findRate(database, time);
      const lastTime = max([rate?.createdAt ?? 0, subHours(clock.getNow(), HISTORY_HOURS)]);
      let missedTime = addMinutes(lastTime, HISTORY_STEP_MINUTES);
      while (missedTime < time) {
        await postPrice('standingPrice', missedTime);
        missedTime = addMinutes(missedTime, HISTORY_STEP_MINUTES);
      }
      await postPrice('standingPrice', time);
    },
  };
}
