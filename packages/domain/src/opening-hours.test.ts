import { expect, it } from 'vitest';
import { isWithinOpeningHours } from './opening-hours.ts';

it.each([
  ['00:00-24:00', '03:00', true],
  ['06:00-20:00', '05:59', false],
  ['06:00-20:00', '06:00', true],
  ['06:00-20:00', '20:00', false],
  ['06:00-24:00', '23:59', true],
  ['18:00-02:00', '01:00', true],
  ['18:00-02:00', '12:00', false],
])('evaluates the hours %s at %s local time as %s', (hours, time, expected) => {
  expect(isWithinOpeningHours(hours, new Date(`2027-01-05T${time}-06:00`))).toBe(expected);
});
