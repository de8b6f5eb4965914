import { authorizationRequestSchema, deletionEligibilitySchema, deletionRequestSchema } from '@wallet/api/schemas';
import { getSession } from '../../auth/access-control.ts';
import type { Context } from '../../context.ts';
import type { Server } from '../../http/server.ts';
import { findDeletionBlocker, listWalletIds } from './deletion-blocker.ts';
import { requestDeletion } from './request-deletion.ts';

export function registerDeletionRoutes(server: Server, context: Context): void {
  server.get('/deletion-requests/eligibility', {
    config: { roles: ['user'] },
    schema: { summary: 'Check whether deletion can be requested', response: { 200: deletionEligibilitySchema } },
    handler: async (request) => {
      const walletIds = await listWalletIds(context.database, getSession(request).userId);
      return { blocker: await findDeletionBlocker(context.database, walletIds) };
    },
  });

  server.post('/deletion-requests', {
    config: { roles: ['user'] },
    schema: {
      summary: 'Request data deletion and sign out everywhere',
      body: authorizationRequestSchema,
      response: { 200: deletionRequestSchema },
    },
    handler: (request) => requestDeletion(context, getSession(request), request.body.authorization),
  });
}
