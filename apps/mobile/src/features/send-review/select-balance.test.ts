import { selectBalance } from './select-balance.ts';

it.each([
  { usdCents: 5000, btcSats: 1000, preferredCurrency: 'BTC', expected: 'BTC' },
  { usdCents: 50, btcSats: 9000, preferredCurrency: 'USD', expected: 'USD' },
  { usdCents: 5000, btcSats: 999, preferredCurrency: 'BTC', expected: 'USD' },
  { usdCents: 49, btcSats: 9000, preferredCurrency: 'USD', expected: 'BTC' },
  { usdCents: 5000, btcSats: 1000, preferredCurrency: undefined, expected: 'USD' },
  { usdCents: 10, btcSats: 0, preferredCurrency: 'BTC', expected: 'USD' },
])(
  'pays 1,000 sats from $expected with $usdCents cents, $btcSats sats and $preferredCurrency preferred',
  ({ preferredCurrency, expected, ...wallet }) => {
    expect(selectBalance({ wallet, centsPerBtc: 5_000_000, requiredSats: 1000, preferredCurrency })).toBe(expected);
  },
);

it('avoids a conversion while the rate is stale', () => {
  const wallet = { usdCents: 5000, btcSats: 1000 };

  expect(selectBalance({ wallet, centsPerBtc: null, requiredSats: 1000, preferredCurrency: 'USD' })).toBe('BTC');
});
