import { getStartOfLocalDate, type Language, toLocalTime } from '@wallet/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';

const DATE_LOCALES = { en: enUS, es };

const PATTERNS = {
  en: { shortDate: 'MMM d', date: 'MMM d, yyyy', weekday: 'EEEE, MMMM d', month: 'MMMM yyyy', shortMonth: 'MMM yyyy' },
  es: {
    shortDate: 'd MMM',
    date: 'd MMM yyyy',
    weekday: "EEEE d 'de' MMMM",
    month: "MMMM 'de' yyyy",
    shortMonth: 'MMM yyyy',
  },
};

const DAY_PERIODS = { en: { morning: 'AM', afternoon: 'PM' }, es: { morning: 'a.\u00A0m.', afternoon: 'p.\u00A0m.' } };

/** Indexed by the number of days before today. */
const RECENT_DAY_NAMES = { en: ['Today', 'Yesterday'], es: ['Hoy', 'Ayer'] };

// Every function here shows the country's time, whatever the device's time zone.

function formatPattern(instant: Date, patternName: keyof typeof PATTERNS.en, language: Language): string {
  return format(toLocalTime(instant), PATTERNS[language][patternName], { locale: DATE_LOCALES[language] });
}

function countDaysBefore(instant: Date, now: Date): number {
  return differenceInCalendarDays(toLocalTime(now), toLocalTime(instant));
}

function formatDay(instant: Date, now: Date, patternName: 'shortDate' | 'weekday', language: Language): string {
  const isThisYear = toLocalTime(instant).getFullYear() === toLocalTime(now).getFullYear();
  return (
    RECENT_DAY_NAMES[language][countDaysBefore(instant, now)] ??
    formatPattern(instant, isThisYear ? patternName : 'date', language)
  );
}

export function formatTime(instant: Date, language: Language): string {
  const localTime = toLocalTime(instant);
  return `${format(localTime, 'h:mm')}\u00A0${DAY_PERIODS[language][localTime.getHours() < 12 ? 'morning' : 'afternoon']}`;
}

export function formatDate(instant: Date, language: Language): string {
  return formatPattern(instant, 'date', language);
}

export function formatDateTime(instant: Date, language: Language): string {
  return `${formatDate(instant, language)}, ${formatTime(instant, language)}`;
}

/** Returns the time alone for today, and otherwise the date and time. */
export function formatRecentTime(instant: Date, now: Date, language: Language): string {
  const time = formatTime(instant, language);
  return countDaysBefore(instant, now) === 0 ? time : `${formatPattern(instant, 'shortDate', language)}, ${time}`;
}

/** Returns the time for today, and otherwise the day. */
export function formatTimeOrDay(instant: Date, now: Date, language: Language): string {
  return countDaysBefore(instant, now) === 0
    ? formatTime(instant, language)
    : formatDay(instant, now, 'shortDate', language);
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatDayHeading(instant: Date, now: Date, language: Language): string {
  return capitalizeText(formatDay(instant, now, 'weekday', language));
}

export function formatShortDate(instant: Date, language: Language): string {
  return formatPattern(instant, 'shortDate', language);
}

/** Formats a `month` of the form `YYYY-MM`. */
export function formatMonth(month: string, patternName: 'month' | 'shortMonth', language: Language): string {
  return capitalizeText(formatPattern(getStartOfLocalDate(`${month}-01`), patternName, language));
}

/** Formats an `hour` from 0 to 24, as in "6 PM". */
export function formatHour(hour: number, language: Language): string {
  return `${hour % 12 || 12}\u00A0${DAY_PERIODS[language][hour % 24 < 12 ? 'morning' : 'afternoon']}`;
}

/** Formats a countdown as `m:ss`. */
export function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
