import {
  invitationSchema,
  operatorRequestSchema,
  operatorSchema,
  pageQuerySchema,
  roleChangeSchema,
} from '@wallet/api/console';
import { buildPageSchema, idParamsSchema } from '@wallet/api/schemas';
import { getOperator } from '../../auth/access-control.ts';
import { assertConfirmed } from '../../auth/second-operator.ts';
import type { Context } from '../../context.ts';
import type { Server } from '../../http/server.ts';
import { inviteOperator } from './invitations.ts';
import { changeOperatorRole, confirmOperator, deactivateOperator, resetOperator } from './manage-operators.ts';
import { listOperators } from './operators.ts';

export function registerOperatorManagementRoutes(server: Server, context: Context): void {
  server.get('/operators', {
    config: { roles: ['administrator'] },
    schema: {
      summary: 'List the operators',
      querystring: pageQuerySchema,
      response: { 200: buildPageSchema(operatorSchema) },
    },
    handler: (request) => listOperators(context.database, request.query, context.clock.getNow()),
  });

  server.post('/operators', {
    config: { roles: ['administrator'] },
    schema: { summary: 'Invite an operator', body: operatorRequestSchema, response: { 200: invitationSchema } },
    handler: (request) => {
      const administrator = getOperator(request);
      assertConfirmed(administrator);
      return inviteOperator(context, administrator, request.body, administrator.operatorId);
    },
  });

  server.put('/operators/:id/role', {
    config: { roles: ['administrator'] },
    schema: {
      summary: 'Change an operator’s role',
      params: idParamsSchema,
      body: roleChangeSchema,
      response: { 200: operatorSchema },
    },
    handler: (request) => changeOperatorRole(context, getOperator(request), request.params.id, request.body),
  });

  server.post('/operators/:id/deactivate', {
    config: { roles: ['administrator'] },
    schema: { summary: 'Deactivate an operator', params: idParamsSchema, response: { 200: operatorSchema } },
    handler: (request) => deactivateOperator(context, getOperator(request), request.params.id),
  });

  server.post('/operators/:id/reset', {
    config: { roles: ['administrator'] },
    schema: { summary: 'Reset an operator’s credentials', params: idParamsSchema, response: { 200: invitationSchema } },
    handler: (request) => resetOperator(context, getOperator(request), request.params.id),
  });

  server.post('/operators/:id/confirm', {
    config: { roles: ['administrator'] },
    schema: { summary: 'Confirm who holds an account', params: idParamsSchema, response: { 200: operatorSchema } },
    handler: (request) => confirmOperator(context, getOperator(request), request.params.id),
  });
}
