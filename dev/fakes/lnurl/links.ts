import { amountSchema } from '@wallet/api/schemas';
import { MAX_AMOUNT } from '@wallet/domain';
import { z } from 'zod';
import { PAYMENT_OUTCOMES } from '../lnd/node-state.ts';
import { LNURL_BEHAVIORS, LNURL_STEPS } from './behaviors.ts';

export const withdrawLinkSchema = z.object({
  minSats: amountSchema.default(1),
  maxSats: amountSchema.default(1_000_000),
  description: z.string().default('Outside wallet'),
  behavior: z.enum(LNURL_BEHAVIORS).default('normal'),
  failingStep: z.enum(LNURL_STEPS).default('request'),
});
export type WithdrawLink = z.output<typeof withdrawLinkSchema>;
export type WithdrawLinkOptions = z.input<typeof withdrawLinkSchema>;

export const payLinkSchema = withdrawLinkSchema.extend({
  name: z
    .string()
    .regex(/^[a-z\d_-]+$/)
    .optional(),
  commentAllowed: z.int().min(0).default(140),
  outcome: z.enum(PAYMENT_OUTCOMES).default('succeed'),
  feeSats: z.int().min(0).max(MAX_AMOUNT).default(0),
});
export type PayLink = z.output<typeof payLinkSchema>;
export type PayLinkOptions = z.input<typeof payLinkSchema>;

export function assertWithinRange({ minSats, maxSats }: WithdrawLink, amountMsat: number): void {
  if (!(amountMsat >= minSats * 1000 && amountMsat <= maxSats * 1000)) {
    throw new Error(`The amount must be between ${minSats} and ${maxSats} sats.`);
  }
}
