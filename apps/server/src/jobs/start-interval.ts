import { setTimeout as waitFor } from 'node:timers/promises';
import type { Logger } from 'pino';

/** Runs `task` repeatedly, `intervalMs` after each completion. The returned function stops it and awaits the last run. */
export function startInterval(
  task: () => Promise<void>,
  intervalMs: number,
  logger: Logger,
  { initialDelayMs = intervalMs } = {},
): () => Promise<void> {
  const abortController = new AbortController();
  const { signal } = abortController;

  async function runUntilAborted(): Promise<void> {
    let delayMs = initialDelayMs;
    while (await waitFor(delayMs, true, { signal }).catch(() => false)) {
      delayMs = intervalMs;
      await task().catch((error: unknown) => logger.error({ err: error }, 'a periodic task failed'));
    }
  }

  const completion = runUntilAborted();
  return () => {
    abortController.abort();
    return completion;
  };
}
