import type {
  Atm,
  AtmClaim,
  AtmClaimRequest,
  AtmHeartbeat,
  AtmReport,
  CashCode,
  CashCodeRequest,
  NewCashCode,
  Page,
} from '../schemas/index.ts';
import type { SendRequest } from './send-request.ts';

export interface AtmsClient {
  listAtms: () => Promise<Page<Atm>>;
  createCashCode: (body: CashCodeRequest) => Promise<NewCashCode>;
  listOpenCashCodes: () => Promise<Page<CashCode>>;
  getCashCode: (id: string) => Promise<CashCode>;
  cancelCashCode: (id: string) => Promise<CashCode>;
  sendAtmHeartbeat: (body: AtmHeartbeat) => Promise<void>;
  claimCashCode: (body: AtmClaimRequest) => Promise<AtmClaim>;
  reportClaim: (claimId: string, body: AtmReport) => Promise<AtmClaim>;
}

export function createAtmsClient(sendRequest: SendRequest): AtmsClient {
  return {
    listAtms: () => sendRequest('GET', '/atms'),
    createCashCode: (body) => sendRequest('POST', '/cashcodes', { body }),
    listOpenCashCodes: () => sendRequest('GET', '/cashcodes'),
    getCashCode: (id) => sendRequest('GET', `/cashcodes/${id}`),
    cancelCashCode: (id) => sendRequest('POST', `/cashcodes/${id}/cancel`),
    sendAtmHeartbeat: (body) => sendRequest('PUT', '/atm/heartbeat', { body }),
    claimCashCode: (body) => sendRequest('POST', '/atm/claims', { body }),
    reportClaim: (claimId, body) => sendRequest('PUT', `/atm/claims/${claimId}/report`, { body }),
  };
}
