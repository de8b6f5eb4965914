export { assertAboveDust, assertBitcoinBalance, selectAmountSats } from './amounts.ts';
export { releaseSend, reserveExternalSend, returnUnusedLimit } from './external-sends.ts';
export { getBitcoinStatus } from './get-bitcoin-status.ts';
export { reconcileNodeAssets } from './reconcile-node-assets.ts';
export { sanitizeDescription } from './sanitize-description.ts';
export { buildSendRow, type SendRow, type TransferOperation } from './send-row.ts';
