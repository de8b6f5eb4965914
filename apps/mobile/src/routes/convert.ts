import type { FixedOutputQuoteRequest, QuoteRequest, WalletSelector } from '@wallet/api';
import type { DollarTransferDraft } from './dollar-transfers.ts';

export type ConvertRoutes = {
  ConvertAmount: WalletSelector;
  /** With `withdrawal`, a completed conversion continues to its Review instead of showing a receipt. */
  ConvertQuote: { request: QuoteRequest | FixedOutputQuoteRequest; withdrawal?: DollarTransferDraft };
};
