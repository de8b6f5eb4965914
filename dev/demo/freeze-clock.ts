import type { DevContext } from '../dev-context.ts';

/** Returns a copy of `context` whose clock always returns `time`. */
export function freezeClock(context: DevContext, time: Date): DevContext {
  return { ...context, clock: { ...context.clock, getNow: () => time } };
}
