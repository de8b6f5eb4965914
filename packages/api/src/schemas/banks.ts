import { BANK_ACCOUNT_TYPES, parseAccountNumber } from '@wallet/domain';
import { z } from 'zod';
import { buildParsedStringSchema, idSchema } from './common.ts';
import { dollarTransferRequestSchema } from './dollar-transfers.ts';
import { authorizationSchema } from './payments.ts';
import { walletSelectorSchema } from './wallets.ts';

export const bankSchema = z.object({ name: z.string() });
export type Bank = z.infer<typeof bankSchema>;

export const bankAccountRequestSchema = walletSelectorSchema.extend({
  bankName: z.string().describe('A name from GET /banks'),
  accountNumber: buildParsedStringSchema(parseAccountNumber, 'invalid_account_number'),
  accountType: z.enum(BANK_ACCOUNT_TYPES),
  authorization: authorizationSchema,
});
export type BankAccountRequest = z.infer<typeof bankAccountRequestSchema>;

export const bankAccountSchema = z.object({
  id: idSchema,
  userId: idSchema,
  walletId: idSchema,
  bankName: z.string(),
  accountNumber: z.string().describe('Masked, except for the last four digits'),
  accountType: z.enum(BANK_ACCOUNT_TYPES),
});
export type BankAccount = z.infer<typeof bankAccountSchema>;

export const bankTransferRequestSchema = dollarTransferRequestSchema.extend({ bankAccountId: idSchema });
export type BankTransferRequest = z.infer<typeof bankTransferRequestSchema>;
