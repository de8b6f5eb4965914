import {
  buildPageSchema,
  idParamsSchema,
  taxFormSchema,
  taxLookupRequestSchema,
  taxPaymentQuerySchema,
  taxPaymentRequestSchema,
  taxPaymentSchema,
} from '@wallet/api/schemas';
import { getSession } from '../../auth/access-control.ts';
import type { Context } from '../../context.ts';
import type { Server } from '../../http/server.ts';
import { requireBusiness } from '../businesses/index.ts';
import { createTaxPayment } from './create-tax-payment.ts';
import { lookUpTaxForm } from './look-up-tax-form.ts';
import { getTaxPayment, listTaxPayments } from './tax-payments.ts';

export function registerTaxRoutes(server: Server, context: Context): void {
  server.post('/tax/lookup', {
    config: { roles: ['user'] },
    schema: {
      summary: 'Get the amount due of a tax form',
      body: taxLookupRequestSchema,
      response: { 200: taxFormSchema },
    },
    handler: async (request) =>
      lookUpTaxForm(context, await requireBusiness(context.database, getSession(request)), request.body),
  });

  server.post('/tax/payments', {
    config: { roles: ['user'] },
    schema: { summary: 'Pay a tax form', body: taxPaymentRequestSchema, response: { 200: taxPaymentSchema } },
    handler: (request) => createTaxPayment(context, getSession(request), request.body),
  });

  server.get('/tax/payments', {
    config: { roles: ['user'] },
    schema: {
      summary: 'List tax payments, newest first',
      querystring: taxPaymentQuerySchema,
      response: { 200: buildPageSchema(taxPaymentSchema) },
    },
    handler: (request) => listTaxPayments(context, getSession(request), request.query),
  });

  server.get('/tax/payments/:id', {
    config: { roles: ['user'] },
    schema: {
      summary: 'Get the receipt of a tax payment',
      params: idParamsSchema,
      response: { 200: taxPaymentSchema },
    },
    handler: (request) => getTaxPayment(context, getSession(request), request.params.id),
  });
}
