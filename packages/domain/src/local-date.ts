import { addHours } from 'date-fns/addHours';
import { toLocalTime } from './calendar.ts';
import { COUNTRY } from './country.ts';

/** Returns the local calendar day of `instant` as `YYYY-MM-DD`. */
export function getLocalDate(instant: Date): string {
  return toLocalTime(instant).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Returns the instant at which the local calendar day `localDate`, in the form `YYYY-MM-DD`, starts. */
export function getStartOfLocalDate(localDate: string): Date {
  return addHours(new Date(localDate), -COUNTRY.utcOffsetHours);
}
