import { formatNetSales, getSaleStatus } from './describe-sale.ts';

it.each([
  [725, '$7.25'],
  [0, '$0.00'],
  [-275, '−$2.75'],
])('formats netCents=%d as %s', (netCents, expectedText) => {
  expect(formatNetSales({ netCents })).toBe(expectedText);
});

it.each([
  [725, 'paid'],
  [1, 'partlyRefunded'],
  [0, 'refunded'],
])('gives a $7.25 sale with refundableCents=%d the status %s', (refundableCents, expectedStatus) => {
  expect(getSaleStatus({ usdCents: 725, refundableCents })).toBe(expectedStatus);
});
