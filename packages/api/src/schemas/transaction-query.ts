import { normalizeInput, TRANSACTION_TYPES } from '@wallet/domain';
import { z } from 'zod';
import { cursorSchema, pageSizeSchema, timestampSchema } from './common.ts';
import { currencySchema } from './payments.ts';
import { walletSelectorSchema } from './wallets.ts';

const MAX_SEARCH_LENGTH = 100;

const transactionTypeSchema = z.enum(TRANSACTION_TYPES);

export const transactionQuerySchema = walletSelectorSchema.extend({
  currency: currencySchema.optional().describe('A conversion matches both currencies'),
  type: z
    .union([transactionTypeSchema.transform((type) => [type]), z.array(transactionTypeSchema)])
    .optional()
    .describe('Repeat the parameter to match several types'),
  search: z
    .string()
    .max(MAX_SEARCH_LENGTH)
    .overwrite((search) => normalizeInput(search.replace(/\p{Cc}/gu, ' ')))
    .optional()
    .describe('Each word must start a word of the name, username or note. Case and accents are ignored'),
  from: timestampSchema.optional().describe('Created at or after'),
  to: timestampSchema.optional().describe('Created before'),
  since: timestampSchema.optional().describe('Created or changed after'),
  cursor: cursorSchema,
  limit: pageSizeSchema,
});
export type TransactionQuery = z.infer<typeof transactionQuerySchema>;
