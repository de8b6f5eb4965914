import { CHARGE_RAILS } from '@wallet/domain';
import { z } from 'zod';
import { idSchema, timestampSchema } from './common.ts';
import { invoiceSchema } from './invoices.ts';
import { amountSchema, currencySchema, noteSchema } from './payments.ts';
import { walletSelectorSchema } from './wallets.ts';

/** A cashier omits `walletId`. The owner passes the business wallet's. */
export const chargeRequestSchema = walletSelectorSchema.extend({
  rail: z.enum(CHARGE_RAILS),
  usdCents: amountSchema,
  note: noteSchema.optional().describe('The payer can read it'),
});
export type ChargeRequest = z.infer<typeof chargeRequestSchema>;

/** A business's invoice for a dollar amount. Once it is paid, its id is also the id of the sale. */
export const chargeSchema = invoiceSchema.extend({
  rail: z.enum(CHARGE_RAILS),
  usdCents: z.int(),
  terminalId: idSchema.nullable().describe('Null if the owner charged'),
  rateUsdPerBtc: z.number().nullable().describe('Lightning: the rate that is locked until expiresAt'),
});
export type Charge = z.infer<typeof chargeSchema>;

/** A charge as its payer sees it. */
export const chargePreviewSchema = z.object({
  businessName: z.string(),
  usdCents: z.int(),
  note: z.string(),
  expiresAt: timestampSchema,
  paymentOptions: z
    .array(z.object({ currency: currencySchema, amount: z.int() }))
    .describe('The exact debit from each balance that can pay it: USD, and for a Lightning charge also BTC'),
});
export type ChargePreview = z.infer<typeof chargePreviewSchema>;
