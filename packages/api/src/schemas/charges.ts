import type { ChargeRail } from '@wallet/domain';
import { z } from 'zod';
import { timestampSchema } from './common.ts';
import type { Invoice, InvoiceRequest } from './invoices.ts';
import { currencySchema } from './payments.ts';

interface ChargeFields {
  rail: ChargeRail;
  usdCents: number;
}

export type ChargeRequest = Pick<InvoiceRequest, 'walletId' | 'note'> & ChargeFields;

/** A business's invoice for a dollar amount. Once it is paid, its id is also the id of the sale. */
export type Charge = Invoice & ChargeFields;

/** A charge as its payer sees it. */
export const chargePreviewSchema = z.object({
  businessName: z.string(),
  usdCents: z.int(),
  note: z.string(),
  expiresAt: timestampSchema,
  paymentOptions: z
    .array(z.object({ currency: currencySchema, amount: z.int() }))
    .describe(
      'The exact debit from each balance that can pay it: USD, then BTC. A dollar charge omits BTC while the rate is stale',
    ),
});
export type ChargePreview = z.infer<typeof chargePreviewSchema>;
