import { setTimeout as waitFor } from 'node:timers/promises';
import type { Simulation } from './simulation.ts';

// The server assumes that no request to the node is in transit for four minutes of its clock. The adapters' timeouts
// guarantee that in real time, so the simulated clock must neither run too fast nor jump over such a request.

export const MAX_CLOCK_SPEED = 10;
const JUMP_OUTAGE_MS = 500;

export async function advanceClock({ context, cluster }: Simulation, seconds: number): Promise<void> {
  await context.clock.advanceTime(seconds);
  cluster.broadcastTime();
}

/** Returns a function that advances the clock by one second, unless that would exceed `MAX_CLOCK_SPEED`. */
export function createClockTicker(simulation: Simulation): () => Promise<void> {
  let lastTickMs = 0;
  return async () => {
    if (performance.now() - lastTickMs >= 1000 / MAX_CLOCK_SPEED) {
      lastTickMs = performance.now();
      await advanceClock(simulation, 1);
    }
  };
}

/** Advances the clock by any amount, during a short outage of the node. */
export function jumpClock(simulation: Simulation, minutes: number): Promise<void> {
  const { network, faultQueues } = simulation;
  return faultQueues.node(async () => {
    await network.setCondition('node', 'offline');
    network.flushMessages();
    await advanceClock(simulation, minutes * 60);
    await waitFor(JUMP_OUTAGE_MS);
    await network.setCondition('node', 'normal');
  });
}
