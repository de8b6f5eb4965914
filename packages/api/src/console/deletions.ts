import { z } from 'zod';
import type { SendRequest } from '../client/send-request.ts';
import { idSchema, type Page, timestampSchema } from '../schemas/common.ts';
import { queueQuerySchema, type ReasonRequest } from './common.ts';

export const deletionQuerySchema = queueQuerySchema.extend({
  status: z
    .enum(['open', 'erased'])
    .optional()
    .describe('Defaults to open. erased lists the erased accounts that have since received money'),
});
export type DeletionQuery = z.infer<typeof deletionQuerySchema>;

export const deletionCaseSchema = z.object({
  id: idSchema.describe('The id of the user'),
  fullName: z.string().nullable().describe('Null after the erasure'),
  requestedAt: timestampSchema,
  dueAt: timestampSchema.describe('20 business days after the request'),
  erasedAt: timestampSchema.nullable(),
  hasBalance: z.boolean().describe('Whether money, such as an on-chain deposit, has arrived since the request'),
  usdCents: z.int().describe('The sum of the personal and business wallets'),
  btcSats: z.int().describe('The sum of the personal and business wallets'),
});
export type DeletionCase = z.infer<typeof deletionCaseSchema>;

/** For the role `supportOperator`. */
export interface DeletionsClient {
  /** Oldest request first. */
  listDeletionCases: (query?: DeletionQuery) => Promise<Page<DeletionCase>>;
  eraseUser: (userId: string) => Promise<void>;
  cancelDeletion: (userId: string, body: ReasonRequest) => Promise<void>;
  /** Moves an erased account's balances to the approved account with the same national ID. */
  returnErasedBalance: (userId: string) => Promise<void>;
}

export function createDeletionsClient(sendRequest: SendRequest): DeletionsClient {
  return {
    listDeletionCases: (query) => sendRequest('GET', '/deletion-cases', { query }),
    eraseUser: (userId) => sendRequest('POST', `/deletion-cases/${userId}/erase`),
    cancelDeletion: (userId, body) => sendRequest('POST', `/deletion-cases/${userId}/cancel`, { body }),
    returnErasedBalance: (userId) => sendRequest('POST', `/deletion-cases/${userId}/return-balance`),
  };
}
