import type { ConversionRequest, Quote, QuoteRequest, Transaction } from '../schemas/index.ts';
import type { SendRequest } from './send-request.ts';

export interface ConversionsClient {
  createQuote: (body: QuoteRequest) => Promise<Quote>;
  createConversion: (body: ConversionRequest) => Promise<Transaction>;
}

export function createConversionsClient(sendRequest: SendRequest): ConversionsClient {
  return {
    createQuote: (body) => sendRequest('POST', '/quotes', { body }),
    createConversion: (body) => sendRequest('POST', '/conversions', { body }),
  };
}
