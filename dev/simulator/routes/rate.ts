import { standingPriceRequestSchema } from '@wallet/api/schemas';
import { toCentsPerBtc } from '@wallet/domain';
import { getLatestRate } from '@wallet/server/features/rates/index.ts';
import type { Server } from '@wallet/server/http/server.ts';
import { z } from 'zod';
import type { DevContext } from '../../dev-context.ts';

export function registerRateRoutes(simulator: Server, context: DevContext): void {
  const { treasuryFeed } = context.fakes;

  simulator.get('/rate', async () => ({ ...(await getLatestRate(context)), mode: treasuryFeed.getMode().type }));

  simulator.put('/rate', {
    schema: { body: standingPriceRequestSchema },
    handler: async (request) => {
      await treasuryFeed.setMode({ type: 'fixed', centsPerBtc: toCentsPerBtc(request.body.usdPerBtc) });
      return getLatestRate(context);
    },
  });

  simulator.put('/rate/mode', {
    schema: { body: z.object({ type: z.enum(['market', 'stopped']) }) },
    handler: async (request) => {
      await treasuryFeed.setMode(request.body);
      return getLatestRate(context);
    },
  });
}
