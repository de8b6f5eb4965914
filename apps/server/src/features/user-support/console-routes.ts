import {
  freezeParamsSchema,
  pageQuerySchema,
  reasonRequestSchema,
  userDetailsSchema,
  userMatchSchema,
  userSearchSchema,
} from '@wallet/api/console';
import { buildPageSchema, emptyResponseSchema, idParamsSchema, transactionSchema } from '@wallet/api/schemas';
import { getOperator } from '../../auth/access-control.ts';
import type { Context } from '../../context.ts';
import type { Server } from '../../http/server.ts';
import { addOperatorFreeze, revokeAccountSessions, unfreezeWallet } from './restrict-user.ts';
import { searchUsers } from './search-users.ts';
import { viewHistory, viewUser } from './view-user.ts';

function registerLookupRoutes(server: Server, context: Context): void {
  // A POST keeps the identifier out of the URL, which proxies log.
  server.post('/users/search', {
    config: { roles: ['supportOperator'] },
    schema: { summary: 'Find users', body: userSearchSchema, response: { 200: buildPageSchema(userMatchSchema) } },
    handler: async (request) => ({
      items: await searchUsers(context, getOperator(request), request.body.query),
      nextCursor: null,
    }),
  });

  server.get('/users/:id', {
    config: { roles: ['supportOperator'] },
    schema: { summary: 'Get a user', params: idParamsSchema, response: { 200: userDetailsSchema } },
    handler: (request) => viewUser(context, getOperator(request), request.params.id),
  });

  server.get('/wallets/:id/transactions', {
    config: { roles: ['supportOperator'] },
    schema: {
      summary: 'List a wallet’s history',
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: buildPageSchema(transactionSchema) },
    },
    handler: (request) => viewHistory(context, getOperator(request), request.params.id, request.query),
  });
}

function registerRestrictionRoutes(server: Server, context: Context): void {
  const actionSchema = { body: reasonRequestSchema, response: { 200: emptyResponseSchema } };

  server.post('/wallets/:id/freezes', {
    config: { roles: ['supportOperator'] },
    schema: { ...actionSchema, summary: 'Freeze a wallet', params: idParamsSchema },
    handler: async (request) => {
      await addOperatorFreeze(context, getOperator(request), request.params.id, request.body.reason);
      return {};
    },
  });

  server.post('/wallets/:id/freezes/:freezeId/remove', {
    config: { roles: ['supportOperator'] },
    schema: { ...actionSchema, summary: 'Remove a freeze', params: freezeParamsSchema },
    handler: async (request) => {
      const { id: walletId, freezeId } = request.params;
      await unfreezeWallet(context, getOperator(request), { ...request.body, walletId, freezeId });
      return {};
    },
  });

  server.post('/users/:id/sessions/revoke', {
    config: { roles: ['supportOperator'] },
    schema: { ...actionSchema, summary: 'Sign a user out everywhere', params: idParamsSchema },
    handler: async (request) => {
      await revokeAccountSessions(context, getOperator(request), request.params.id, request.body.reason);
      return {};
    },
  });
}

export function registerUserSupportRoutes(server: Server, context: Context): void {
  registerLookupRoutes(server, context);
  registerRestrictionRoutes(server, context);
}
