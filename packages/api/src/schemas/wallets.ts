import { z } from 'zod';
import { idSchema, timestampSchema } from './common.ts';

export const walletSelectorSchema = z.object({
  walletId: idSchema.optional().describe('Defaults to the caller’s personal wallet'),
});
export type WalletSelector = z.infer<typeof walletSelectorSchema>;

export const walletSchema = z.object({
  id: idSchema,
  ownerType: z.enum(['user', 'business']),
  ownerId: idSchema,
  usdCents: z.int().describe('Excludes reservations'),
  btcSats: z.int().describe('Excludes reservations'),
  lastActivityAt: timestampSchema.nullable().describe('When a transaction was last created or changed'),
});
export type Wallet = z.infer<typeof walletSchema>;
