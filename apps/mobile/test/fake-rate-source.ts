import { SERVER_TIME } from './api-stub.ts';

/** A `RateSource` that is fixed at 50,000 USD/BTC. */
export function createFakeRateSource() {
  const snapshot = { usdPerBtc: 50_000, fetchedAt: SERVER_TIME };
  return {
    getLatestRate: jest.fn(async () => ({ ...snapshot, isStale: false })),
    getRateHistory: async () => [{ usdPerBtc: 40_000, fetchedAt: '2024-06-09T15:41:00Z' }, snapshot],
  };
}
