import { checkAmount, getMaximumWithdrawalCents } from './check-amount.ts';

const BANK = { rail: 'bank' };
const ATM = { rail: 'atm' };

/** $120.00 and $25.00 in sats, with $500.00 of the daily limit left. */
const BOUNDS = { balances: { usdCents: 12_000, btcSats: 50_000 }, remainingCents: 50_000, centsPerBtc: 5_000_000 };

function checkWithdrawal(usdCents, overrides) {
  return checkAmount({ type: 'withdraw', target: BANK, usdCents }, { ...BOUNDS, ...overrides });
}

describe('checkAmount', () => {
  it('accepts the whole dollar balance', () => {
    expect(checkWithdrawal(12_000)).toEqual({ result: 'valid' });
  });

  it('requires a conversion of what the dollar balance lacks', () => {
    expect(checkWithdrawal(14_500)).toEqual({ result: 'needsConversion', shortfallCents: 2500 });
  });

  it('rejects more than both balances together', () => {
    expect(checkWithdrawal(14_501)).toEqual({ result: 'invalid', errorCode: 'insufficient_balance' });
  });

  it('rejects more than the remaining limit', () => {
    expect(checkWithdrawal(4001, { remainingCents: 4000 })).toEqual({
      result: 'invalid',
      errorCode: 'withdrawal_limit_exceeded',
    });
  });

  it('names the missing rate if the wallet has only sats', () => {
    expect(checkWithdrawal(100, { balances: { usdCents: 0, btcSats: 50_000 }, centsPerBtc: null })).toEqual({
      result: 'invalid',
      errorCode: 'rate_unavailable',
    });
  });

  it('applies neither the balance nor the limit to a deposit', () => {
    expect(checkAmount({ type: 'deposit', target: BANK, usdCents: 200_000 }, BOUNDS)).toEqual({ result: 'valid' });
  });

  it('rejects a cash deposit that is not a multiple of $20', () => {
    expect(checkAmount({ type: 'deposit', target: ATM, usdCents: 3000 }, BOUNDS)).toEqual({
      result: 'invalid',
      errorCode: 'cash_amount_not_multiple',
    });
  });
});

describe('getMaximumWithdrawalCents', () => {
  it.each([
    { bound: 'the balance', rail: 'bank', usdCents: 13_050, remainingCents: 50_000, expectedCents: 13_050 },
    { bound: 'the limit', rail: 'bank', usdCents: 80_000, remainingCents: 50_000, expectedCents: 50_000 },
    { bound: 'whole bills', rail: 'atm', usdCents: 13_050, remainingCents: 50_000, expectedCents: 12_000 },
    {
      bound: 'the largest code',
      rail: 'atm',
      usdCents: 2_000_000,
      remainingCents: 2_500_000,
      expectedCents: 1_000_000,
    },
    { bound: 'an unknown limit', rail: 'bank', usdCents: 13_050, remainingCents: undefined, expectedCents: 0 },
  ])('is bounded by $bound', ({ rail, usdCents, remainingCents, expectedCents }) => {
    expect(getMaximumWithdrawalCents(rail, { balances: { usdCents }, remainingCents })).toBe(expectedCents);
  });
});
