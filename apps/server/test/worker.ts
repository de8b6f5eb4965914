import { runDueWork } from '../src/create-worker.ts';
import { advanceTime, testContext } from './test-server.ts';

/** Advances the clock by `duration`, then runs the background work that is due. */
export async function runWorkerAfter(duration) {
  await advanceTime(duration);
  await runDueWork(testContext);
}
