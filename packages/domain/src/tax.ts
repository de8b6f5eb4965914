import { parseNationalId } from './country.ts';
import { normalizeInput } from './text.ts';

export const MIN_FORM_NUMBER_LENGTH = 3;
export const MAX_FORM_NUMBER_LENGTH = 20;

const MAX_LEGACY_NIT_SEQUENCE = 100;
const LEGACY_NIT_WEIGHTS = [14, 13, 12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2];
const NIT_WEIGHTS = [2, 7, 6, 5, 4, 3, 2, 7, 6, 5, 4, 3, 2];

function computeNitCheckDigit(digits: string): number {
  const isLegacy = Number(digits.slice(10, 13)) <= MAX_LEGACY_NIT_SEQUENCE;
  const weights = isLegacy ? LEGACY_NIT_WEIGHTS : NIT_WEIGHTS;
  const remainder = weights.reduce((sum, weight, index) => sum + weight * Number(digits[index]), 0) % 11;
  return (isLegacy ? remainder : (11 - remainder) % 11) % 10;
}

/** Returns a NIT as `MMMM-DDMMYY-SSS-C` or a DUI as `########-#`, or null if the format or check digit is invalid. */
export function parseTaxId(input: string): string | null {
  const digits = normalizeInput(input).replace(/[ -]/g, '');
  const nitGroups = /^(\d{4})(\d{6})(\d{3})(\d)$/.exec(digits)?.slice(1);
  if (!nitGroups) {
    return parseNationalId(digits);
  }
  return Number(digits) !== 0 && computeNitCheckDigit(digits) === Number(digits[13]) ? nitGroups.join('-') : null;
}

/** Returns the form number in upper case without separators, or null if it is invalid. */
export function parseTaxFormNumber(input: string): string | null {
  const formNumber = normalizeInput(input).replace(/[ .-]/g, '').toUpperCase();
  const hasValidLength = formNumber.length >= MIN_FORM_NUMBER_LENGTH && formNumber.length <= MAX_FORM_NUMBER_LENGTH;
  return hasValidLength && /^[A-Z\d]+$/.test(formNumber) ? formNumber : null;
}

/** Parses a month and a four-digit year, in either order, into `YYYY-MM`. Returns null for anything else. */
export function parseTaxPeriod(input: string): string | null {
  const text = normalizeInput(input);
  const match =
    /^(?<year>20\d\d)[-/. ]*(?<month>0?[1-9]|1[0-2])$/.exec(text) ??
    /^(?<month>0?[1-9]|1[0-2])[-/. ]*(?<year>20\d\d)$/.exec(text);
  const { year, month } = match?.groups ?? {};
  return year && month ? `${year}-${month.padStart(2, '0')}` : null;
}
