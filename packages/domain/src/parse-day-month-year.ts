import { isExists } from 'date-fns/isExists';
import { normalizeInput } from './text.ts';

/** Parses a typed date in the local order, such as `31/01/2027`, into `YYYY-MM-DD`. Returns null for an invalid date. */
export function parseDayMonthYear(input: string): string | null {
  const text = normalizeInput(input);
  const match = /^(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+(\d{4})$/.exec(text) ?? /^(\d{2})(\d{2})(\d{4})$/.exec(text);
  const [, day = '', month = '', year = ''] = match ?? [];
  if (!match || !isExists(Number(year), Number(month) - 1, Number(day))) {
    return null;
  }
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}
