import { expect, it } from 'vitest';
import { parseDayMonthYear } from './parse-day-month-year.ts';

it.each(['03/04/1991', '3-4-1991', '03 / 04 / 1991', '03041991'])('parses %j day first', (input) => {
  expect(parseDayMonthYear(input)).toBe('1991-04-03');
});

it.each(['29/02/2001', '04/23/1991', '3/4/91', ''])('rejects %j', (input) => {
  expect(parseDayMonthYear(input)).toBeNull();
});
