import { expect, it } from 'vitest';
import { getPartialName, parseBirthDate, parseFullName, validateBirthDate } from './index.ts';

it('normalizes the whitespace of a name', () => {
  expect(parseFullName('  José  D’Aubuisson-Peña ')).toBe('José D’Aubuisson-Peña');
});

it.each(['Ana', 'Ana <b>M</b>', '=1+1 Ana', 'Ana Me\u0000jía'])('rejects the name %j', (input) => {
  expect(parseFullName(input)).toBeNull();
});

it.each([
  { fullName: 'Ana Mejía', expected: 'Ana M.' },
  { fullName: 'Ana Sofía Mejía López', expected: 'Ana M.' },
  { fullName: 'María de los Ángeles Rivas', expected: 'María R.' },
])('shortens $fullName to $expected', ({ fullName, expected }) => {
  expect(getPartialName(fullName)).toBe(expected);
});

it.each(['03/04/1991', '3-4-1991', '03 / 04 / 1991', '03041991'])('parses the birth date %j day first', (input) => {
  expect(parseBirthDate(input)).toBe('1991-04-03');
});

it.each(['29/02/2001', '04/23/1991', '3/4/91', ''])('rejects the birth date %j', (input) => {
  expect(parseBirthDate(input)).toBeNull();
});

it.each([
  { now: '2027-01-09T05:59Z', expected: 'below_minimum_age' },
  { now: '2027-01-09T06:00Z', expected: null },
])('applies the minimum age on the local calendar day at $now', ({ now, expected }) => {
  expect(validateBirthDate('2009-01-09', new Date(now))).toBe(expected);
});
