import { vi } from 'vitest';

/** Retries `assertCondition` until it passes, and returns its result. */
export function waitUntil(assertCondition) {
  return vi.waitFor(assertCondition, { timeout: 30_000, interval: 20 });
}
