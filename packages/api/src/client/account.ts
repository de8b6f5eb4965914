import type {
  AuthorizationRequest,
  DailyLimits,
  DeletionEligibility,
  DeletionRequest,
  SupportInfo,
  WalletSelector,
} from '../schemas/index.ts';
import type { SendRequest } from './send-request.ts';

export interface AccountClient {
  /** `getWithdrawalLimit` has the third daily limit, in the same shape. */
  getDailyLimits: (query?: WalletSelector) => Promise<DailyLimits>;
  /** Needs no session. */
  getSupportInfo: () => Promise<SupportInfo>;
  getDeletionEligibility: () => Promise<DeletionEligibility>;
  /** Revokes every session of the user, including this one. */
  requestDeletion: (body: AuthorizationRequest) => Promise<DeletionRequest>;
}

export function createAccountClient(sendRequest: SendRequest): AccountClient {
  return {
    getDailyLimits: (query) => sendRequest('GET', '/limits', { query }),
    getSupportInfo: () => sendRequest('GET', '/support'),
    getDeletionEligibility: () => sendRequest('GET', '/deletion-requests/eligibility'),
    requestDeletion: (body) => sendRequest('POST', '/deletion-requests', { body }),
  };
}
