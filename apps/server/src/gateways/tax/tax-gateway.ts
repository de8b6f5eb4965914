import { z } from 'zod';

// These schemas are the contract in docs/taxes.md.

export const formQuerySchema = z.object({ taxId: z.string(), formNumber: z.string(), period: z.string() });
export type FormQuery = z.infer<typeof formQuerySchema>;

export const formStateSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('unpaid'), amountDueCents: z.int().positive() }),
  z.object({ status: z.enum(['paid', 'notFound']) }),
]);
export type FormState = z.infer<typeof formStateSchema>;

export const taxOrderSchema = formQuerySchema.extend({ id: z.guid().toLowerCase(), amountCents: z.int().positive() });
export type TaxOrder = z.infer<typeof taxOrderSchema>;

const resultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('pending') }),
  z.object({ status: z.literal('completed'), reference: z.string().min(1) }),
  z.object({ status: z.literal('failed'), reason: z.string().nullish() }),
]);
export type TaxOrderResult = z.infer<typeof resultSchema>;

export const authorityPaymentSchema = taxOrderSchema.and(resultSchema);
export type AuthorityPayment = z.infer<typeof authorityPaymentSchema>;

/** The tax authority. A rejected promise is an unknown outcome, never a failed payment. */
export interface TaxGateway {
  lookUpForm: (query: FormQuery) => Promise<FormState>;
  /** The authority executes each `order.id` once, and returns its current state for a repeat. */
  submitPayment: (order: TaxOrder) => Promise<AuthorityPayment>;
  /** Returns null if the authority has not received `id`. */
  findPayment: (id: string) => Promise<AuthorityPayment | null>;
  close: () => Promise<void>;
}
