import { CHARGE_RAILS, MAX_AMOUNT, MAX_DESTINATION_LENGTH } from '@wallet/domain';
import { z } from 'zod';
import { cursorSchema, idSchema, timestampSchema } from './common.ts';
import { quoteSchema } from './conversions.ts';
import { amountSchema, currencySchema, paymentRequestSchema } from './payments.ts';
import { transactionSchema } from './transactions.ts';

/** A cashier's filter is ignored: it always gets today's sales of its terminal. */
export const salesFilterSchema = z.object({
  fromDate: z.iso.date().optional().describe('The first local calendar day. Defaults to toDate'),
  toDate: z.iso.date().optional().describe('The last local calendar day. Defaults to today'),
  terminalId: idSchema.optional(),
  cashierId: idSchema.optional().describe('The owner’s user id selects the owner’s own charges'),
});
export type SalesFilter = z.infer<typeof salesFilterSchema>;

export const salesQuerySchema = salesFilterSchema.extend({ cursor: cursorSchema });
export type SalesQuery = z.infer<typeof salesQuerySchema>;

export const saleSchema = z.object({
  id: idSchema.describe('Also the id of its charge'),
  transactionId: idSchema,
  usdCents: z.int(),
  rail: z.enum(CHARGE_RAILS),
  paidSats: z.int().nullable().describe('Null if the customer paid in dollars'),
  note: z.string(),
  terminalId: idSchema.nullable().describe('Null, like terminalName and cashierName, if the owner charged'),
  terminalName: z.string().nullable(),
  cashierId: idSchema,
  cashierName: z.string().nullable(),
  customerName: z.string().nullable().describe('The partial name of an in-app payer'),
  refundRail: z
    .enum(CHARGE_RAILS)
    .describe('internal: straight back to the payer. lightning: needs the payer’s invoice'),
  refundableCents: z.int().describe('usdCents less the pending and completed refunds'),
  refundableSats: z.int().nullable().describe('Null if refunds of this sale are paid in dollars'),
  paidAt: timestampSchema,
});
export type Sale = z.infer<typeof saleSchema>;

export const refundSchema = z.object({
  id: idSchema.describe('Also the id of its transaction'),
  saleId: idSchema,
  usdCents: z.int(),
  transaction: transactionSchema,
});
export type Refund = z.infer<typeof refundSchema>;

export const saleDetailSchema = saleSchema.extend({
  transaction: transactionSchema.describe('What the business wallet received'),
  refunds: z.array(refundSchema).describe('Newest first, failed ones included'),
});
export type SaleDetail = z.infer<typeof saleDetailSchema>;

const salesTotalsSchema = z.object({
  saleCount: z.int(),
  grossCents: z.int(),
  refundedCents: z.int().describe('A refund counts on the day when it is made, unless it fails'),
  netCents: z.int().describe('grossCents less refundedCents; negative if refunds of earlier sales exceed the sales'),
});
export type SalesTotals = z.infer<typeof salesTotalsSchema>;

export const salesSummarySchema = salesTotalsSchema.extend({
  fromDate: z.iso.date(),
  toDate: z.iso.date(),
  hourlyGrossCents: z.array(z.int()).describe('24 values; the index is the local hour'),
  terminals: z.array(salesTotalsSchema.extend(saleSchema.pick({ terminalId: true, terminalName: true }).shape)),
  cashiers: z.array(salesTotalsSchema.extend(saleSchema.pick({ cashierId: true, cashierName: true }).shape)),
});
export type SalesSummary = z.infer<typeof salesSummarySchema>;

export const refundPreviewRequestSchema = z.object({
  saleId: idSchema,
  usdCents: amountSchema,
  destination: z
    .string()
    .max(MAX_DESTINATION_LENGTH)
    .optional()
    .describe('The Lightning invoice of an outside payer. In a preview, its amount, if it has one, replaces usdCents'),
});
export type RefundPreviewRequest = z.infer<typeof refundPreviewRequestSchema>;

export const refundPreviewSchema = z.object({
  rail: z.enum(CHARGE_RAILS),
  usdCents: z.int().describe('Send it as usdCents'),
  currency: currencySchema,
  amount: z.int().describe('What the customer receives, in currency'),
  feeAmount: z.int().describe('The maximum routing fee in sats; send it as maxFeeAmount'),
  quote: quoteSchema.nullable().describe('Buys the sats that the bitcoin balance lacks; send its id as quoteId'),
});
export type RefundPreview = z.infer<typeof refundPreviewSchema>;

export const refundRequestSchema = z.object({
  ...paymentRequestSchema.omit({ walletId: true }).shape,
  ...refundPreviewRequestSchema.shape,
  maxFeeAmount: z.int().min(0).max(MAX_AMOUNT).optional(),
  quoteId: idSchema.optional(),
});
export type RefundRequest = z.infer<typeof refundRequestSchema>;
