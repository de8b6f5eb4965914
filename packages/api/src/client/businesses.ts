import type {
  Business,
  BusinessRequest,
  BusinessSummary,
  BusinessUpdate,
  BusinessVerification,
  BusinessVerificationRequest,
  Page,
} from '../schemas/index.ts';
import { UPLOAD_TIMEOUT_MS } from './kyc.ts';
import type { SendRequest } from './send-request.ts';

export interface BusinessesClient {
  /** A user has at most one business. */
  listBusinesses: () => Promise<Page<BusinessSummary>>;
  createBusiness: (body: BusinessRequest) => Promise<Business>;
  getBusiness: (id: string) => Promise<Business>;
  updateBusiness: (id: string, body: BusinessUpdate) => Promise<Business>;
  getBusinessVerification: (id: string) => Promise<BusinessVerification>;
  requestBusinessVerification: (id: string, body: BusinessVerificationRequest) => Promise<BusinessVerification>;
}

export function createBusinessesClient(sendRequest: SendRequest): BusinessesClient {
  return {
    listBusinesses: () => sendRequest('GET', '/businesses'),
    createBusiness: (body) => sendRequest('POST', '/businesses', { body }),
    getBusiness: (id) => sendRequest('GET', `/businesses/${id}`),
    updateBusiness: (id, body) => sendRequest('PATCH', `/businesses/${id}`, { body }),
    getBusinessVerification: (id) => sendRequest('GET', `/businesses/${id}/verification`),
    requestBusinessVerification: (id, body) =>
      sendRequest('POST', `/businesses/${id}/verification`, { body, timeoutMs: UPLOAD_TIMEOUT_MS }),
  };
}
