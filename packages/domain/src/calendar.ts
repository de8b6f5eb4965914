import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addHours } from 'date-fns/addHours';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfHour } from 'date-fns/startOfHour';
import { startOfMonth } from 'date-fns/startOfMonth';
import { COUNTRY } from './country.ts';

// These functions apply a fixed offset because named time zones need Intl polyfills on Hermes.

/**
 * Returns a date whose getters give the country's wall-clock time at `instant`, in any system time zone.
 * Use it for formatting and calendar arithmetic only: its timestamp is not `instant`.
 */
export function toLocalTime(instant: Date): Date {
  return addHours(new UTCDateMini(instant), COUNTRY.utcOffsetHours);
}

function fromLocalTime(localTime: Date): Date {
  return addHours(localTime.getTime(), -COUNTRY.utcOffsetHours);
}

export function getStartOfLocalHour(instant: Date): Date {
  return fromLocalTime(startOfHour(toLocalTime(instant)));
}

export function getStartOfLocalDay(instant: Date): Date {
  return fromLocalTime(startOfDay(toLocalTime(instant)));
}

export function getStartOfLocalMonth(instant: Date): Date {
  return fromLocalTime(startOfMonth(toLocalTime(instant)));
}

/** Returns the local calendar day of `instant` as `YYYY-MM-DD`. */
export function getLocalDate(instant: Date): string {
  return toLocalTime(instant).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Returns the instant at which the local calendar day `localDate`, in the form `YYYY-MM-DD`, starts. */
export function getStartOfLocalDate(localDate: string): Date {
  return fromLocalTime(new Date(localDate));
}
