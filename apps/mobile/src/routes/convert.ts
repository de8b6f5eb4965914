import type { QuoteRequest, WalletSelector } from '@wallet/api';

export type ConvertRoutes = {
  ConvertAmount: WalletSelector;
  ConvertQuote: QuoteRequest;
};
