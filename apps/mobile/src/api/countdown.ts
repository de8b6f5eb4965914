import { useSyncExternalStore } from 'react';
import type { Clock } from '../device/device-services.ts';
import { useServerClock } from './server-clock.ts';

const TICK_INTERVAL_MS = 250;

function subscribeToTicks(onTick: () => void): () => void {
  const intervalId = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Returns `selectValue` of the server's time, and re-renders the caller only when that value changes. */
export function useTimeValue<Value extends number | boolean>(selectValue: (now: Date) => Value, clock?: Clock): Value {
  const serverClock = useServerClock();
  return useSyncExternalStore(subscribeToTicks, () => selectValue((clock ?? serverClock).getNow()));
}

/** Counts down to `deadline`, in whole seconds, on the server's clock unless `clock` is given. */
export function useRemainingSeconds(deadline: Date | string, clock?: Clock): number {
  return useTimeValue((now) => Math.max(0, Math.ceil((new Date(deadline).getTime() - now.getTime()) / 1000)), clock);
}

/** Returns true until `deadline`, and false if there is none. */
export function useIsBefore(deadline: string | null | undefined): boolean {
  return useTimeValue((now) => now < new Date(deadline ?? 0));
}
