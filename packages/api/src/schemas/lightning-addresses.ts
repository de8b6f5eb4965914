import { z } from 'zod';
import { noteSchema } from './payments.ts';

export const lnurlParamsSchema = z.object({ name: z.string().describe('A username, optionally with +tag') });

export const lnurlPayRequestSchema = z.object({
  tag: z.literal('payRequest'),
  callback: z.string(),
  minSendable: z.int().describe('Millisatoshis'),
  maxSendable: z.int().describe('Millisatoshis'),
  metadata: z.string(),
  commentAllowed: z.int(),
});
export type LnurlPayRequest = z.infer<typeof lnurlPayRequestSchema>;

export const lnurlCallbackQuerySchema = z.object({
  amount: z
    .string()
    .regex(/^\d{1,20}$/)
    .describe('Millisatoshis'),
  comment: noteSchema.optional(),
});
export type LnurlCallbackQuery = z.infer<typeof lnurlCallbackQuerySchema>;

export const lnurlInvoiceSchema = z.object({ pr: z.string(), routes: z.array(z.string()).max(0) });
export type LnurlInvoice = z.infer<typeof lnurlInvoiceSchema>;
