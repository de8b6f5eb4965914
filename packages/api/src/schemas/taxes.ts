import { parseTaxFormNumber, parseTaxPeriod } from '@wallet/domain';
import { z } from 'zod';
import { buildParsedStringSchema, cursorSchema, idSchema } from './common.ts';
import { amountSchema, currencySchema, paymentRequestSchema } from './payments.ts';
import { transactionSchema } from './transactions.ts';

export const taxLookupRequestSchema = z.object({
  formNumber: buildParsedStringSchema(parseTaxFormNumber, 'invalid_tax_form_number'),
  period: buildParsedStringSchema(parseTaxPeriod, 'invalid_tax_period'),
});
export type TaxLookupRequest = z.infer<typeof taxLookupRequestSchema>;

export const taxFormSchema = z.object({
  formNumber: z.string(),
  period: z.string().describe('YYYY-MM'),
  taxpayerName: z.string().describe('The legal name of the business. A payment keeps the name of its time'),
  amountDueCents: z.int(),
});
export type TaxForm = z.infer<typeof taxFormSchema>;

export const taxPaymentRequestSchema = z.object({
  ...paymentRequestSchema.omit({ walletId: true }).shape,
  ...taxLookupRequestSchema.shape,
  amountDueCents: amountSchema,
  currency: currencySchema.describe('The balance to debit'),
  quoteId: idSchema.optional().describe('For BTC: a btcToUsd quote of the business wallet that covers amountDueCents'),
});
export type TaxPaymentRequest = z.infer<typeof taxPaymentRequestSchema>;

export const taxPaymentSchema = taxFormSchema.extend({
  id: idSchema,
  businessId: idSchema,
  transactionId: idSchema.describe('Equal to id'),
  status: z.enum(['pending', 'completed', 'failed']),
  reference: z.string().nullable().describe('The tax authority’s receipt number'),
  convertedSats: z.int().nullable().describe('The sats that were converted to pay it. A failure returns dollars'),
  transaction: transactionSchema.describe('Always in USD. It has the time, the rate and the failureReason'),
});
export type TaxPayment = z.infer<typeof taxPaymentSchema>;

export const taxPaymentQuerySchema = z.object({ cursor: cursorSchema });
export type TaxPaymentQuery = z.infer<typeof taxPaymentQuerySchema>;
