import type { Bank } from '@wallet/api';
import { BANK_ACCOUNT_TYPES, DOLLAR_TRANSFER_TYPES } from '@wallet/domain';
import { z } from 'zod';

// These schemas are the contract in docs/banks.md.

const networkAccountSchema = z.object({
  bankName: z.string(),
  accountNumber: z.string(),
  accountType: z.enum(BANK_ACCOUNT_TYPES),
});
export type NetworkAccount = z.infer<typeof networkAccountSchema>;

export const holderQuerySchema = networkAccountSchema.extend({ holderDocumentNumber: z.string() });
export type HolderQuery = z.infer<typeof holderQuerySchema>;

export const transferOrderSchema = networkAccountSchema.extend({
  id: z.guid().toLowerCase(),
  type: z.enum(DOLLAR_TRANSFER_TYPES),
  usdCents: z.int().positive(),
});
export type TransferOrder = z.infer<typeof transferOrderSchema>;

export const networkTransferSchema = transferOrderSchema.extend({
  status: z.enum(['pending', 'completed', 'failed']),
  reference: z.string().nullish(),
  reason: z.string().nullish(),
});
export type NetworkTransfer = z.infer<typeof networkTransferSchema>;

const MAX_STATEMENT_PAGE_SIZE = 1000;

const statementEntrySchema = z.object({
  id: z.string().min(1).max(100),
  /** The id of the order, if the entry is one of the wallet's transfers. */
  transferId: z.guid().toLowerCase().nullish(),
  /** Positive for a credit to the wallet's account. */
  usdCents: z.int(),
  description: z.string(),
  bookedAt: z.iso.datetime({ offset: true }),
});
export type StatementEntry = z.infer<typeof statementEntrySchema>;

export const statementPageSchema = z.object({
  items: z.array(statementEntrySchema).max(MAX_STATEMENT_PAGE_SIZE),
  /** The balance after the last of `items`, or the current balance if there are none. */
  balanceCents: z.int(),
  hasMore: z.boolean(),
});
export type StatementPage = z.infer<typeof statementPageSchema>;

/** The bank-transfer network. A rejected promise is an unknown outcome, never a failed transfer. */
export interface BankGateway {
  listBanks: () => Promise<Bank[]>;
  /** Returns true if the account exists and its holder has `holderDocumentNumber`. */
  verifyHolder: (query: HolderQuery) => Promise<boolean>;
  /** The network executes each `order.id` once, and returns its current state for a repeat. */
  submitTransfer: (order: TransferOrder) => Promise<NetworkTransfer>;
  /** Returns null if the network has not received `id`. */
  findTransfer: (id: string) => Promise<NetworkTransfer | null>;
  /** Returns the entries of the wallet's own account that follow `afterId`, or the first ones, in booking order. */
  listStatementEntries: (afterId: string | null) => Promise<StatementPage>;
  close: () => Promise<void>;
}
