import { KYC_REJECTION_REASONS, KYC_STATUSES, parseUsername } from '@wallet/domain';
import { z } from 'zod';
import { buildParsedStringSchema, idSchema, timestampSchema } from './common.ts';

/** The phone caches this record, so it omits the national ID and the birth date. */
export const userSchema = z.object({
  id: idSchema,
  phone: z.string(),
  username: z.string(),
  fullName: z.string().nullable(),
  kycStatus: z.enum(KYC_STATUSES),
  kycRejectionReason: z.enum(KYC_REJECTION_REASONS).nullable(),
  biometricsOn: z.boolean().describe('Whether this session has a biometric token'),
  lockedUntil: timestampSchema.nullable().describe('The end of the current PIN lockout'),
  isPinResetRequired: z.boolean(),
  paymentsBlockedUntil: timestampSchema.nullable().describe('The end of the current block after a recovery'),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const usernameRequestSchema = z.object({ username: buildParsedStringSchema(parseUsername, 'invalid_username') });
export type UsernameRequest = z.infer<typeof usernameRequestSchema>;
