import type { KycRequest } from '../schemas/index.ts';
import type { SendRequest } from './send-request.ts';

export const UPLOAD_TIMEOUT_MS = 120_000;

export interface KycClient {
  submitKyc: (body: KycRequest) => Promise<void>;
}

export function createKycClient(sendRequest: SendRequest): KycClient {
  return {
    submitKyc: (body) => sendRequest('POST', '/kyc', { body, timeoutMs: UPLOAD_TIMEOUT_MS }),
  };
}
