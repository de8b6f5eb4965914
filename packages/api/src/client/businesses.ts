import type { Business, BusinessRequest, BusinessSummary, BusinessUpdate, Page } from '../schemas/index.ts';
import type { SendRequest } from './send-request.ts';

export interface BusinessesClient {
  /** A user has at most one business. */
  listBusinesses: () => Promise<Page<BusinessSummary>>;
  createBusiness: (body: BusinessRequest) => Promise<Business>;
  getBusiness: (id: string) => Promise<Business>;
  updateBusiness: (id: string, body: BusinessUpdate) => Promise<Business>;
}

export function createBusinessesClient(sendRequest: SendRequest): BusinessesClient {
  return {
    listBusinesses: () => sendRequest('GET', '/businesses'),
    createBusiness: (body) => sendRequest('POST', '/businesses', { body }),
    getBusiness: (id) => sendRequest('GET', `/businesses/${id}`),
    updateBusiness: (id, body) => sendRequest('PATCH', `/businesses/${id}`, { body }),
  };
}
