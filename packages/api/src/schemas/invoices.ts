import { BITCOIN_NETWORKS } from '@wallet/domain';
import { z } from 'zod';
import { idSchema, timestampSchema } from './common.ts';
import { amountSchema, currencySchema, noteSchema } from './payments.ts';
import { transactionSchema } from './transactions.ts';
import { walletSelectorSchema } from './wallets.ts';

const MAX_TIMEOUT_SECONDS = 5;

export const bitcoinStatusSchema = z.object({
  network: z.enum(BITCOIN_NETWORKS),
  ownDomain: z.string().describe('The domain of this ledger’s Lightning addresses'),
  isAvailable: z.boolean().describe('False while the node is unreachable, not synchronized or on another network'),
});
export type BitcoinStatus = z.infer<typeof bitcoinStatusSchema>;

const invoiceRailSchema = z.enum(['lightning', 'onchain', 'internal']);

const invoiceRequestSchema = walletSelectorSchema.extend({
  rail: invoiceRailSchema.exclude(['internal']),
  amountSats: amountSchema.nullish().describe('Without it, the payer chooses the amount'),
  note: noteSchema.optional().describe('The payer can read it'),
  receiveAs: currencySchema.optional().describe('Overrides the wallet’s setting. A charge ignores it'),
});
export type InvoiceRequest = z.infer<typeof invoiceRequestSchema>;

export const invoiceOrChargeRequestSchema = invoiceRequestSchema.extend({
  rail: invoiceRailSchema,
  usdCents: amountSchema
    .nullish()
    .describe('Makes it a charge of the caller’s business, on the rail internal or lightning'),
});
export type InvoiceOrChargeRequest = z.infer<typeof invoiceOrChargeRequestSchema>;

export const invoiceSchema = z.object({
  id: idSchema,
  walletId: idSchema,
  rail: invoiceRailSchema,
  paymentRequest: z
    .string()
    .describe('A BOLT 11 invoice, a charge link, a bare address, or a BIP-21 URI if it has an amount or note'),
  address: z.string().nullable().describe('On-chain: the bare address, in lower case'),
  bolt11: z.string().nullable(),
  amountSats: z.int().nullable(),
  usdCents: z.int().nullable().describe('The amount of a charge'),
  terminalId: idSchema.nullable().describe('Null unless a cashier charged'),
  rateUsdPerBtc: z.number().nullable().describe('The rate that a Lightning charge locks until expiresAt'),
  receiveAs: currencySchema.nullable().describe('Null follows the wallet’s setting at settlement'),
  note: z.string(),
  status: z
    .enum(['open', 'paid', 'expired'])
    .describe('An on-chain invoice stays open while a deposit confirms. An expired invoice can still become paid'),
  transaction: transactionSchema
    .nullable()
    .describe('The latest payment to this invoice. On-chain, it is pending until it has enough confirmations'),
  expiresAt: timestampSchema,
  createdAt: timestampSchema,
});
export type Invoice = z.infer<typeof invoiceSchema>;

export const invoiceQuerySchema = z.object({
  timeoutSeconds: z.coerce
    .number()
    .min(0)
    .max(MAX_TIMEOUT_SECONDS)
    .optional()
    .describe('How long an open invoice waits for a change of its status or transaction before it responds'),
});
export type InvoiceQuery = z.infer<typeof invoiceQuerySchema>;
