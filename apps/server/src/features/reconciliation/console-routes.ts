import {
  correctionRequestSchema,
  correctionSchema,
  pageQuerySchema,
  reconciliationSchema,
  reconciliationSummarySchema,
} from '@wallet/api/console';
import { buildPageSchema, idParamsSchema } from '@wallet/api/schemas';
import { getOperator } from '../../auth/access-control.ts';
import type { Context } from '../../context.ts';
import type { Server } from '../../http/server.ts';
import { bookCorrection } from './book-correction.ts';
import { listCorrections } from './list-corrections.ts';
import { getReconciliation, listReconciliations } from './reconciliations.ts';
import { runReconciliation } from './run-reconciliation.ts';

export function registerReconciliationRoutes(server: Server, context: Context): void {
  const config = { roles: ['treasuryOperator'] } as const;
  const response = { 200: reconciliationSchema };

  server.get('/reconciliations', {
    config,
    schema: {
      summary: 'List reconciliations, newest first',
      querystring: pageQuerySchema,
      response: { 200: buildPageSchema(reconciliationSummarySchema) },
    },
    handler: (request) => listReconciliations(context.database, request.query),
  });

  server.get('/reconciliations/:id', {
    config,
    schema: { summary: 'Get a reconciliation with its differences', params: idParamsSchema, response },
    handler: (request) => getReconciliation(context.database, request.params.id),
  });

  server.post('/reconciliations', {
    config,
    schema: { summary: 'Compare the ledger with the node, the bank and the ATM reports now', response },
    handler: (request) => runReconciliation(context, getOperator(request)),
  });

  server.get('/corrections', {
    config,
    schema: {
      summary: 'List corrections, newest first',
      querystring: pageQuerySchema,
      response: { 200: buildPageSchema(correctionSchema) },
    },
    handler: (request) => listCorrections(context.database, request.query),
  });

  server.post('/corrections', {
    config,
    schema: { summary: 'Clear an explained difference, and reconcile again', body: correctionRequestSchema, response },
    handler: async (request) => {
      // A funding that was recorded since the latest run can have cleared the difference.
      await runReconciliation(context, getOperator(request));
      await bookCorrection(context, getOperator(request), request.body);
      return runReconciliation(context, getOperator(request));
    },
  });
}
