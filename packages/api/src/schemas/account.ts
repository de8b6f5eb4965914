import { z } from 'zod';
import { phoneSchema, signInCodeSchema } from './auth.ts';
import { failWith, timestampSchema } from './common.ts';
import { paymentRequestSchema } from './payments.ts';
import { walletSelectorSchema } from './wallets.ts';

export const authorizationRequestSchema = paymentRequestSchema.pick({ authorization: true });
export type AuthorizationRequest = z.infer<typeof authorizationRequestSchema>;

/** The phone must keep this record out of its offline cache. */
export const personalDetailsSchema = z.object({ fullName: z.string(), nationalId: z.string(), dob: z.iso.date() });
export type PersonalDetails = z.infer<typeof personalDetailsSchema>;

export const phoneChangeSchema = authorizationRequestSchema.extend({ phone: phoneSchema, code: signInCodeSchema });
export type PhoneChange = z.infer<typeof phoneChangeSchema>;

const dailyLimitSchema = z.object({ limitCents: z.int(), remainingCents: z.int() });

export const dailyLimitsSchema = z.object({
  conversion: dailyLimitSchema,
  bitcoinSend: dailyLimitSchema.describe('Lightning and on-chain payments to outside wallets'),
  resetsAt: timestampSchema.describe('The next local midnight'),
});
export type DailyLimits = z.infer<typeof dailyLimitsSchema>;

export const statementQuerySchema = walletSelectorSchema
  .extend({
    from: timestampSchema.optional().describe('Created at or after'),
    to: timestampSchema.optional().describe('Created before'),
  })
  .refine(({ from, to }) => !from || !to || new Date(from) < new Date(to), {
    ...failWith('invalid_statement_range'),
    path: ['to'],
  });
export type StatementQuery = z.infer<typeof statementQuerySchema>;

export const supportInfoSchema = z.object({
  phone: z.string().describe('In E.164'),
  email: z.string(),
  recordRetentionYears: z.int().describe('How long financial and identity records are kept after an erasure'),
});
export type SupportInfo = z.infer<typeof supportInfoSchema>;

export const deletionEligibilitySchema = z.object({
  blocker: z
    .enum(['deletion_has_balance', 'deletion_has_pending_items'])
    .nullable()
    .describe('The error code that a deletion request would get now, for the personal and business wallets together'),
});
export type DeletionEligibility = z.infer<typeof deletionEligibilitySchema>;

export const deletionRequestSchema = z.object({ dueAt: timestampSchema.describe('The deadline of the erasure') });
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;
