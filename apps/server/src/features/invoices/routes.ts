import type { Invoice, InvoiceOrChargeRequest } from '@wallet/api';
import { idParamsSchema, invoiceOrChargeRequestSchema, invoiceQuerySchema, invoiceSchema } from '@wallet/api/schemas';
import { getSession } from '../../auth/access-control.ts';
import type { Session } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Server } from '../../http/server.ts';
import { createCharge } from './create-charge.ts';
import { createInvoice } from './create-invoice.ts';
import { getInvoice } from './get-invoice.ts';
import { createInvoiceListener } from './invoice-changes.ts';

function dispatchInvoiceRequest(context: Context, session: Session, request: InvoiceOrChargeRequest): Promise<Invoice> {
  const { rail, usdCents, amountSats } = request;
  if (usdCents && !amountSats && rail !== 'onchain') {
    return createCharge(context, session, { ...request, rail, usdCents });
  }
  if (session.role === 'cashier') {
    throw new ApiError('forbidden', 'role=cashier can create only charges');
  }
  if (usdCents || rail === 'internal') {
    const message = 'a charge has field=usdCents, no field=amountSats, and rail=internal or rail=lightning';
    throw new ApiError('invalid_request', message, { field: 'usdCents' });
  }
  return createInvoice(context, session, { ...request, rail });
}

export function registerInvoiceRoutes(server: Server, context: Context): void {
  const listener = createInvoiceListener(context);
  server.addHook('preClose', listener.close);

  server.post('/invoices', {
    config: { roles: ['user', 'cashier'] },
    schema: {
      summary: 'Create a Lightning invoice, a fresh on-chain address or a business’s charge',
      body: invoiceOrChargeRequestSchema,
      response: { 200: invoiceSchema },
    },
    handler: (request) => dispatchInvoiceRequest(context, getSession(request), request.body),
  });

  server.get('/invoices/:id', {
    config: { roles: ['user', 'cashier'] },
    schema: {
      summary: 'Get an invoice, optionally waiting for it to change',
      params: idParamsSchema,
      querystring: invoiceQuerySchema,
      response: { 200: invoiceSchema },
    },
    handler: (request) => getInvoice(context, listener, getSession(request), { ...request.params, ...request.query }),
  });
}
