import { expect, it } from 'vitest';
import { parseNationalId } from './index.ts';

it.each([
  { input: '12345678-4', expected: '12345678-4' },
  { input: '012345678', expected: '01234567-8' },
  { input: ' 0123 4567–8 ', expected: '01234567-8' },
])('parses the national ID $input', ({ input, expected }) => {
  expect(parseNationalId(input)).toBe(expected);
});

it.each(['12345678-5', '00000000-0', '1234567-8'])('rejects the national ID %s', (input) => {
  expect(parseNationalId(input)).toBeNull();
});
