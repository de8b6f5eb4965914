import type { Charge, ChargeRequest, InvoiceQuery } from '../schemas/index.ts';
import type { SendRequest } from './send-request.ts';

export interface ChargesClient {
  createCharge: (body: ChargeRequest) => Promise<Charge>;
  getCharge: (id: string, query?: InvoiceQuery) => Promise<Charge>;
  /** The result is expired, or paid if the payment came first, or open while an in-app payment is completing. */
  cancelCharge: (id: string) => Promise<Charge>;
}

export function createChargesClient(sendRequest: SendRequest): ChargesClient {
  return {
    createCharge: (body) => sendRequest('POST', '/invoices', { body }),
    getCharge: (id, query) => sendRequest('GET', `/invoices/${id}`, { query }),
    cancelCharge: (id) => sendRequest('POST', `/invoices/${id}/cancel`),
  };
}
