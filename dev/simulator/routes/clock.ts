import { runDueWork } from '@wallet/server/create-worker.ts';
import type { Server } from '@wallet/server/http/server.ts';
import { z } from 'zod';
import type { DevContext } from '../../dev-context.ts';
import { sendAtmHeartbeats } from '../../fakes/atm-machines.ts';

export function registerClockRoutes(simulator: Server, context: DevContext): void {
  simulator.get('/clock', () => ({ now: context.clock.getNow() }));

  simulator.post('/clock', {
    schema: { body: z.object({ advanceSeconds: z.number().min(0).max(1e9) }) },
    handler: async (request) => {
      await context.clock.advanceTime(request.body.advanceSeconds);
      await context.fakes.treasuryFeed.publishPrice();
      await sendAtmHeartbeats(context);
      await runDueWork(context);
      return { now: context.clock.getNow() };
    },
  });
}
