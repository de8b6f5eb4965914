import {
  fundingRequestSchema,
  inventorySchema,
  latestRateSchema,
  standingPriceRequestSchema,
  tradeRequestSchema,
  tradeSchema,
} from '@wallet/api/schemas';
import type { Context } from '../../context.ts';
import type { Server } from '../../http/server.ts';
import { getTreasuryBalances } from '../../ledger/accounts.ts';
import { recordFunding } from './record-funding.ts';
import { recordTrade } from './record-trade.ts';
import { setStandingPrice } from './set-standing-price.ts';

export function registerTreasuryRoutes(server: Server, context: Context): void {
  server.put('/treasury/price', {
    config: { roles: ['treasury'] },
    schema: {
      summary: 'Set the standing price',
      body: standingPriceRequestSchema,
      response: { 200: latestRateSchema },
    },
    handler: (request) => setStandingPrice(context, request.body),
  });

  server.post('/treasury/trades', {
    config: { roles: ['treasury'] },
    schema: {
      summary: 'Book a trade with an outside market',
      body: tradeRequestSchema,
      response: { 200: tradeSchema },
    },
    handler: (request) => recordTrade(context, request.body),
  });

  server.post('/treasury/fundings', {
    config: { roles: ['treasury'] },
    schema: { summary: 'Add or remove inventory', body: fundingRequestSchema, response: { 200: inventorySchema } },
    handler: (request) => recordFunding(context, request.body),
  });

  server.get('/treasury/inventory', {
    config: { roles: ['treasury'] },
    schema: { summary: 'Get the inventory', response: { 200: inventorySchema } },
    handler: () => getTreasuryBalances(context.database),
  });
}
