import { z } from 'zod';
import type { SendRequest } from '../client/send-request.ts';
import { type Page, timestampSchema } from '../schemas/common.ts';
import { latestRateSchema, rateHistorySchema } from '../schemas/rates.ts';
import {
  fundingRequestSchema,
  type Inventory,
  inventorySchema,
  type StandingPriceRequest,
} from '../schemas/treasury.ts';
import { type PageQuery, pageQuerySchema, reasonSchema } from './common.ts';

const rateInputIdSchema = z.string().regex(/^\d{1,15}$/);

export const rateInputParamsSchema = z.object({ id: rateInputIdSchema });
export const rateInputQuerySchema = pageQuerySchema.extend({ cursor: rateInputIdSchema.optional() });

export const rateInputSchema = z.object({
  id: rateInputIdSchema,
  source: z.enum(['standingPrice', 'trade', 'confirmation']),
  usdPerBtc: z.number(),
  isApplied: z.boolean().describe('False for a large step, which makes the rate stale'),
  createdAt: timestampSchema,
});
export type RateInput = z.infer<typeof rateInputSchema>;

export const treasuryOverviewSchema = z.object({
  rate: latestRateSchema.extend({ ageSeconds: z.int() }).nullable().describe('Null before the first price'),
  history: rateHistorySchema.shape.items,
  refusedInput: rateInputSchema.nullable().describe('The latest input, if it was a large step'),
  inventory: inventorySchema,
  overdraft: inventorySchema.describe('What the treasury owes. Its next funding repays it'),
  hourlyNetCents: z.int().describe('Users’ purchases of bitcoin minus their sales in this clock hour'),
  hourlyNetLimitCents: z.int().describe('Applies in both directions'),
});
export type TreasuryOverview = z.infer<typeof treasuryOverviewSchema>;

export const fundingEntryRequestSchema = fundingRequestSchema.extend({ reason: reasonSchema });
export type FundingEntryRequest = z.infer<typeof fundingEntryRequestSchema>;

export const fundingEntrySchema = fundingRequestSchema.extend({
  reason: z.string().nullable(),
  operatorName: z.string().nullable().describe('Null for an entry of the treasury API'),
  createdAt: timestampSchema,
});
export type FundingEntry = z.infer<typeof fundingEntrySchema>;

/** For the role `treasuryOperator`. Lists are newest first. */
export interface TreasuryConsoleClient {
  getTreasuryOverview: () => Promise<TreasuryOverview>;
  listRateInputs: (query?: PageQuery) => Promise<Page<RateInput>>;
  /** A large step succeeds with `isApplied: false`, and then needs `confirmRateInput`. */
  setStandingPrice: (body: StandingPriceRequest) => Promise<RateInput>;
  confirmRateInput: (id: string) => Promise<RateInput>;
  listFundingEntries: (query?: PageQuery) => Promise<Page<FundingEntry>>;
  /** `body.id` makes the request idempotent. */
  recordFundingEntry: (body: FundingEntryRequest) => Promise<Inventory>;
}

export function createTreasuryConsoleClient(sendRequest: SendRequest): TreasuryConsoleClient {
  return {
    getTreasuryOverview: () => sendRequest('GET', '/treasury'),
    listRateInputs: (query) => sendRequest('GET', '/treasury/rate-inputs', { query }),
    setStandingPrice: (body) => sendRequest('PUT', '/treasury/price', { body }),
    confirmRateInput: (id) => sendRequest('POST', `/treasury/rate-inputs/${id}/confirmation`),
    listFundingEntries: (query) => sendRequest('GET', '/treasury/fundings', { query }),
    recordFundingEntry: (body) => sendRequest('POST', '/treasury/fundings', { body }),
  };
}
