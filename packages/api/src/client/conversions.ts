import type { ConversionRequest, FixedOutputQuoteRequest, Quote, QuoteRequest, Transaction } from '../schemas/index.ts';
import type { SendRequest } from './send-request.ts';

export interface ConversionsClient {
  createQuote: (body: QuoteRequest) => Promise<Quote>;
  createFixedOutputQuote: (body: FixedOutputQuoteRequest) => Promise<Quote>;
  createConversion: (body: ConversionRequest) => Promise<Transaction>;
}

export function createConversionsClient(sendRequest: SendRequest): ConversionsClient {
  return {
    createQuote: (body) => sendRequest('POST', '/quotes', { body }),
    createFixedOutputQuote: (body) => sendRequest('POST', '/quotes/fixed-output', { body }),
    createConversion: (body) => sendRequest('POST', '/conversions', { body }),
  };
}
