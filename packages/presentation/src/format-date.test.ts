import { expect, it } from 'vitest';
import {
  formatCountdown,
  formatDateTime,
  formatDayHeading,
  formatHour,
  formatMonth,
  formatRecentTime,
} from './format-date.ts';

/** 10:00 AM in El Salvador. */
const NOW = new Date('2024-06-10T16:00:00Z');

it.each([
  ['en', 'Jun 9, 2024, 9:13\u00A0PM'],
  ['es', '9 jun 2024, 9:13\u00A0p.\u00A0m.'],
])('formats an instant in the country’s time zone in %s', (language, expectedText) => {
  expect(formatDateTime(new Date('2024-06-10T03:13:00Z'), language)).toBe(expectedText);
});

it.each([
  ['2024-06-10T06:00:00Z', 'Hoy'],
  ['2024-06-10T05:59:59Z', 'Ayer'],
  ['2024-06-08T18:00:00Z', 'Sábado 8 de junio'],
  ['2023-12-31T18:00:00Z', '31 dic 2023'],
])('heads the day of %s with %s', (instant, expectedText) => {
  expect(formatDayHeading(new Date(instant), NOW, 'es')).toBe(expectedText);
});

it.each([
  ['2024-06-10T06:05:00Z', '12:05\u00A0AM'],
  ['2024-06-09T18:05:00Z', 'Jun 9, 12:05\u00A0PM'],
])('adds the date to the time %s only if it is not today', (instant, expectedText) => {
  expect(formatRecentTime(new Date(instant), NOW, 'en')).toBe(expectedText);
});

it('keeps the month of a period', () => {
  expect(formatMonth('2024-01', 'month', 'es')).toBe('Enero de 2024');
});

it.each([
  [0, '12\u00A0AM'],
  [12, '12\u00A0PM'],
  [18, '6\u00A0PM'],
  [24, '12\u00A0AM'],
])('formats hour %i as %s', (hour, expectedText) => {
  expect(formatHour(hour, 'en')).toBe(expectedText);
});

it.each([
  [0, '0:00'],
  [65, '1:05'],
  [1800, '30:00'],
])('formats a countdown of %i seconds as %s', (totalSeconds, expectedText) => {
  expect(formatCountdown(totalSeconds)).toBe(expectedText);
});
