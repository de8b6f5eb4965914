import {
  fundingEntryRequestSchema,
  fundingEntrySchema,
  pageQuerySchema,
  rateInputParamsSchema,
  rateInputQuerySchema,
  rateInputSchema,
  treasuryOverviewSchema,
} from '@wallet/api/console';
import { buildPageSchema, inventorySchema, standingPriceRequestSchema } from '@wallet/api/schemas';
import { getOperator } from '../../auth/access-control.ts';
import type { Context } from '../../context.ts';
import type { Server } from '../../http/server.ts';
import { listRateInputs } from '../rates/index.ts';
import { getTreasuryOverview } from './get-overview.ts';
import { listFundings } from './list-fundings.ts';
import { confirmRateStep, setOperatorPrice } from './operator-prices.ts';
import { recordFunding } from './record-funding.ts';

export function registerTreasuryConsoleRoutes(server: Server, context: Context): void {
  const config = { roles: ['treasuryOperator'] } as const;

  server.get('/treasury', {
    config,
    schema: {
      summary: 'Get the rate, the inventory and this hour’s volume',
      response: { 200: treasuryOverviewSchema },
    },
    handler: () => getTreasuryOverview(context),
  });

  server.get('/treasury/rate-inputs', {
    config,
    schema: {
      summary: 'List the prices that arrived, newest first',
      querystring: rateInputQuerySchema,
      response: { 200: buildPageSchema(rateInputSchema) },
    },
    handler: (request) => listRateInputs(context.database, request.query),
  });

  server.put('/treasury/price', {
    config,
    schema: { summary: 'Set the standing price', body: standingPriceRequestSchema, response: { 200: rateInputSchema } },
    handler: (request) => setOperatorPrice(context, getOperator(request), request.body),
  });

  server.post('/treasury/rate-inputs/:id/confirmation', {
    config,
    schema: { summary: 'Confirm a large step', params: rateInputParamsSchema, response: { 200: rateInputSchema } },
    handler: (request) => confirmRateStep(context, getOperator(request), Number(request.params.id)),
  });

  server.get('/treasury/fundings', {
    config,
    schema: {
      summary: 'List funding entries, newest first',
      querystring: pageQuerySchema,
      response: { 200: buildPageSchema(fundingEntrySchema) },
    },
    handler: (request) => listFundings(context.database, request.query),
  });

  server.post('/treasury/fundings', {
    config,
    schema: { summary: 'Add or remove inventory', body: fundingEntryRequestSchema, response: { 200: inventorySchema } },
    handler: (request) => recordFunding(context, request.body, getOperator(request)),
  });
}
