export { formatPeriod, getDateRange, toTimestampRange } from './periods.ts';
export { useDateRangeForm } from './use-date-range-form.tsx';
