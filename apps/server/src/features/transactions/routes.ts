import {
  buildPageSchema,
  idParamsSchema,
  resolutionSchema,
  transactionQuerySchema,
  transactionSchema,
} from '@wallet/api/schemas';
import { getSession } from '../../auth/access-control.ts';
import type { Context } from '../../context.ts';
import type { Server } from '../../http/server.ts';
import { getTransaction } from './get-transaction.ts';
import { listTransactions } from './list-transactions.ts';
import { resolveTransaction } from './resolve-transaction.ts';

export function registerTransactionRoutes(server: Server, context: Context): void {
  server.get('/transactions', {
    config: { roles: ['newUser', 'user'] },
    schema: {
      summary: 'List transactions, newest first',
      querystring: transactionQuerySchema,
      response: { 200: buildPageSchema(transactionSchema) },
    },
    handler: (request) => listTransactions(context, getSession(request), request.query),
  });

  server.get('/transactions/:id', {
    config: { roles: ['user'] },
    schema: { summary: 'Get a transaction', params: idParamsSchema, response: { 200: transactionSchema } },
    handler: (request) => getTransaction(context, getSession(request), request.params.id),
  });

  server.post('/transactions/:id/resolve', {
    config: { roles: ['user'] },
    schema: {
      summary: 'Get the transaction of a request whose response was lost, or void its id',
      params: idParamsSchema,
      response: { 200: resolutionSchema },
    },
    handler: (request) => resolveTransaction(context, getSession(request), request.params.id),
  });
}
