import { featureParamsSchema, pauseRequestSchema } from '@wallet/api/console';
import { COMMAND_ACTOR } from '@wallet/server/features/audit/index.ts';
import { pauseAfterRestore, pauseFeature, resumeFeature } from '@wallet/server/features/pauses/index.ts';
import type { Server } from '@wallet/server/http/server.ts';
import type { DevContext } from '../../dev-context.ts';

export function registerPauseRoutes(simulator: Server, context: DevContext): void {
  simulator.put('/pauses/:feature', {
    schema: { params: featureParamsSchema, body: pauseRequestSchema },
    handler: ({ params, body }) => pauseFeature(context, COMMAND_ACTOR, params.feature, body),
  });

  simulator.delete('/pauses/:feature', {
    schema: { params: featureParamsSchema },
    handler: async ({ params }) => {
      await resumeFeature(context, COMMAND_ACTOR, params.feature, {});
      return {};
    },
  });

  simulator.post('/restores', async () => {
    await pauseAfterRestore(context);
    return {};
  });
}
