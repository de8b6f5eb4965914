import { CURRENCIES } from '@wallet/domain';
import { z } from 'zod';
import { idSchema, timestampSchema } from './common.ts';
import { pauseSchema } from './pauses.ts';

export const walletSelectorSchema = z.object({
  walletId: idSchema.optional().describe('Defaults to the caller’s personal wallet'),
});
export type WalletSelector = z.infer<typeof walletSelectorSchema>;

export const walletUpdateSchema = walletSelectorSchema.extend({
  receiveAs: z.enum(CURRENCIES).describe('The balance that incoming bitcoin is credited to. Initially BTC'),
});
export type WalletUpdate = z.infer<typeof walletUpdateSchema>;

export const walletSchema = z.object({
  id: idSchema,
  ownerType: z.enum(['user', 'business']),
  ownerId: idSchema,
  usdCents: z.int().describe('Excludes reservations'),
  btcSats: z.int().describe('Excludes reservations'),
  receiveAs: walletUpdateSchema.shape.receiveAs,
  lightningAddress: z.string().describe('username@domain. It receives once KYC is approved'),
  lnurl: z.string().describe('The same address for a QR code, which this app and outside wallets can pay'),
  isFrozen: z.boolean().describe('A frozen wallet receives, but cannot pay, convert or withdraw'),
  debt: z
    .object({ usdCents: z.int(), btcSats: z.int() })
    .optional()
    .describe('What the wallet owes after a reversal or correction. Absent if it owes nothing'),
  lastActivityAt: timestampSchema.nullable().describe('When a transaction was last created or changed'),
  pauses: z.array(pauseSchema).optional().describe('The features that are paused for everyone'),
});
export type Wallet = z.infer<typeof walletSchema>;
