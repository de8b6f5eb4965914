import { expect, it } from 'vitest';
import { runSimulation } from './run-simulation.ts';

// The simulation has its own timeout, after which it still removes its processes and its database.
it('loses no money under faults', { timeout: 0 }, async ({ signal }) => {
  const { violations } = await runSimulation({ seed: 1, operationCount: 500, killCount: 3, signal });

  expect(violations).toEqual([]);
});
