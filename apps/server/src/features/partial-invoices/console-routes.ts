import { pageQuerySchema, partialInvoiceSchema } from '@wallet/api/console';
import { buildPageSchema, emptyResponseSchema, idParamsSchema } from '@wallet/api/schemas';
import { getOperator } from '../../auth/access-control.ts';
import type { Context } from '../../context.ts';
import type { Server } from '../../http/server.ts';
import { creditPartialInvoice, listPartialInvoices } from './partial-invoices.ts';

export function registerPartialInvoiceRoutes(server: Server, context: Context): void {
  server.get('/partial-invoices', {
    config: { roles: ['treasuryOperator'] },
    schema: {
      summary: 'List the partly paid invoices',
      querystring: pageQuerySchema,
      response: { 200: buildPageSchema(partialInvoiceSchema) },
    },
    handler: (request) => listPartialInvoices(context, request.query),
  });

  server.post('/partial-invoices/:id/credit', {
    config: { roles: ['treasuryOperator'] },
    schema: { summary: 'Credit a partly paid invoice', params: idParamsSchema, response: { 200: emptyResponseSchema } },
    handler: async (request) => {
      await creditPartialInvoice(context, getOperator(request), request.params.id);
      return {};
    },
  });
}
