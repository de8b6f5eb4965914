export { assertAboveDust, selectAmounts, toPreviewAmounts } from './amounts.ts';
export { releaseSend, settleSend } from './close-send.ts';
export { getSendLimit, reserveExternalSend } from './external-sends.ts';
export { getBitcoinStatus } from './get-bitcoin-status.ts';
export {
  consumePricingQuote,
  convertToSatsRoundingDown,
  convertFromSatsRoundingUp,
  getCurrentPricing,
  getQuotedPricing,
  quotePricing,
} from './pricing.ts';
export { sanitizeDescription } from './sanitize-description.ts';
export { buildSendRow, type SendRow, type TransferOperation } from './send-row.ts';
