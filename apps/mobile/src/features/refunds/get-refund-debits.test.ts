import { getRefundDebits } from './get-refund-debits.ts';

const LIGHTNING_REFUND = { currency: 'BTC', amount: 14_500, feeAmount: 20, quote: null };

it('takes a dollar refund from the dollar balance', () => {
  expect(getRefundDebits({ currency: 'USD', amount: 725, feeAmount: 0, quote: null })).toEqual({ USD: 725, BTC: 0 });
});

it('adds the routing fee to a refund in sats', () => {
  expect(getRefundDebits(LIGHTNING_REFUND)).toEqual({ USD: 0, BTC: 14_520 });
});

it('takes only the sats that the quote does not buy from the bitcoin balance', () => {
  const quote = { inputAmount: 500, outputAmount: 10_000 };

  expect(getRefundDebits({ ...LIGHTNING_REFUND, quote })).toEqual({ USD: 500, BTC: 4520 });
});
