import { stubRoute } from './api-stub.ts';
import {
  ADDRESS,
  buildBitcoinTransaction,
  buildDollarPreview,
  buildLightningPreview,
  buildOnchainPreview,
} from './bitcoin-records.ts';
import { buildPage, buildWallet, RECIPIENT } from './records.ts';

function buildPreview(request) {
  if (request.destination.includes(ADDRESS)) {
    return buildOnchainPreview(request);
  }
  if (request.destination.startsWith('lnbcrt')) {
    return request.currency === 'USD' ? buildDollarPreview(request) : buildLightningPreview(request);
  }
  return { rail: 'internal', amount: request.amount, feeAmount: 0, recipient: RECIPIENT };
}

/** The default responses for Send and Receive. */
export function stubTransferRoutes() {
  stubRoute('GET', '/bitcoin/status', () => ({ network: 'regtest', ownDomain: 'wallet.example', isAvailable: true }));
  stubRoute('GET', '/recipients/recent', () => buildPage([]));
  stubRoute('POST', '/recipients/lookup', () => RECIPIENT);
  stubRoute('POST', '/transfers/preview', ({ body }) => buildPreview(body));
}

export function stubWallet(overrides) {
  stubRoute('GET', '/wallet', () => buildWallet(overrides));
}

/** Accepts every transfer as a bitcoin transaction with `fields`. Returns the mock of `POST /transfers`. */
export function stubBitcoinTransfer(fields) {
  stubRoute('GET', '/transactions/:id', ({ params }) => buildBitcoinTransaction({ ...fields, id: params.id }));
  return stubRoute('POST', '/transfers', ({ body }) => buildBitcoinTransaction({ ...fields, id: body.id }));
}
