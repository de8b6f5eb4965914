import { MAX_AMOUNT, toUsdPerBtc } from '@wallet/domain';
import { z } from 'zod';
import { idSchema } from './common.ts';
import { amountSchema, currencySchema } from './payments.ts';

export const standingPriceRequestSchema = z.object({
  usdPerBtc: z.number().min(0.01).max(toUsdPerBtc(MAX_AMOUNT)).multipleOf(0.01),
});
export type StandingPriceRequest = z.infer<typeof standingPriceRequestSchema>;

export const tradeRequestSchema = z.object({
  id: idSchema,
  side: z.enum(['buy', 'sell']).describe('Whether the treasury bought or sold the sats'),
  usdCents: amountSchema,
  btcSats: amountSchema,
});
export type TradeRequest = z.infer<typeof tradeRequestSchema>;

export const tradeSchema = z.object({ id: idSchema, usdPerBtc: z.number(), isRateApplied: z.boolean() });
export type Trade = z.infer<typeof tradeSchema>;

export const fundingRequestSchema = z.object({
  id: idSchema,
  type: z.enum(['deposit', 'withdraw']),
  currency: currencySchema,
  amount: amountSchema,
});
export type FundingRequest = z.infer<typeof fundingRequestSchema>;

export const inventorySchema = z.object({ usdCents: z.int(), btcSats: z.int() });
export type Inventory = z.infer<typeof inventorySchema>;
