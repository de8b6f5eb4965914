import { RAILS } from '@wallet/domain';
import { z } from 'zod';
import { failWith } from './common.ts';
import { amountSchema, currencySchema, noteSchema, paymentRequestSchema } from './payments.ts';
import { walletSelectorSchema } from './wallets.ts';

/** The capacity of the largest QR code. */
const MAX_DESTINATION_LENGTH = 7089;

export const recipientSchema = z.object({
  username: z.string(),
  displayName: z.string().describe('The verified first name and last initial'),
  isFirstPayment: z.boolean(),
});
export type Recipient = z.infer<typeof recipientSchema>;

export const recipientLookupRequestSchema = walletSelectorSchema.extend({
  destination: z
    .string(failWith('invalid_destination'))
    .max(MAX_DESTINATION_LENGTH)
    .describe('The text as typed, pasted or scanned'),
});
export type RecipientLookupRequest = z.infer<typeof recipientLookupRequestSchema>;

export const transferPreviewRequestSchema = recipientLookupRequestSchema.extend({
  currency: currencySchema,
  amount: amountSchema,
});
export type TransferPreviewRequest = z.infer<typeof transferPreviewRequestSchema>;

export const transferPreviewSchema = z.object({
  rail: z.enum(RAILS),
  amount: z.int(),
  feeAmount: z.int(),
  recipient: recipientSchema,
});
export type TransferPreview = z.infer<typeof transferPreviewSchema>;

export const transferRequestSchema = z.object({
  ...paymentRequestSchema.shape,
  ...transferPreviewRequestSchema.shape,
  note: noteSchema.optional(),
});
export type TransferRequest = z.infer<typeof transferRequestSchema>;
