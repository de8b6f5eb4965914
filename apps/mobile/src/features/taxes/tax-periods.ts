import { getLocalDate, getStartOfLocalMonth } from '@wallet/domain';
import { subHours } from 'date-fns/subHours';

const RECENT_PERIOD_COUNT = 3;

/** Returns the last months that have ended, newest first, as `YYYY-MM`. A monthly form is due in the following month. */
export function listRecentPeriods(now: Date): string[] {
  const periods: string[] = [];
  let instant = now;
  while (periods.length < RECENT_PERIOD_COUNT) {
    instant = subHours(getStartOfLocalMonth(instant), 1);
    periods.push(getLocalDate(instant).slice(0, 'YYYY-MM'.length));
  }
  return periods;
}

/** Converts `YYYY-MM` to `MM/YYYY`. */
export function toPeriodText(period: string): string {
  return period.split('-').reverse().join('/');
}

/** Inserts the separator of `MM/YYYY`, and leaves a period that starts with the year as it is. */
export function insertPeriodSlash(text: string): string {
  return text.replace(/^(0[1-9]|1[0-2])(2\d*)$/, '$1/$2');
}
