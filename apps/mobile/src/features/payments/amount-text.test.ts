import { applyKey, formatAmountText, toAmountText } from './amount-text.ts';

it.each([
  { keys: '005', unit: 'USD', expected: '5' },
  { keys: '.5', unit: 'USD', expected: '0.5' },
  { keys: '1..2', unit: 'USD', expected: '1.2' },
  { keys: '1.239', unit: 'USD', expected: '1.23' },
  { keys: '123456789', unit: 'USD', expected: '1234567' },
  { keys: '1.5', unit: 'BTC', expected: '15' },
])('turns the $unit keys $keys into $expected', ({ keys, unit, expected }) => {
  expect([...keys].reduce((text, key) => applyKey(text, key, unit), '')).toBe(expected);
});

it.each([
  { text: '', unit: 'USD', typed: '$0', remainder: '.00' },
  { text: '1234.5', unit: 'USD', typed: '$1,234.5', remainder: '0' },
  { text: '12500', unit: 'BTC', typed: '12,500', remainder: ' sats' },
])('displays the text "$text" as $typed before a muted "$remainder"', ({ text, unit, typed, remainder }) => {
  expect(formatAmountText(text, unit)).toEqual({ typed, remainder });
});

it.each([
  { amount: 100_000, unit: 'USD', expected: '1000' },
  { amount: 123_450, unit: 'USD', expected: '1234.50' },
  { amount: 12_500, unit: 'BTC', expected: '12500' },
])('converts $amount in $unit to the text $expected', ({ amount, unit, expected }) => {
  expect(toAmountText(amount, unit)).toBe(expected);
});
