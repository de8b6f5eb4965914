import { buildAmountState, getAmount, pressKey, selectCurrency, switchUnit } from './amount-state.ts';

const CENTS_PER_BTC = 6_711_409;
const WHOLE_BALANCE = { ...buildAmountState(2450, 'USD'), isMaximum: true };

it.each([
  { currency: 'BTC', unit: 'USD', text: '5', expected: 7451 },
  { currency: 'USD', unit: 'BTC', text: '10', expected: 1 },
])('rounds $text typed in $unit up to $expected of the $currency balance', ({ expected, ...fields }) => {
  expect(getAmount({ ...buildAmountState(0, fields.currency), ...fields }, CENTS_PER_BTC)).toBe(expected);
});

it('keeps the exact amount through a unit switch', () => {
  const state = switchUnit(buildAmountState(39, 'BTC'), CENTS_PER_BTC);

  expect(getAmount(state, CENTS_PER_BTC)).toBe(39);
});

it('remains the whole balance after a key that changes nothing', () => {
  expect(pressKey(WHOLE_BALANCE, '5')).toMatchObject({ text: '24.50', isMaximum: true });
});

describe('selecting the other balance', () => {
  it('keeps the typed amount', () => {
    const state = selectCurrency(buildAmountState(500, 'USD'), 'BTC', true);

    expect(state).toMatchObject({ currency: 'BTC', unit: 'USD', text: '5' });
  });

  it.each([
    { name: 'no amount', state: buildAmountState(0, 'USD'), hasRate: true },
    { name: 'the whole balance', state: WHOLE_BALANCE, hasRate: true },
    { name: 'no rate', state: buildAmountState(500, 'USD'), hasRate: false },
  ])('starts empty in that balance’s unit with $name', ({ state, hasRate }) => {
    expect(selectCurrency(state, 'BTC', hasRate)).toMatchObject({ unit: 'BTC', text: '', isMaximum: false });
  });
});
