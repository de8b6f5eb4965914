import {
  buildPageSchema,
  cashierStatusSchema,
  idParamsSchema,
  terminalRequestSchema,
  terminalSchema,
  terminalUpdateSchema,
} from '@wallet/api/schemas';
import { getSession } from '../../auth/access-control.ts';
import { SESSION_ROLES } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';
import { getRequestLanguage } from '../../http/request-language.ts';
import type { Server } from '../../http/server.ts';
import { acceptInvite, getCashierStatus, leaveTerminal } from './assignments.ts';
import { createTerminal, listTerminals } from './terminals.ts';
import { updateTerminal } from './update-terminal.ts';

function registerOwnerRoutes(server: Server, context: Context): void {
  server.get('/terminals', {
    config: { roles: ['user'] },
    schema: { summary: 'List the business’s terminals', response: { 200: buildPageSchema(terminalSchema) } },
    handler: async (request) => ({ items: await listTerminals(context, getSession(request)), nextCursor: null }),
  });

  server.post('/terminals', {
    config: { roles: ['user'] },
    schema: { summary: 'Add a terminal', body: terminalRequestSchema, response: { 200: terminalSchema } },
    handler: (request) => createTerminal(context, getSession(request), request.body),
  });

  server.patch('/terminals/:id', {
    config: { roles: ['user'] },
    schema: {
      summary: 'Rename, assign, suspend, reactivate or remove a terminal',
      params: idParamsSchema,
      body: terminalUpdateSchema,
      response: { 200: terminalSchema },
    },
    handler: (request) =>
      updateTerminal(context, getSession(request), {
        terminalId: request.params.id,
        update: request.body,
        language: getRequestLanguage(request),
      }),
  });
}

function registerEmployeeRoutes(server: Server, context: Context): void {
  const response = { 200: cashierStatusSchema };

  server.get('/cashier/status', {
    config: { roles: SESSION_ROLES },
    schema: { summary: 'Get the terminals that are assigned to the caller', response },
    handler: (request) => getCashierStatus(context, getSession(request)),
  });

  server.post('/cashier/terminals/:id/accept', {
    config: { roles: ['user'] },
    schema: { summary: 'Accept an invite', params: idParamsSchema, response },
    handler: (request) => acceptInvite(context, getSession(request), request.params.id),
  });

  server.delete('/cashier/terminals/:id', {
    config: { roles: ['user', 'cashier'] },
    schema: { summary: 'Decline an invite or leave a terminal', params: idParamsSchema, response },
    handler: (request) => leaveTerminal(context, getSession(request), request.params.id),
  });
}

export function registerTerminalRoutes(server: Server, context: Context): void {
  registerOwnerRoutes(server, context);
  registerEmployeeRoutes(server, context);
}
