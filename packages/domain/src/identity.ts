import { UTCDateMini } from '@date-fns/utc/date/mini';
import { differenceInYears } from 'date-fns/differenceInYears';
import { isExists } from 'date-fns/isExists';
import { toLocalTime } from './calendar.ts';
import { COUNTRY } from './country.ts';
import { normalizeInput } from './text.ts';

export const KYC_STATUSES = ['none', 'pending', 'approved', 'rejected'] as const;
export type KycStatus = (typeof KYC_STATUSES)[number];

export const KYC_REJECTION_REASONS = ['unreadablePhoto', 'selfieMismatch', 'detailsMismatch', 'duplicateId'] as const;
export type KycRejectionReason = (typeof KYC_REJECTION_REASONS)[number];

export const MAX_FULL_NAME_LENGTH = 100;
export const MAX_PHOTO_MEGABYTES = 5;
export const MAX_PHOTO_MEGAPIXELS = 25;
/** For PNG, WebP and progressive JPEG, whose decoders can need every pixel in memory at once. */
export const MAX_BUFFERED_PHOTO_MEGAPIXELS = 4;
/** The longest side of a stored identity photo. The phone and the server both scale a larger photo down to it. */
export const STORED_PHOTO_SIDE_PIXELS = 2000;

const MIN_BIRTH_YEAR = 1900;
const NAME_PARTICLES = new Set(['de', 'del', 'la', 'las', 'los', 'y']);

/** Returns the normalized name, or null unless it has at least two words of letters. */
export function parseFullName(input: string): string | null {
  const fullName = normalizeInput(input);
  const words = fullName.split(' ');
  const hasOnlyNameWords = words.every((word) => /^\p{L}[\p{L}\p{M}'’.-]*$/u.test(word));
  return hasOnlyNameWords && words.length >= 2 && fullName.length <= MAX_FULL_NAME_LENGTH ? fullName : null;
}

/** Returns the first name and last initial. With two given names and two surnames, the first surname applies. */
export function getPartialName(fullName: string): string {
  const [firstName = '', ...otherWords] = fullName.split(' ');
  const otherNames = otherWords.filter((word) => !NAME_PARTICLES.has(word.toLowerCase()));
  const [initial] = otherNames.at(otherNames.length >= 3 ? -2 : -1) ?? '';
  return initial ? `${firstName} ${initial.toUpperCase()}.` : firstName;
}

/** Parses day, month and year, as printed on the national ID, into `YYYY-MM-DD`. Returns null for an invalid date. */
export function parseBirthDate(input: string): string | null {
  const text = normalizeInput(input);
  const match = /^(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+(\d{4})$/.exec(text) ?? /^(\d{2})(\d{2})(\d{4})$/.exec(text);
  const [, day = '', month = '', year = ''] = match ?? [];
  if (!match || !isExists(Number(year), Number(month) - 1, Number(day))) {
    return null;
  }
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** Validates a `YYYY-MM-DD` birth date against the minimum age on the local calendar day of `now`. */
export function validateBirthDate(birthDate: string, now: Date): 'invalid_birth_date' | 'below_minimum_age' | null {
  const localBirthTime = new UTCDateMini(birthDate);
  const localNow = toLocalTime(now);
  if (localBirthTime.getFullYear() < MIN_BIRTH_YEAR || localBirthTime > localNow) {
    return 'invalid_birth_date';
  }
  return differenceInYears(localNow, localBirthTime) < COUNTRY.minimumAgeYears ? 'below_minimum_age' : null;
}
