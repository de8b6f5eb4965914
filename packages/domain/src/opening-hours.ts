import { toLocalTime } from './calendar.ts';

/** Daily opening hours in the country's time, such as `06:00-20:00`. `00:00-24:00` is all day. */
export const OPENING_HOURS_PATTERN = /^([01]\d|2[0-3]):[0-5]\d-(([01]\d|2[0-3]):[0-5]\d|24:00)$/;

const MINUTES_PER_DAY = 24 * 60;

/** Reads `hours`, which matches `OPENING_HOURS_PATTERN`, as minutes after midnight. Returns null for all day. */
export function parseOpeningHours(hours: string): { openingMinute: number; closingMinute: number } | null {
  const [openingMinute = 0, closingMinute = 0] = hours
    .split('-')
    .map((time) => (60 * Number(time.slice(0, 2)) + Number(time.slice(3))) % MINUTES_PER_DAY);
  return openingMinute === closingMinute ? null : { openingMinute, closingMinute };
}

export function isWithinOpeningHours(hours: string, instant: Date): boolean {
  const range = parseOpeningHours(hours);
  if (!range) {
    return true;
  }
  const localTime = toLocalTime(instant);
  const minute = 60 * localTime.getHours() + localTime.getMinutes();
  const { openingMinute, closingMinute } = range;
  return openingMinute < closingMinute
    ? minute >= openingMinute && minute < closingMinute
    : minute >= openingMinute || minute < closingMinute;
}
