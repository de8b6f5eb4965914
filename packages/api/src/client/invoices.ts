import type { SendRequest } from './send-request.ts';

export type InvoicesClient = Record<never, never>;
export function createInvoicesClient(_sendRequest: SendRequest): InvoicesClient {
  return {};
}
