import { stubRoute } from './api-stub.ts';
import { buildPage, RECIPIENT } from './records.ts';

/** The default responses for Send and Receive. */
export function stubTransferRoutes() {
  stubRoute('GET', '/recipients/recent', () => buildPage([]));
  stubRoute('POST', '/recipients/lookup', () => RECIPIENT);
  stubRoute('POST', '/transfers/preview', ({ body }) => ({
    rail: 'internal',
    amount: body.amount,
    feeAmount: 0,
    recipient: RECIPIENT,
  }));
}
