import { CONVERSION_DIRECTIONS } from '@wallet/domain';
import { z } from 'zod';
import { idSchema, timestampSchema } from './common.ts';
import { amountSchema, paymentRequestSchema } from './payments.ts';
import { walletSelectorSchema } from './wallets.ts';

export const quoteRequestSchema = walletSelectorSchema.extend({
  direction: z.enum(CONVERSION_DIRECTIONS),
  inputAmount: amountSchema,
});
export type QuoteRequest = z.infer<typeof quoteRequestSchema>;

export const fixedOutputQuoteRequestSchema = quoteRequestSchema
  .omit({ inputAmount: true })
  .extend({ outputAmount: amountSchema });
export type FixedOutputQuoteRequest = z.infer<typeof fixedOutputQuoteRequestSchema>;

export const quoteSchema = z.object({
  id: idSchema,
  direction: z.enum(CONVERSION_DIRECTIONS),
  inputAmount: z.int(),
  outputAmount: z.int(),
  rate: z.number().describe('Dollars per BTC'),
  expiresAt: timestampSchema,
});
export type Quote = z.infer<typeof quoteSchema>;

export const conversionRequestSchema = paymentRequestSchema.extend({ quoteId: idSchema });
export type ConversionRequest = z.infer<typeof conversionRequestSchema>;
