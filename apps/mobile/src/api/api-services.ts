import { createApiClient, type LatestRate, type RateSnapshot } from '@wallet/api';
import { createRequiredContext } from '../state/create-required-context.ts';

interface RateSource {
  getLatestRate: () => Promise<LatestRate>;
  /** Returns the last 24 hours, oldest first. */
  getRateHistory: () => Promise<RateSnapshot[]>;
}

export interface ApiServices {
  apiUrl: string;
  rateSource: RateSource;
}

export function createApiServices(configuredUrl: string): ApiServices {
  const apiUrl = configuredUrl.replace(/\/$/, '');
  const api = createApiClient({ baseUrl: apiUrl });
  return {
    apiUrl,
    rateSource: { getLatestRate: api.getLatestRate, getRateHistory: async () => (await api.getRateHistory()).items },
  };
}

export const [ApiServicesContext, useApiServices] = createRequiredContext<ApiServices>('ApiServices');
