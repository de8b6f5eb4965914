import {
  buildPageSchema,
  idParamsSchema,
  saleDetailSchema,
  saleSchema,
  salesFilterSchema,
  salesQuerySchema,
  salesSummarySchema,
} from '@wallet/api/schemas';
import { getSession } from '../../auth/access-control.ts';
import type { Context } from '../../context.ts';
import type { Server } from '../../http/server.ts';
import { getSalesSummary } from './get-sales-summary.ts';
import { getSale, listSales } from './sales.ts';

export function registerSalesRoutes(server: Server, context: Context): void {
  server.get('/sales', {
    config: { roles: ['user', 'cashier'] },
    schema: {
      summary: 'List sales, newest first',
      querystring: salesQuerySchema,
      response: { 200: buildPageSchema(saleSchema) },
    },
    handler: (request) => listSales(context, getSession(request), request.query),
  });

  server.get('/sales/summary', {
    config: { roles: ['user', 'cashier'] },
    schema: {
      summary: 'Get sales totals by hour, terminal and cashier',
      querystring: salesFilterSchema,
      response: { 200: salesSummarySchema },
    },
    handler: (request) => getSalesSummary(context, getSession(request), request.query),
  });

  server.get('/sales/:id', {
    config: { roles: ['user'] },
    schema: { summary: 'Get a sale with its refunds', params: idParamsSchema, response: { 200: saleDetailSchema } },
    handler: (request) => getSale(context, getSession(request), request.params.id),
  });
}
