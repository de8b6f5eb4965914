import { KYC_REJECTION_REASONS } from '@wallet/domain';
import { z } from 'zod';
import { idSchema, timestampSchema } from './common.ts';
import { kycRequestSchema } from './kyc.ts';

const { nationalId, idPhoto, selfie } = kycRequestSchema.shape;

export const recoveryRequestSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('forgotPin'), selfie }),
  z.object({ type: z.literal('lostPhone'), nationalId, idPhoto, selfie }),
]);
export type RecoveryRequest = z.infer<typeof recoveryRequestSchema>;

export const recoverySchema = z.object({
  id: idSchema,
  type: z.enum(['forgotPin', 'lostPhone']),
  status: z.enum(['pending', 'approved', 'rejected']),
  rejectionReason: z.enum(KYC_REJECTION_REASONS).nullable(),
  submittedAt: timestampSchema,
});
export type Recovery = z.infer<typeof recoverySchema>;

export const recoveryStateSchema = z.object({
  recovery: recoverySchema.nullable().describe('The latest unfinished request of this session'),
});
export type RecoveryState = z.infer<typeof recoveryStateSchema>;
