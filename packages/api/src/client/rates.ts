import type { LatestRate, RateHistory } from '../schemas/index.ts';
import type { SendRequest } from './send-request.ts';

export interface RatesClient {
  getLatestRate: () => Promise<LatestRate>;
  getRateHistory: () => Promise<RateHistory>;
}

export function createRatesClient(sendRequest: SendRequest): RatesClient {
  return {
    getLatestRate: () => sendRequest('GET', '/rates/latest'),
    getRateHistory: () => sendRequest('GET', '/rates/history', { query: { range: '24h' } }),
  };
}
