import { getLocalDate, getStartOfLocalDate, getStartOfLocalMonth, type Language, toLocalTime } from '@wallet/domain';
import { formatDate, formatShortDate } from '@wallet/presentation';
import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';
import type { TFunction } from 'i18next';
import type { DateRange, Period } from '../../routes/periods.ts';

function buildDateRange(from: Date, to: Date): DateRange {
  return { fromDate: getLocalDate(from), toDate: getLocalDate(to) };
}

export function getDateRange(period: Period, now: Date): DateRange {
  const yesterday = subHours(now, 24);
  const endOfLastMonth = subHours(getStartOfLocalMonth(now), 1);
  switch (period) {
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
    case 'thisYear':
      return { fromDate: `${toLocalTime(now).getFullYear()}-01-01`, toDate: getLocalDate(now) };
    default:
      return period;
  }
}

/** Sets one bound of `range`. If it passes the other bound, that one moves with it. */
export function setRangeBound(range: DateRange, boundName: keyof DateRange, date: string): DateRange {
  const nextRange = { ...range, [boundName]: date };
  return nextRange.fromDate <= nextRange.toDate ? nextRange : { fromDate: date, toDate: date };
}

/** `to` is exclusive, so it is the start of the day after `toDate`. */
export function toTimestampRange({ fromDate, toDate }: DateRange): { from: string; to: string } {
  return {
    from: getStartOfLocalDate(fromDate).toISOString(),
    to: addHours(getStartOfLocalDate(toDate), 24).toISOString(),
  };
}

export function formatPeriod(period: Period, t: TFunction, language: Language): string {
  if (typeof period === 'string') {
    return t(`periods.names.${period}`);
  }
  const { fromDate, toDate } = period;
  const formatDay = toDate.startsWith(fromDate.slice(0, 'YYYY'.length)) ? formatShortDate : formatDate;
  const dates = fromDate === toDate ? [fromDate] : [fromDate, toDate];
  return dates.map((date) => formatDay(getStartOfLocalDate(date), language)).join(' – ');
}
