import { expect, it } from 'vitest';
import { parseAccountNumber } from './bank-account.ts';

it.each(['0012344821', ' 001-234-4821\n', '0012 3448 21', '001.234.4821', '\u202A００１–２３４４８２１'])(
  'reads the account number %j with its leading zeros',
  (input) => {
    expect(parseAccountNumber(input)).toBe('0012344821');
  },
);

it.each(['', '1234567', '1'.repeat(21), '12345678x', '1.2345678E+9'])('rejects the account number %j', (input) => {
  expect(parseAccountNumber(input)).toBeNull();
});
