import type { Clock } from '@wallet/server/clock.ts';
import { addSeconds } from 'date-fns/addSeconds';
import type { StateStore } from '../database/state-store.ts';

export interface SimulatedClock extends Clock {
  advanceTime: (seconds: number) => Promise<void>;
}

export function createFixedClock(now: Date): Clock {
  return { getNow: () => now };
}

/** Runs ahead of `baseClock` by an offset. The offset is stored, so time never moves backwards after a restart. */
export async function createSimulatedClock(baseClock: Clock, stateStore: StateStore): Promise<SimulatedClock> {
  let offsetSeconds = await stateStore.loadState('clockOffsetSeconds', 0);
  return {
    getNow: () => addSeconds(baseClock.getNow(), offsetSeconds),
    async advanceTime(seconds) {
      offsetSeconds += seconds;
      await stateStore.saveState('clockOffsetSeconds', offsetSeconds);
    },
  };
}
