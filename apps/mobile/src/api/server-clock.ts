import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { Clock } from '../device/device-services.ts';
import { createRequiredContext } from '../state/create-required-context.ts';
import { type KeyValueStorage, loadPersistedStore } from '../state/load-persisted-store.ts';

/** Smaller differences are network latency. Applying them would make countdowns jump. */
const MIN_CORRECTION_MS = 1000;

/** The server's time, estimated from its responses. Expiry times are compared with it, since a phone's clock can be wrong. */
export interface ServerClock extends Clock {
  synchronizeTime: (serverTime: Date) => void;
}

/** The offset from `deviceClock` is stored, so that countdowns are also correct after an offline start. */
export async function loadServerClock(deviceClock: Clock, storage: KeyValueStorage): Promise<ServerClock> {
  const store = await loadPersistedStore(storage, 'serverClock', { offsetMs: 0 });
  return {
    getNow: () => addMilliseconds(deviceClock.getNow(), store.getState().offsetMs),
    synchronizeTime(serverTime) {
      const offsetMs = serverTime.getTime() - deviceClock.getNow().getTime();
      if (Math.abs(offsetMs - store.getState().offsetMs) >= MIN_CORRECTION_MS) {
        // If the write fails, the offset still applies until the app closes.
        store.saveState({ offsetMs }).catch(() => undefined);
      }
    },
  };
}

export const [ServerClockContext, useServerClock] = createRequiredContext<ServerClock>('ServerClock');
