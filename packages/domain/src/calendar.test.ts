import { format } from 'date-fns/format';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { getStartOfLocalDay, getStartOfLocalMonth, toLocalTime } from './index.ts';

it('agrees with the time zone database for America/El_Salvador', () => {
  const instants = fc.date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true });
  const property = fc.property(instants, (instant) => {
    const expected = instant.toLocaleString('sv', { timeZone: 'America/El_Salvador' });
    expect(format(toLocalTime(instant), 'yyyy-MM-dd HH:mm:ss')).toBe(expected);
  });

  return fc.assert(property, { seed: 1 });
});

it('starts the day at local midnight', () => {
  expect(getStartOfLocalDay(new Date('2024-06-10T03:13Z'))).toEqual(new Date('2024-06-09T06:00Z'));
});

it('starts the month at local midnight', () => {
  expect(getStartOfLocalMonth(new Date('2024-07-01T05:59Z'))).toEqual(new Date('2024-06-01T06:00Z'));
});
