export {
  checkConversionCapacity,
  type ConversionAmounts,
  countConversion,
  getConversionLimit,
  getHourlyNetCents,
  lockConversionLimits,
} from './conversion-limits.ts';
export { convertReceipt } from './convert-receipt.ts';
export { convertAtQuote, createConversion } from './create-conversion.ts';
export { createQuote } from './create-quote.ts';
export { consumePaymentQuote, issuePaymentQuote, type PreviewQuote, requirePaymentQuote } from './payment-quotes.ts';
export { expireQuotes } from './quotes.ts';
export { registerConversionRoutes } from './routes.ts';
