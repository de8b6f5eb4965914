import { MAX_AMOUNT, MAX_DESTINATION_LENGTH } from '@wallet/domain';
import { z } from 'zod';
import { chargePreviewSchema } from './charges.ts';
import { failWith, idSchema, timestampSchema } from './common.ts';
import { amountSchema, currencySchema, noteSchema, paymentRequestSchema } from './payments.ts';
import { walletSelectorSchema } from './wallets.ts';

export const recipientSchema = z.object({
  username: z.string(),
  displayName: z.string().describe('The verified first name and last initial'),
  isBusiness: z.literal(true).optional().describe('Present if displayName is instead a name that a business chose'),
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

const onchainSpeedSchema = z.enum(['fast', 'standard', 'slow']);
export type OnchainSpeed = z.infer<typeof onchainSpeedSchema>;

const transferFieldsSchema = recipientLookupRequestSchema.extend({
  currency: currencySchema.describe('The balance to debit, and the unit of every amount and fee'),
  amount: amountSchema.optional().describe('Optional if the destination states an amount'),
  speed: onchainSpeedSchema.optional().describe('On-chain. Defaults to standard'),
});

export const transferPreviewRequestSchema = transferFieldsSchema.extend({
  sendAll: z
    .boolean()
    .optional()
    .describe('Replaces amount with the balance less the fee. The transfer then states the amount of the preview'),
});
export type TransferPreviewRequest = z.infer<typeof transferPreviewRequestSchema>;

const amountsSchema = z.object({
  amount: z.int(),
  feeAmount: z.int(),
  counterAmount: z.int().optional().describe('With a quote: what the recipient gets, in the other currency'),
});

const previewAmountsSchema = amountsSchema.extend({
  quoteId: idSchema.optional().describe('Present if the payment converts. The transfer must then send it'),
  rateUsdPerBtc: z.number().optional().describe('The rate that the quote locks'),
  quoteExpiresAt: timestampSchema.optional(),
});
const isInAppSchema = z
  .boolean()
  .describe('The destination belongs to this ledger, so the payment is instant and free');

const feeOptionSchema = amountsSchema.extend({ speed: onchainSpeedSchema, estimatedMinutes: z.int() });
export type FeeOption = z.infer<typeof feeOptionSchema>;

export const transferPreviewSchema = z.discriminatedUnion('rail', [
  previewAmountsSchema.extend({
    rail: z.literal('internal'),
    recipient: recipientSchema,
    charge: chargePreviewSchema.optional(),
  }),
  previewAmountsSchema.extend({
    rail: z.literal('lightning'),
    feeAmount: z.int().describe('The maximum fee; send it as maxFeeAmount'),
    isInApp: isInAppSchema,
    description: z.string().describe('Written by the recipient'),
    expiresAt: timestampSchema,
    charge: chargePreviewSchema.optional(),
  }),
  previewAmountsSchema.extend({
    rail: z.literal('onchain'),
    feeAmount: z.int().describe('The fee of the requested speed; send it as feeAmount'),
    isInApp: isInAppSchema,
    address: z.string(),
    feeOptions: z.array(feeOptionSchema).describe('Every speed, fastest first, under one quote. Empty if isInApp'),
  }),
]);
export type TransferPreview = z.infer<typeof transferPreviewSchema>;

const feeSchema = z.int().min(0).max(MAX_AMOUNT);

export const transferRequestSchema = z.object({
  ...paymentRequestSchema.shape,
  ...transferFieldsSchema.shape,
  note: noteSchema.optional(),
  quoteId: idSchema.optional().describe('From the preview of a payment that converts'),
  counterparty: noteSchema
    .optional()
    .describe('Lightning: the address or domain that the phone resolved to the invoice, for the payer’s history'),
  maxFeeAmount: feeSchema
    .optional()
    .describe('The most that the fee can be; defaults to 0. Lightning reserves it and returns the unused part'),
  feeAmount: feeSchema
    .optional()
    .describe('On-chain: the fee that Review showed. It overrides maxFeeAmount and is charged exactly'),
});
export type TransferRequest = z.infer<typeof transferRequestSchema>;
