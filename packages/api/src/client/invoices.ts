import type { BitcoinStatus, Invoice, InvoiceQuery, InvoiceRequest } from '../schemas/index.ts';
import type { SendRequest } from './send-request.ts';

export interface InvoicesClient {
  getBitcoinStatus: () => Promise<BitcoinStatus>;
  createInvoice: (body: InvoiceRequest) => Promise<Invoice>;
  getInvoice: (id: string, query?: InvoiceQuery) => Promise<Invoice>;
}

export function createInvoicesClient(sendRequest: SendRequest): InvoicesClient {
  return {
    getBitcoinStatus: () => sendRequest('GET', '/bitcoin/status'),
    createInvoice: (body) => sendRequest('POST', '/invoices', { body }),
    getInvoice: (id, query) => sendRequest('GET', `/invoices/${id}`, { query }),
  };
}
