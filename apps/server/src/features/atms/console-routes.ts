import { atmCredentialSchema, atmRequestSchema, fleetAtmSchema, pageQuerySchema } from '@wallet/api/console';
import { buildPageSchema, emptyResponseSchema, idParamsSchema } from '@wallet/api/schemas';
import { getOperator } from '../../auth/access-control.ts';
import { assertConfirmed } from '../../auth/second-operator.ts';
import type { Context } from '../../context.ts';
import type { Server } from '../../http/server.ts';
import { addAtm, issueCredential, listFleetAtms, revokeCredential, updateAtm } from './atm-fleet.ts';

export function registerAtmFleetRoutes(server: Server, context: Context): void {
  server.get('/atms', {
    config: { roles: ['administrator'] },
    schema: {
      summary: 'List every ATM',
      querystring: pageQuerySchema,
      response: { 200: buildPageSchema(fleetAtmSchema) },
    },
    handler: (request) => listFleetAtms(context, request.query),
  });

  server.post('/atms', {
    config: { roles: ['administrator'] },
    schema: { summary: 'Add an ATM', body: atmRequestSchema, response: { 200: fleetAtmSchema } },
    handler: (request) => addAtm(context, getOperator(request), request.body),
  });

  server.put('/atms/:id', {
    config: { roles: ['administrator'] },
    schema: {
      summary: 'Edit an ATM',
      params: idParamsSchema,
      body: atmRequestSchema,
      response: { 200: fleetAtmSchema },
    },
    handler: (request) => updateAtm(context, getOperator(request), request.params.id, request.body),
  });

  server.post('/atms/:id/credential', {
    config: { roles: ['administrator'] },
    schema: { summary: 'Issue an ATM’s credential', params: idParamsSchema, response: { 200: atmCredentialSchema } },
    handler: async (request) => {
      const administrator = getOperator(request);
      assertConfirmed(administrator);
      return { credential: await issueCredential(context, administrator, request.params.id) };
    },
  });

  server.delete('/atms/:id/credential', {
    config: { roles: ['administrator'] },
    schema: { summary: 'Revoke an ATM’s credential', params: idParamsSchema, response: { 200: emptyResponseSchema } },
    handler: async (request) => {
      await revokeCredential(context, getOperator(request), request.params.id);
      return {};
    },
  });
}
