import { z } from 'zod';
import type { SendRequest } from '../client/send-request.ts';
import { idSchema, type Page, timestampSchema } from '../schemas/common.ts';
import type { PageQuery } from './common.ts';

/** A Lightning invoice that the node canceled although it kept part of a payment. */
export const partialInvoiceSchema = z.object({
  id: idSchema,
  username: z.string(),
  amountSats: z.int().nullable().describe('Null for an invoice without an amount'),
  receivedSats: z.int().describe('What the node kept'),
  createdAt: timestampSchema,
});
export type PartialInvoice = z.infer<typeof partialInvoiceSchema>;

/** For the role `treasuryOperator`. */
export interface PartialInvoicesClient {
  /** Oldest first. It needs the node unless the list is empty. */
  listPartialInvoices: (query?: PageQuery) => Promise<Page<PartialInvoice>>;
  /** Credits `receivedSats` to the invoice's wallet. A repeat fails with `case_already_decided`. */
  creditPartialInvoice: (id: string) => Promise<void>;
}

export function createPartialInvoicesClient(sendRequest: SendRequest): PartialInvoicesClient {
  return {
    listPartialInvoices: (query) => sendRequest('GET', '/partial-invoices', { query }),
    creditPartialInvoice: (id) => sendRequest('POST', `/partial-invoices/${id}/credit`),
  };
}
