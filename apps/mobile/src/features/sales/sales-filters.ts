import type { ErrorCode, SalesFilter } from '@wallet/api';
import { getStartOfLocalDate, MAX_SALES_RANGE_DAYS } from '@wallet/domain';
import { differenceInHours } from 'date-fns/differenceInHours';
import type { SalesFilters } from '../../routes/business.ts';
import type { DateRange } from '../../routes/periods.ts';
import { getDateRange } from '../periods/index.ts';

export const NAMED_PERIODS = ['today', 'yesterday', 'lastSevenDays', 'thisMonth', 'lastMonth'] as const;

export function validateSalesRange({ fromDate, toDate }: DateRange): ErrorCode | null {
  const dayCount = differenceInHours(getStartOfLocalDate(toDate), getStartOfLocalDate(fromDate)) / 24 + 1;
  return dayCount >= 1 && dayCount <= MAX_SALES_RANGE_DAYS ? null : 'invalid_date_range';
}

export function toSalesFilter({ period = 'today', terminal, cashier }: SalesFilters, now: Date): SalesFilter {
  return { ...getDateRange(period, now), terminalId: terminal?.id, cashierId: cashier?.id };
}
