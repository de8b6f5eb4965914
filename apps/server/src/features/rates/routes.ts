import { latestRateSchema, rateHistoryQuerySchema, rateHistorySchema } from '@wallet/api/schemas';
import type { Context } from '../../context.ts';
import type { Server } from '../../http/server.ts';
import { getLatestRate } from './current-rate.ts';
import { getRateHistory } from './get-rate-history.ts';

export function registerRateRoutes(server: Server, context: Context): void {
  server.get('/rates/latest', {
    config: { roles: 'public' },
    schema: { summary: 'Get the bitcoin price', response: { 200: latestRateSchema } },
    handler: () => getLatestRate(context),
  });

  server.get('/rates/history', {
    config: { roles: 'public' },
    schema: {
      summary: 'Get 24 hours of prices',
      querystring: rateHistoryQuerySchema,
      response: { 200: rateHistorySchema },
    },
    handler: () => getRateHistory(context),
  });
}
