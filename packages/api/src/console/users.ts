import { KYC_STATUSES } from '@wallet/domain';
import { z } from 'zod';
import type { SendRequest } from '../client/send-request.ts';
import { failWith, idSchema, type Page, timestampSchema } from '../schemas/common.ts';
import { type Transaction, transactionSchema } from '../schemas/transactions.ts';
import { walletSchema } from '../schemas/wallets.ts';
import { normalizeLine, type PageQuery, type ReasonRequest } from './common.ts';

export const userSearchSchema = z.object({
  query: z
    .string()
    .max(200, failWith('invalid_user_search'))
    .overwrite(normalizeLine)
    .describe('A phone number, username, national ID, transaction id or user id'),
});
export type UserSearch = z.infer<typeof userSearchSchema>;

const userSummarySchema = z.object({
  id: idSchema,
  phone: z.string().nullable().describe('Null after an erasure'),
  fullName: z.string().nullable(),
  username: z.string(),
  kycStatus: z.enum(KYC_STATUSES),
  isFrozen: z.boolean().describe('Whether any wallet of the user is frozen'),
  deletionRequestedAt: timestampSchema.nullable(),
  erasedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type UserSummary = z.infer<typeof userSummarySchema>;

export const userMatchSchema = userSummarySchema.extend({
  matchedBy: z.enum(['phone', 'username', 'nationalId', 'transactionId', 'userId']),
  transaction: transactionSchema.nullable().describe('The match of a transaction id'),
});
export type UserMatch = z.infer<typeof userMatchSchema>;

const freezeSchema = z.object({
  id: idSchema.describe('For a reversal, the id of the reversed transaction'),
  source: z.enum(['operator', 'reversal']),
  reason: z.string().nullable(),
  operatorName: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Freeze = z.infer<typeof freezeSchema>;
export const freezeParamsSchema = z.object({ id: idSchema, freezeId: idSchema });

const userWalletSchema = walletSchema.pick({ id: true, ownerType: true, usdCents: true, btcSats: true }).extend({
  username: z.string(),
  displayName: z.string().nullable(),
  owedCents: z.int().describe('The part of reversed deposits that the wallet had already spent'),
  owedSats: z.int(),
  freezes: z.array(freezeSchema),
});
export type UserWallet = z.infer<typeof userWalletSchema>;

export const userDetailsSchema = userSummarySchema.extend({
  nationalId: z.string().nullable(),
  birthDate: z.iso.date().nullable(),
  kycCaseId: idSchema.nullable(),
  paymentsBlockedUntil: timestampSchema.nullable().describe('The end of the block that follows a recovery'),
  business: z.object({ legalName: z.string(), isVerified: z.boolean() }).nullable(),
  wallets: z.array(userWalletSchema).describe('The personal wallet is first'),
  sessions: z.array(
    z.object({
      id: idSchema,
      deviceName: z.string().nullable(),
      lastUnlockedAt: timestampSchema.nullable(),
      createdAt: timestampSchema,
    }),
  ),
});
export type UserDetails = z.infer<typeof userDetailsSchema>;

/** For the role `supportOperator`. Every call is audited, so a page should not poll these. */
export interface UserSupportClient {
  searchUsers: (body: UserSearch) => Promise<Page<UserMatch>>;
  getUser: (id: string) => Promise<UserDetails>;
  listWalletTransactions: (walletId: string, query?: PageQuery) => Promise<Page<Transaction>>;
  freezeWallet: (walletId: string, body: ReasonRequest) => Promise<void>;
  removeFreeze: (walletId: string, freezeId: string, body: ReasonRequest) => Promise<void>;
  revokeUserSessions: (userId: string, body: ReasonRequest) => Promise<void>;
}

export function createUserSupportClient(sendRequest: SendRequest): UserSupportClient {
  return {
    searchUsers: (body) => sendRequest('POST', '/users/search', { body }),
    getUser: (id) => sendRequest('GET', `/users/${id}`),
    listWalletTransactions: (walletId, query) => sendRequest('GET', `/wallets/${walletId}/transactions`, { query }),
    freezeWallet: (walletId, body) => sendRequest('POST', `/wallets/${walletId}/freezes`, { body }),
    removeFreeze: (walletId, freezeId, body) =>
      sendRequest('POST', `/wallets/${walletId}/freezes/${freezeId}/remove`, { body }),
    revokeUserSessions: (userId, body) => sendRequest('POST', `/users/${userId}/sessions/revoke`, { body }),
  };
}
