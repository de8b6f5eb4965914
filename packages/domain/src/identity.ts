import { UTCDateMini } from '@date-fns/utc/date/mini';
import { differenceInYears } from 'date-fns/differenceInYears';
import { toLocalTime } from './calendar.ts';
import { COUNTRY } from './country.ts';

export const KYC_STATUSES = ['none', 'pending', 'approved', 'rejected'] as const;
export type KycStatus = (typeof KYC_STATUSES)[number];

export const KYC_REJECTION_REASONS = ['unreadablePhoto', 'selfieMismatch', 'detailsMismatch', 'duplicateId'] as const;
export type KycRejectionReason = (typeof KYC_REJECTION_REASONS)[number];

export const MAX_PHOTO_MEGABYTES = 5;
export const MAX_PHOTO_MEGAPIXELS = 25;
/** For PNG, WebP and progressive JPEG, whose decoders can need every pixel in memory at once. */
export const MAX_BUFFERED_PHOTO_MEGAPIXELS = 4;
/** The longest side of a stored identity photo. The phone and the server both scale a larger photo down to it. */
export const STORED_PHOTO_SIDE_PIXELS = 2000;

const MIN_BIRTH_YEAR = 1900;

/** Validates a `YYYY-MM-DD` birth date against the minimum age on the local calendar day of `now`. */
export function validateBirthDate(birthDate: string, now: Date): 'invalid_birth_date' | 'below_minimum_age' | null {
  const localBirthTime = new UTCDateMini(birthDate);
  const localNow = toLocalTime(now);
  if (localBirthTime.getFullYear() < MIN_BIRTH_YEAR || localBirthTime > localNow) {
    return 'invalid_birth_date';
  }
  return differenceInYears(localNow, localBirthTime) < COUNTRY.minimumAgeYears ? 'below_minimum_age' : null;
}
