import { formatPeriod, getDateRange, setRangeBound, toTimestampRange } from './periods.ts';

/** 9:13 PM on March 1 in El Salvador, in a leap year. */
const NOW = new Date('2024-03-02T03:13:00Z');

it.each([
  { period: 'today', fromDate: '2024-03-01', toDate: '2024-03-01' },
  { period: 'yesterday', fromDate: '2024-02-29', toDate: '2024-02-29' },
  { period: 'lastSevenDays', fromDate: '2024-02-24', toDate: '2024-03-01' },
  { period: 'thisMonth', fromDate: '2024-03-01', toDate: '2024-03-01' },
  { period: 'lastMonth', fromDate: '2024-02-01', toDate: '2024-02-29' },
  { period: 'thisYear', fromDate: '2024-01-01', toDate: '2024-03-01' },
])('resolves $period to days in El Salvador', ({ period, ...expectedRange }) => {
  expect(getDateRange(period, NOW)).toEqual(expectedRange);
});

it.each([
  { boundName: 'fromDate', date: '2024-06-20' },
  { boundName: 'toDate', date: '2024-04-20' },
])('keeps a range in order when $boundName passes the other bound', ({ boundName, date }) => {
  const range = setRangeBound({ fromDate: '2024-05-01', toDate: '2024-06-09' }, boundName, date);

  expect(range).toEqual({ fromDate: date, toDate: date });
});

it('includes the whole last day in a timestamp range', () => {
  expect(toTimestampRange({ fromDate: '2024-05-01', toDate: '2024-06-09' })).toEqual({
    from: '2024-05-01T06:00:00.000Z',
    to: '2024-06-10T06:00:00.000Z',
  });
});

it.each([
  { fromDate: '2024-05-01', toDate: '2024-06-09', expectedText: 'May 1 – Jun 9' },
  { fromDate: '2023-12-20', toDate: '2024-01-05', expectedText: 'Dec 20, 2023 – Jan 5, 2024' },
  { fromDate: '2024-05-01', toDate: '2024-05-01', expectedText: 'May 1' },
])('formats a range as $expectedText', ({ expectedText, ...range }) => {
  expect(formatPeriod(range, String, 'en')).toBe(expectedText);
});
