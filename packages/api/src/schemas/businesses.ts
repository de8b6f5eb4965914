import { BUSINESS_REJECTION_REASONS, parseDisplayName, parseLegalName, parseTaxId } from '@wallet/domain';
import { z } from 'zod';
import { buildParsedStringSchema, failWith, idSchema } from './common.ts';
import { currencySchema } from './payments.ts';

export const displayNameSchema = buildParsedStringSchema(parseDisplayName, 'invalid_display_name');
export const taxIdSchema = buildParsedStringSchema(parseTaxId, 'invalid_tax_id');

export const businessRequestSchema = z.object({
  legalName: buildParsedStringSchema(parseLegalName, 'invalid_legal_name'),
  tradeName: displayNameSchema.nullish(),
  taxId: taxIdSchema,
  settlementCurrency: currencySchema.optional().describe('How Lightning sales are kept. Defaults to USD'),
});
export type BusinessRequest = z.infer<typeof businessRequestSchema>;

/** A change of `taxId` or `legalName` ends the verification. */
export const businessUpdateSchema = businessRequestSchema.partial();
export type BusinessUpdate = z.infer<typeof businessUpdateSchema>;

/** The phone caches this record, so it omits the tax ID, which can be a national ID. */
export const businessSummarySchema = z.object({
  id: idSchema,
  ownerUserId: idSchema,
  walletId: idSchema,
  username: z.string().describe('The destination of in-app payments to the business wallet, the owner’s included'),
  legalName: z.string(),
  tradeName: z.string().nullable(),
  displayName: z.string().describe('What customers see: the trade name, or else the legal name'),
  settlementCurrency: currencySchema,
  isVerified: z.boolean().describe('An operator has confirmed that the owner controls the tax ID'),
});
export type BusinessSummary = z.infer<typeof businessSummarySchema>;

export const businessSchema = businessSummarySchema.extend({ taxId: z.string() });
export type Business = z.infer<typeof businessSchema>;

export const businessVerificationRequestSchema = z.object({
  documentPhoto: z
    .string(failWith('invalid_photo'))
    .describe('The tax ID card, as a JPEG, PNG or WebP image in Base64'),
});
export type BusinessVerificationRequest = z.infer<typeof businessVerificationRequestSchema>;

export const businessVerificationSchema = z.object({
  status: z.enum(['none', 'pending', 'approved', 'rejected']),
  rejectionReason: z.enum(BUSINESS_REJECTION_REASONS).nullable(),
});
export type BusinessVerification = z.infer<typeof businessVerificationSchema>;
