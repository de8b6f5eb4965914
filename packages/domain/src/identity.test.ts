import { expect, it } from 'vitest';
import { validateBirthDate } from './identity.ts';

it.each([
  { now: '2027-01-09T05:59Z', expected: 'below_minimum_age' },
  { now: '2027-01-09T06:00Z', expected: null },
])('applies the minimum age on the local calendar day at $now', ({ now, expected }) => {
  expect(validateBirthDate('2009-01-09', new Date(now))).toBe(expected);
});
