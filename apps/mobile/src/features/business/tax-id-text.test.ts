import { insertTaxIdHyphens } from './tax-id-text.ts';

it.each([
  ['01234567', '01234567'],
  ['012345678', '01234567-8'],
  ['01234567-', '01234567'],
  ['06140101-00', '0614-010100'],
  ['06140101000019', '0614-010100-001-9'],
  [' 0614 010100 001 9', '0614-010100-001-9'],
])('displays the tax ID "%s" as "%s"', (text, expectedText) => {
  expect(insertTaxIdHyphens(text)).toBe(expectedText);
});
