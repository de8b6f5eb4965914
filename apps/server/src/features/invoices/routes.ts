import {
  bitcoinStatusSchema,
  idParamsSchema,
  invoiceQuerySchema,
  invoiceRequestSchema,
  invoiceSchema,
} from '@wallet/api/schemas';
import { getSession } from '../../auth/access-control.ts';
import type { Context } from '../../context.ts';
import type { Server } from '../../http/server.ts';
import { getBitcoinStatus } from '../bitcoin/index.ts';
import { createInvoice } from './create-invoice.ts';
import { getInvoice } from './get-invoice.ts';
import { createInvoiceListener } from './invoice-changes.ts';

export function registerInvoiceRoutes(server: Server, context: Context): void {
  const listener = createInvoiceListener(context);
  server.addHook('onClose', listener.close);

  server.get('/bitcoin/status', {
    config: { roles: 'public' },
    schema: {
      summary: 'Get the bitcoin network, and whether Lightning and on-chain payments are available',
      response: { 200: bitcoinStatusSchema },
    },
    handler: () => getBitcoinStatus(context),
  });

  server.post('/invoices', {
    config: { roles: ['user'] },
    schema: {
      summary: 'Create a Lightning invoice or a fresh on-chain address',
      body: invoiceRequestSchema,
      response: { 200: invoiceSchema },
    },
    handler: (request) => createInvoice(context, getSession(request), request.body),
  });

  server.get('/invoices/:id', {
    config: { roles: ['user'] },
    schema: {
      summary: 'Get an invoice, optionally waiting for it to change',
      params: idParamsSchema,
      querystring: invoiceQuerySchema,
      response: { 200: invoiceSchema },
    },
    handler: (request) => getInvoice(context, listener, getSession(request), { ...request.params, ...request.query }),
  });
}
