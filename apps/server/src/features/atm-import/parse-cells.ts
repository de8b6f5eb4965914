import { normalizeForSearch } from '@wallet/domain';

// Each function returns null for text that it cannot read. `atmRequestSchema` then checks the ranges.

const TRUE_WORDS = ['true', 'verdadero', 'yes', 'si', '1'];
const FALSE_WORDS = ['false', 'falso', 'no', '0'];

export function parseBoolean(cell: string): boolean | null {
  const word = normalizeForSearch(cell);
  return [...TRUE_WORDS, ...FALSE_WORDS].includes(word) ? TRUE_WORDS.includes(word) : null;
}

/** Reads `6:00`, `18:30` or `6:30pm` as `HH:MM`. */
function parseTime(text: string): string | null {
  const [, hourText, minuteText = '00', period] = /^(\d{1,2})(?::(\d{2}))?([ap]m)?$/.exec(text) ?? [];
  if (!hourText || (period && Number(hourText) > 12)) {
    return null;
  }
  const hour = period ? (Number(hourText) % 12) + (period === 'pm' ? 12 : 0) : Number(hourText);
  return `${String(hour).padStart(2, '0')}:${minuteText}`;
}

/** Reads `6:00 - 20:00`, `6:00 a. m. a 8:00 p. m.` or `24 horas` as `HH:MM-HH:MM`. */
export function parseHours(cell: string): string | null {
  const text = normalizeForSearch(cell).replace(/[ .]/g, '');
  if (/^24(h|hrs|horas|hours|\/7)$/.test(text)) {
    return '00:00-24:00';
  }
  const [, openingText = '', closingText = ''] = /^(.+?)(?:-|to|a)(\d.*)$/.exec(text) ?? [];
  const openingTime = parseTime(openingText);
  const closingTime = parseTime(closingText);
  if (!openingTime || !closingTime || openingText.endsWith('m') !== closingText.endsWith('m')) {
    return null;
  }
  // `8:00-5:00` can end in the afternoon or on the next morning. Only `08:00-05:00` is certainly on the 24-hour clock.
  const isExplicit = [openingText, closingText].every((time) => /^\d{2}:|m$/.test(time));
  const isAmbiguous = !isExplicit && closingTime <= openingTime && openingTime < '13:00';
  return isAmbiguous ? null : `${openingTime}-${closingTime}`;
}
