import type { DevContext } from '../dev-context.ts';

/** Runs the worker's `task` before the route responds. While the node is offline, the worker catches up later. */
export async function updateLedger(context: DevContext, task: (context: DevContext) => Promise<void>): Promise<void> {
  if (context.fakes.lnd.isOnline()) {
    await task(context);
  }
}
