import { idParamsSchema, invoiceSchema } from '@wallet/api/schemas';
import { getSession } from '../../auth/access-control.ts';
import type { Context } from '../../context.ts';
import type { Server } from '../../http/server.ts';
import { cancelCharge } from './cancel-charges.ts';

/** A charge is an invoice, so the invoice routes create and read it. */
export function registerChargeRoutes(server: Server, context: Context): void {
  server.post('/invoices/:id/cancel', {
    config: { roles: ['user', 'cashier'] },
    schema: { summary: 'Cancel a charge', params: idParamsSchema, response: { 200: invoiceSchema } },
    handler: (request) => cancelCharge(context, getSession(request), request.params.id),
  });
}
