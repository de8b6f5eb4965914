import { DOLLAR_TRANSFER_TYPES } from '@wallet/domain';
import { z } from 'zod';
import { amountSchema, paymentRequestSchema } from './payments.ts';

/** The fields that a bank transfer and a cash code share. */
export const dollarTransferRequestSchema = paymentRequestSchema.extend({
  type: z.enum(DOLLAR_TRANSFER_TYPES),
  usdCents: amountSchema,
});

export const withdrawalLimitSchema = z.object({
  limitCents: z.int().describe('Per calendar day, for banks and ATMs together'),
  remainingCents: z.int(),
});
export type WithdrawalLimit = z.infer<typeof withdrawalLimitSchema>;
