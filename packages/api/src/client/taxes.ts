import type {
  Page,
  TaxForm,
  TaxLookupRequest,
  TaxPayment,
  TaxPaymentQuery,
  TaxPaymentRequest,
} from '../schemas/index.ts';
import type { SendRequest } from './send-request.ts';

export interface TaxesClient {
  lookUpTaxForm: (body: TaxLookupRequest) => Promise<TaxForm>;
  createTaxPayment: (body: TaxPaymentRequest) => Promise<TaxPayment>;
  listTaxPayments: (query?: TaxPaymentQuery) => Promise<Page<TaxPayment>>;
  getTaxPayment: (id: string) => Promise<TaxPayment>;
}

export function createTaxesClient(sendRequest: SendRequest): TaxesClient {
  return {
    lookUpTaxForm: (body) => sendRequest('POST', '/tax/lookup', { body }),
    createTaxPayment: (body) => sendRequest('POST', '/tax/payments', { body }),
    listTaxPayments: (query) => sendRequest('GET', '/tax/payments', { query }),
    getTaxPayment: (id) => sendRequest('GET', `/tax/payments/${id}`),
  };
}
