import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { convertRoundingDown, CURRENCIES, formatEquivalent, getOtherCurrency } from './index.ts';

it.each([
  { amount: 10_000, currency: 'USD', centsPerBtc: 5_000_000, expected: 200_000 },
  { amount: 500, currency: 'USD', centsPerBtc: 6_711_409, expected: 7450 },
  { amount: 39, currency: 'BTC', centsPerBtc: 5_000_000, expected: 1 },
  { amount: 999_999_999_999, currency: 'BTC', centsPerBtc: 6_711_409, expected: 67_114_089_999 },
])('converts $amount in $currency at $centsPerBtc to $expected', ({ amount, currency, centsPerBtc, expected }) => {
  expect(convertRoundingDown(amount, currency, centsPerBtc)).toBe(expected);
});

it('never shows the dollar value of some sats as zero', () => {
  expect(formatEquivalent(1, 'BTC', 5_000_000)).toBe('< $0.01');
});

it('gains no value in any sequence of conversions at one rate', () => {
  const step = fc.record({ currency: fc.constantFrom(...CURRENCIES), maxAmount: fc.nat() });
  const rate = fc.integer({ min: 100_000, max: 1_000_000_000 });
  const property = fc.property(
    rate,
    fc.nat(),
    fc.nat(),
    fc.array(step, { size: 'medium' }),
    (centsPerBtc, cents, sats, steps) => {
      const balances = { USD: cents, BTC: sats };
      const getExactValue = () => BigInt(balances.USD) * 100_000_000n + BigInt(balances.BTC) * BigInt(centsPerBtc);
      const initialValue = getExactValue();

      for (const { currency, maxAmount } of steps) {
        const amount = Math.min(maxAmount, balances[currency]);
        balances[currency] -= amount;
        balances[getOtherCurrency(currency)] += convertRoundingDown(amount, currency, centsPerBtc);
      }

      expect(getExactValue()).toBeLessThanOrEqual(initialValue);
    },
  );

  return fc.assert(property, { seed: 1, numRuns: 2000 });
});
