export {
  checkConversionCapacity,
  checkInventory,
  consumeConversionLimits,
  countConversion,
} from './conversion-limits.ts';
export { convertAtQuote, createConversion } from './create-conversion.ts';
export { createQuote } from './create-quote.ts';
export { expireQuotes } from './quotes.ts';
export { registerConversionRoutes } from './routes.ts';
