import type { SalesFilter } from '@wallet/api';
import { getLocalDate, getStartOfLocalDate, getStartOfLocalMonth, MAX_SALES_RANGE_DAYS } from '@wallet/domain';
import { differenceInHours } from 'date-fns/differenceInHours';
import { subHours } from 'date-fns/subHours';
import type { DateRange, SalesFilters } from '../../routes/business.ts';

export const NAMED_PERIODS = ['today', 'yesterday', 'lastSevenDays', 'thisMonth', 'lastMonth'] as const;

function buildDateRange(from: Date, to: Date): DateRange {
  return { fromDate: getLocalDate(from), toDate: getLocalDate(to) };
}

export function getDateRange(period: SalesFilters['period'], now: Date): DateRange {
  const yesterday = subHours(now, 24);
  const endOfLastMonth = subHours(getStartOfLocalMonth(now), 1);
  switch (period) {
    case undefined:
    case 'today':
      return buildDateRange(now, now);
    case 'yesterday':
      return buildDateRange(yesterday, yesterday);
    case 'lastSevenDays':
      return buildDateRange(subHours(now, 6 * 24), now);
    case 'thisMonth':
      return buildDateRange(getStartOfLocalMonth(now), now);
    case 'lastMonth':
      return buildDateRange(getStartOfLocalMonth(endOfLastMonth), endOfLastMonth);
    default:
      return period;
  }
}

export function isValidDateRange({ fromDate, toDate }: DateRange): boolean {
  const dayCount = differenceInHours(getStartOfLocalDate(toDate), getStartOfLocalDate(fromDate)) / 24 + 1;
  return dayCount >= 1 && dayCount <= MAX_SALES_RANGE_DAYS;
}

export function toSalesFilter({ period, terminal, cashier }: SalesFilters, now: Date): SalesFilter {
  return { ...getDateRange(period, now), terminalId: terminal?.id, cashierId: cashier?.id };
}
