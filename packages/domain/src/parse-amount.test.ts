import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { CURRENCIES, formatAmount, MAX_AMOUNT, parseAmount } from './index.ts';

it.each([
  { input: '4,50', amount: 450 },
  { input: '$1,234.50', amount: 123_450 },
  { input: '19.99', amount: 1999 },
  { input: '1.234,50', amount: 123_450 },
  { input: '1\u00A0234,5', amount: 123_450 },
  { input: '1,234', amount: 123_400 },
  { input: ' US$ 7 ', amount: 700 },
  { input: '.5', amount: 50 },
  { input: '5.', amount: 500 },
  { input: '１２', amount: 1200 },
])('parses the dollar text $input as $amount cents', ({ input, amount }) => {
  expect(parseAmount(input, 'USD')).toEqual({ amount });
});

it.each([
  { input: '12,500', amount: 12_500 },
  { input: '12 500 sats', amount: 12_500 },
  { input: '1.234.567', amount: 1_234_567 },
  { input: '1 sat', amount: 1 },
])('parses the sats text $input as $amount', ({ input, amount }) => {
  expect(parseAmount(input, 'BTC')).toEqual({ amount });
});

it.each([
  { input: '1.234', currency: 'USD', reason: 'amount_ambiguous' },
  { input: '-5', currency: 'USD', reason: 'amount_not_positive' },
  { input: '−$5', currency: 'USD', reason: 'amount_not_positive' },
  { input: '0.00', currency: 'USD', reason: 'amount_not_positive' },
  { input: '1e3', currency: 'USD', reason: 'invalid_amount' },
  { input: '', currency: 'USD', reason: 'invalid_amount' },
  { input: '1,23,4', currency: 'USD', reason: 'invalid_amount' },
  { input: '0,500', currency: 'USD', reason: 'amount_too_precise' },
  { input: '9'.repeat(400), currency: 'USD', reason: 'amount_too_large' },
  { input: '12,5', currency: 'BTC', reason: 'amount_too_precise' },
  { input: '$5', currency: 'BTC', reason: 'invalid_amount' },
])('rejects $input in $currency with $reason', ({ input, currency, reason }) => {
  expect(parseAmount(input, currency)).toEqual({ reason });
});

it('parses every formatted amount back to the same integer', () => {
  const property = fc.property(
    fc.integer({ min: 1, max: MAX_AMOUNT }),
    fc.constantFrom(...CURRENCIES),
    (amount, currency) => {
      expect(parseAmount(formatAmount(amount, currency), currency)).toEqual({ amount });
    },
  );

  return fc.assert(property, { seed: 1, numRuns: 1000 });
});
