export { assertAboveDust, selectAmounts, toPreviewAmounts } from './amounts.ts';
export { releaseSend, settleSend } from './close-send.ts';
export { getSendLimit, reserveExternalSend } from './external-sends.ts';
export {
  consumePricingQuote,
  convertFromSatsRoundingUp,
  convertToSatsRoundingDown,
  getCurrentPricing,
  getQuotedPricing,
  quotePricing,
} from './pricing.ts';
export { registerBitcoinRoutes } from './routes.ts';
export { sanitizeDescription } from './sanitize-description.ts';
export { buildSendRow, type SendRow, type TransferOperation } from './send-row.ts';
