import { formatFeeValue } from './format-fee-value.ts';

const CENTS_PER_BTC = 6_646_000;

it('returns the difference between a total of $14.02 and an amount of $13.95', () => {
  expect(formatFeeValue({ amount: 21_000, feeAmount: 105 }, CENTS_PER_BTC)).toBe('$0.07');
});

it('returns "< $0.01" if the fee does not change the total in cents', () => {
  expect(formatFeeValue({ amount: 21_000, feeAmount: 1 }, CENTS_PER_BTC)).toBe('< $0.01');
});
