import {
  atmSchema,
  buildPageSchema,
  cashCodeRequestSchema,
  cashCodeSchema,
  idParamsSchema,
  newCashCodeSchema,
} from '@wallet/api/schemas';
import { getSession } from '../../auth/access-control.ts';
import type { Context } from '../../context.ts';
import type { Server } from '../../http/server.ts';
import { listAtms } from './atms.ts';
import { getCashCode, listOpenCashCodes } from './cash-codes.ts';
import { cancelCashCode } from './close-cash-code.ts';
import { createCashCode } from './create-cash-code.ts';

export function registerAtmRoutes(server: Server, context: Context): void {
  server.get('/atms', {
    config: { roles: ['user'] },
    schema: { summary: 'List the ATMs', response: { 200: buildPageSchema(atmSchema) } },
    handler: async () => ({ items: await listAtms(context), nextCursor: null }),
  });

  server.post('/cashcodes', {
    config: { roles: ['user'] },
    schema: { summary: 'Create a cash code', body: cashCodeRequestSchema, response: { 200: newCashCodeSchema } },
    handler: (request) => createCashCode(context, getSession(request), request.body),
  });

  server.get('/cashcodes', {
    config: { roles: ['user'] },
    schema: { summary: 'List the active and claimed cash codes', response: { 200: buildPageSchema(cashCodeSchema) } },
    handler: async (request) => ({ items: await listOpenCashCodes(context, getSession(request)), nextCursor: null }),
  });

  server.get('/cashcodes/:id', {
    config: { roles: ['user'] },
    schema: { summary: 'Get a cash code', params: idParamsSchema, response: { 200: cashCodeSchema } },
    handler: (request) => getCashCode(context, getSession(request), request.params.id),
  });

  server.post('/cashcodes/:id/cancel', {
    config: { roles: ['user'] },
    schema: { summary: 'Cancel an active cash code', params: idParamsSchema, response: { 200: cashCodeSchema } },
    handler: (request) => cancelCashCode(context, getSession(request), request.params.id),
  });
}
