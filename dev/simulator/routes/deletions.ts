import { idParamsSchema } from '@wallet/api/schemas';
import { cancelDeletion, eraseUser, listDeletionCases } from '@wallet/server/features/deletion/index.ts';
import type { Server } from '@wallet/server/http/server.ts';
import type { DevContext } from '../../dev-context.ts';

export function registerDeletionRoutes(simulator: Server, context: DevContext): void {
  simulator.get('/deletions', () => listDeletionCases(context));

  simulator.post('/deletions/:id/erasure', {
    schema: { params: idParamsSchema },
    handler: async (request) => {
      await eraseUser(context, request.params.id);
      return {};
    },
  });

  simulator.delete('/deletions/:id', {
    schema: { params: idParamsSchema },
    handler: async (request) => {
      await cancelDeletion(context, request.params.id);
      return {};
    },
  });
}
