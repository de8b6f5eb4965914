import type {
  FundingRequest,
  Inventory,
  LatestRate,
  StandingPriceRequest,
  Trade,
  TradeRequest,
} from '../schemas/index.ts';
import type { SendRequest } from './send-request.ts';

export interface TreasuryClient {
  setStandingPrice: (body: StandingPriceRequest) => Promise<LatestRate>;
  recordTrade: (body: TradeRequest) => Promise<Trade>;
  recordFunding: (body: FundingRequest) => Promise<Inventory>;
  getInventory: () => Promise<Inventory>;
}

export function createTreasuryClient(sendRequest: SendRequest): TreasuryClient {
  return {
    setStandingPrice: (body) => sendRequest('PUT', '/treasury/price', { body }),
    recordTrade: (body) => sendRequest('POST', '/treasury/trades', { body }),
    recordFunding: (body) => sendRequest('POST', '/treasury/fundings', { body }),
    getInventory: () => sendRequest('GET', '/treasury/inventory'),
  };
}
