import { insertPeriodSlash, listRecentPeriods } from './tax-periods.ts';

it('lists recent periods across the start of a year', () => {
  expect(listRecentPeriods(new Date('2027-02-15T18:00:00Z'))).toEqual(['2027-01', '2026-12', '2026-11']);
});

it('omits a month that has ended only in UTC', () => {
  expect(listRecentPeriods(new Date('2024-07-01T03:00:00Z'))).toEqual(['2024-05', '2024-04', '2024-03']);
});

it.each([
  ['05', '05'],
  ['052', '05/2'],
  ['122026', '12/2026'],
  ['202612', '202612'],
])('displays the period "%s" as "%s"', (text, expectedText) => {
  expect(insertPeriodSlash(text)).toBe(expectedText);
});
