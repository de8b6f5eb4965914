import { RAILS, TRANSACTION_STATUSES, TRANSACTION_TYPES } from '@wallet/domain';
import { z } from 'zod';
import { ERROR_CODES } from '../errors/error-catalog.ts';
import { idSchema, timestampSchema } from './common.ts';
import { currencySchema } from './payments.ts';

export const transactionSchema = z.object({
  id: idSchema,
  walletId: idSchema,
  type: z.enum(TRANSACTION_TYPES),
  currency: currencySchema,
  amount: z.int(),
  feeAmount: z.int(),
  outputAmount: z.int().nullable().describe('What a conversion credited, in the other currency'),
  counterAmount: z
    .int()
    .optional()
    .describe(
      'In the other currency, at rateUsdPerBtc: what a converted payment delivers or a converted receipt brought',
    ),
  returnedSats: z
    .int()
    .optional()
    .describe('What a payment from dollars returned as bitcoin because it ended late. A convert row credits it'),
  unconvertedReason: z
    .enum(ERROR_CODES)
    .optional()
    .describe('The error code that explains why a receipt, or returnedSats, is in bitcoin instead of dollars'),
  rail: z.enum(RAILS),
  status: z.enum(TRANSACTION_STATUSES),
  counterparty: z.string(),
  counterpartyUsername: z.string().nullable(),
  isCounterpartyBusiness: z
    .literal(true)
    .optional()
    .describe('Set by GET /transactions and GET /transactions/{id} if the other party is a business'),
  note: z.string(),
  rateUsdPerBtc: z.number().nullable().describe('The rate of a conversion, or the rate when sats moved'),
  externalRef: z.string().nullable().describe('The rail’s own reference, such as a payment hash or a txid'),
  preimage: z.string().optional().describe('The proof of a completed Lightning payment to an outside wallet, in hex'),
  txid: z.string().optional().describe('On-chain, once the transaction is signed or seen'),
  confirmationCount: z
    .int()
    .optional()
    .describe('On-chain. It stops at 6, or at requiredConfirmationCount if that is higher'),
  requiredConfirmationCount: z.int().optional().describe('On-chain: the count at which the transaction completes'),
  failureReason: z.enum(ERROR_CODES).nullable().describe('The error code that explains a failure'),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Transaction = z.infer<typeof transactionSchema>;

export const resolutionSchema = z.object({
  transaction: transactionSchema.nullable().describe('Null means that the id is void and can never move money'),
});
export type Resolution = z.infer<typeof resolutionSchema>;
