import { deletionCaseSchema, deletionQuerySchema, reasonRequestSchema } from '@wallet/api/console';
import { buildPageSchema, emptyResponseSchema, idParamsSchema } from '@wallet/api/schemas';
import { getOperator } from '../../auth/access-control.ts';
import type { Context } from '../../context.ts';
import type { Server } from '../../http/server.ts';
import { eraseUser } from './erase-user.ts';
import { returnErasedBalance } from './return-erased-balance.ts';
import { cancelDeletion, listDeletionCases } from './review-deletions.ts';

export function registerDeletionCaseRoutes(server: Server, context: Context): void {
  const actionSchema = { params: idParamsSchema, response: { 200: emptyResponseSchema } };

  server.get('/deletion-cases', {
    config: { roles: ['supportOperator'] },
    schema: {
      summary: 'List the deletion requests',
      querystring: deletionQuerySchema,
      response: { 200: buildPageSchema(deletionCaseSchema) },
    },
    handler: (request) => listDeletionCases(context, request.query),
  });

  server.post('/deletion-cases/:id/erase', {
    config: { roles: ['supportOperator'] },
    schema: { ...actionSchema, summary: 'Erase the user of a deletion request' },
    handler: async (request) => {
      await eraseUser(context, request.params.id, getOperator(request));
      return {};
    },
  });

  server.post('/deletion-cases/:id/cancel', {
    config: { roles: ['supportOperator'] },
    schema: { ...actionSchema, summary: 'Withdraw a deletion request', body: reasonRequestSchema },
    handler: async (request) => {
      await cancelDeletion(context, request.params.id, getOperator(request), request.body.reason);
      return {};
    },
  });

  server.post('/deletion-cases/:id/return-balance', {
    config: { roles: ['supportOperator'] },
    schema: { ...actionSchema, summary: 'Move an erased account’s balances to its owner’s new account' },
    handler: async (request) => {
      await returnErasedBalance(context, request.params.id, getOperator(request));
      return {};
    },
  });
}
