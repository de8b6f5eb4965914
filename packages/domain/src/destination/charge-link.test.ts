import { expect, it } from 'vitest';
import { buildChargeLink, isPaymentUri, parseDestination } from './index.ts';

const invoiceId = '7c1e42d0-5b7a-4c1d-9d53-0a6f3e8b9f2c';
const link = buildChargeLink(invoiceId);

it.each([link, link.toUpperCase(), `Pay $7.25 here: ${link}\n`])('parses %j as a dollar charge', (input) => {
  expect(parseDestination(input, { network: 'regtest' })).toEqual({ type: 'internalInvoice', invoiceId });
});

it.each([link.slice(0, -1), `https://other.example/charge/${invoiceId}`])('rejects %s', (input) => {
  expect(parseDestination(input, { network: 'regtest' })).toMatchObject({ type: 'invalid' });
});

it('treats the link as a payment when it opens the app', () => {
  expect(isPaymentUri(link)).toBe(true);
});
