import { BUSINESS_REJECTION_REASONS, KYC_REJECTION_REASONS } from '@wallet/domain';
import { z } from 'zod';
import type { SendRequest } from '../client/send-request.ts';
import { idSchema, type Page, timestampSchema } from '../schemas/common.ts';
import { type PageQuery, reasonSchema } from './common.ts';

export const PHOTO_KINDS = ['idPhoto', 'selfie'] as const;
export type PhotoKind = (typeof PHOTO_KINDS)[number];
export const photoParamsSchema = z.object({ id: idSchema, kind: z.enum(PHOTO_KINDS) });

export const photoSchema = z.object({ dataUrl: z.string().describe('A JPEG') });
export type Photo = z.infer<typeof photoSchema>;

const caseSchema = z.object({
  id: idSchema,
  status: z.enum(['pending', 'approved', 'rejected']),
  submittedAt: timestampSchema,
});

export const kycCaseSchema = caseSchema.extend({
  userId: idSchema,
  phone: z.string(),
  fullName: z.string(),
  hasDuplicateNationalId: z.boolean().describe('Another approved or pending account has the same national ID'),
});
export type KycCase = z.infer<typeof kycCaseSchema>;

export const kycCaseDetailsSchema = kycCaseSchema.extend({
  nationalId: z.string(),
  birthDate: z.iso.date(),
  rejectionReason: z.enum(KYC_REJECTION_REASONS).nullable(),
  duplicates: z.array(kycCaseSchema).describe('The cases of those other accounts'),
});
export type KycCaseDetails = z.infer<typeof kycCaseDetailsSchema>;

export const recoveryCaseSchema = caseSchema.extend({
  type: z.enum(['forgotPin', 'lostPhone']),
  phone: z.string().describe('The number that the requester signed in with'),
  userId: idSchema.nullable().describe('The claimed account. Null if no account has the claimed national ID'),
  fullName: z.string().nullable(),
  accountPhone: z.string().nullable(),
  kycCaseId: idSchema.nullable().describe('The account’s latest KYC case, whose photos the reviewer compares'),
});
export type RecoveryCase = z.infer<typeof recoveryCaseSchema>;

export const businessCaseSchema = caseSchema.extend({
  legalName: z.string(),
  tradeName: z.string().nullable(),
  userId: idSchema.describe('The owner'),
  fullName: z.string().nullable(),
  phone: z.string(),
  kycCaseId: idSchema.nullable().describe('The owner’s KYC case, whose ID photo the reviewer compares'),
  hasDuplicateTaxId: z.boolean().describe('Another verified business has the same tax ID'),
});
export type BusinessCase = z.infer<typeof businessCaseSchema>;

export const businessCaseDetailsSchema = businessCaseSchema.extend({ taxId: z.string() });
export type BusinessCaseDetails = z.infer<typeof businessCaseDetailsSchema>;

const approvalSchema = z.object({ status: z.literal('approved'), note: reasonSchema.optional() });
const rejectionSchema = z.object({ status: z.literal('rejected'), note: reasonSchema.optional() });

/** The user sees `reason`. `note` goes only to the audit log. */
export const identityDecisionSchema = z.discriminatedUnion('status', [
  approvalSchema,
  rejectionSchema.extend({ reason: z.enum(KYC_REJECTION_REASONS) }),
]);
export type IdentityDecision = z.infer<typeof identityDecisionSchema>;

export const businessDecisionSchema = z.discriminatedUnion('status', [
  approvalSchema,
  rejectionSchema.extend({ reason: z.enum(BUSINESS_REJECTION_REASONS) }),
]);
export type BusinessDecision = z.infer<typeof businessDecisionSchema>;

/** For the role `supportOperator`. Lists hold the pending cases, oldest first. Each photo request is audited. */
export interface ReviewsClient {
  listKycCases: (query?: PageQuery) => Promise<Page<KycCase>>;
  getKycCase: (id: string) => Promise<KycCaseDetails>;
  getKycPhoto: (id: string, kind: PhotoKind) => Promise<Photo>;
  decideKycCase: (id: string, body: IdentityDecision) => Promise<void>;
  listRecoveryCases: (query?: PageQuery) => Promise<Page<RecoveryCase>>;
  getRecoveryCase: (id: string) => Promise<RecoveryCase>;
  /** Only `lostPhone` has an `idPhoto`. */
  getRecoveryPhoto: (id: string, kind: PhotoKind) => Promise<Photo>;
  decideRecoveryCase: (id: string, body: IdentityDecision) => Promise<void>;
  listBusinessCases: (query?: PageQuery) => Promise<Page<BusinessCase>>;
  getBusinessCase: (id: string) => Promise<BusinessCaseDetails>;
  /** Returns the photo of the tax document. */
  getBusinessPhoto: (id: string) => Promise<Photo>;
  decideBusinessCase: (id: string, body: BusinessDecision) => Promise<void>;
}

export function createReviewsClient(sendRequest: SendRequest): ReviewsClient {
  return {
    listKycCases: (query) => sendRequest('GET', '/kyc-cases', { query }),
    getKycCase: (id) => sendRequest('GET', `/kyc-cases/${id}`),
    getKycPhoto: (id, kind) => sendRequest('GET', `/kyc-cases/${id}/photos/${kind}`),
    decideKycCase: (id, body) => sendRequest('POST', `/kyc-cases/${id}/decision`, { body }),
    listRecoveryCases: (query) => sendRequest('GET', '/recovery-cases', { query }),
    getRecoveryCase: (id) => sendRequest('GET', `/recovery-cases/${id}`),
    getRecoveryPhoto: (id, kind) => sendRequest('GET', `/recovery-cases/${id}/photos/${kind}`),
    decideRecoveryCase: (id, body) => sendRequest('POST', `/recovery-cases/${id}/decision`, { body }),
    listBusinessCases: (query) => sendRequest('GET', '/business-cases', { query }),
    getBusinessCase: (id) => sendRequest('GET', `/business-cases/${id}`),
    getBusinessPhoto: (id) => sendRequest('GET', `/business-cases/${id}/photo`),
    decideBusinessCase: (id, body) => sendRequest('POST', `/business-cases/${id}/decision`, { body }),
  };
}
