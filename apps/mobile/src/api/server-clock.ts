import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { Clock } from '../device/device-services.ts';
import { createRequiredContext } from '../state/create-required-context.ts';

/** Smaller differences are network latency. Applying them would make countdowns jump. */
const MIN_CORRECTION_MS = 1000;

/** The server's time, estimated from its responses. Expiry times are compared with it, since a phone's clock can be wrong. */
interface ServerClock extends Clock {
  synchronizeTime: (serverTime: Date) => void;
}

export function createServerClock(deviceClock: Clock): ServerClock {
  let offsetMs = 0;
  return {
    getNow: () => addMilliseconds(deviceClock.getNow(), offsetMs),
    synchronizeTime(serverTime) {
      const measuredOffsetMs = serverTime.getTime() - deviceClock.getNow().getTime();
      if (Math.abs(measuredOffsetMs - offsetMs) >= MIN_CORRECTION_MS) {
        offsetMs = measuredOffsetMs;
      }
    },
  };
}

export const [ServerClockContext, useServerClock] = createRequiredContext<ServerClock>('ServerClock');
