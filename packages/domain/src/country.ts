import { normalizeInput } from './text.ts';

/** The profile of the home country, El Salvador. */
export const COUNTRY = {
  phoneRegion: 'SV',
  callingCode: '503',
  /** The offset of America/El_Salvador, which has no daylight saving time. */
  utcOffsetHours: -6,
  defaultLanguage: 'es',
  minimumAgeYears: 18,
} as const;

const NATIONAL_ID_WEIGHTS = [9, 8, 7, 6, 5, 4, 3, 2];

/** Returns the national ID (DUI) as `########-#`, or null if its format or check digit is invalid. */
export function parseNationalId(input: string): string | null {
  const digits = normalizeInput(input).replace(/[ -]/g, '');
  if (!/^\d{9}$/.test(digits) || Number(digits) === 0) {
    return null;
  }
  const weightedSum = NATIONAL_ID_WEIGHTS.reduce((sum, weight, index) => sum + weight * Number(digits[index]), 0);
  const checkDigit = (10 - (weightedSum % 10)) % 10;
  return checkDigit === Number(digits[8]) ? `${digits.slice(0, 8)}-${checkDigit}` : null;
}
