import { expect, it } from 'vitest';
import { formatAmount } from './index.ts';

it.each([
  { amount: 0, currency: 'USD', expected: '$0.00' },
  { amount: 7, currency: 'USD', expected: '$0.07' },
  { amount: 123_456_789, currency: 'USD', expected: '$1,234,567.89' },
  { amount: 0, currency: 'BTC', expected: '0 sats' },
  { amount: 1, currency: 'BTC', expected: '1 sat' },
  { amount: 244_480, currency: 'BTC', expected: '244,480 sats' },
])('formats $amount in $currency as $expected', ({ amount, currency, expected }) => {
  expect(formatAmount(amount, currency)).toBe(expected);
});
