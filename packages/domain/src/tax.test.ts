import { expect, it } from 'vitest';
import { parseTaxFormNumber, parseTaxId, parseTaxPeriod } from './tax.ts';

it.each([
  ['0614-010100-001-9', '0614-010100-001-9'],
  ['06140101001000', '0614-010100-100-0'],
  [' 0614 010100 101 4 ', '0614-010100-101-4'],
  ['012345678', '01234567-8'],
  ['0614-010100-001-8', null],
  ['0614-010100-101-9', null],
  ['0000-000000-000-0', null],
  ['12345678-5', null],
])('parses the tax ID "%s" as %s', (input, expected) => {
  expect(parseTaxId(input)).toBe(expected);
});

it.each([
  ['2026-12', '2026-12'],
  ['12/2026', '2026-12'],
  ['3-2027', '2027-03'],
  ['202701', '2027-01'],
  ['012027', '2027-01'],
  ['2026-13', null],
  ['11/12', null],
  ['2026-12-01', null],
])('parses the period "%s" as %s', (input, expected) => {
  expect(parseTaxPeriod(input)).toBe(expected);
});

it.each([
  ['1070 1000 4821', '107010004821'],
  ['f-07', 'F07'],
  ['../1', null],
  ['1'.repeat(21), null],
])('parses the form number "%s" as %s', (input, expected) => {
  expect(parseTaxFormNumber(input)).toBe(expected);
});
