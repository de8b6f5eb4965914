import { parseDayMonthYear, parseFullName, parseNationalId, validateBirthDate } from '@wallet/domain';
import { object, type ObjectSchema } from 'yup';
import { buildParsedField } from '../../ui/form-schemas.ts';

export type IdentityForm = Record<'fullName' | 'nationalId' | 'dob', string>;

export function buildIdentitySchema(now: Date): ObjectSchema<IdentityForm> {
  return object({
    fullName: buildParsedField(parseFullName, 'invalid_full_name'),
    nationalId: buildParsedField(parseNationalId, 'invalid_national_id'),
    dob: buildParsedField(parseDayMonthYear, 'invalid_birth_date').test((birthDate, context) => {
      const errorCode = validateBirthDate(birthDate, now);
      return errorCode === null || context.createError({ message: errorCode });
    }),
  });
}

/** Inserts the hyphen while the user types, because a number pad has no key for it. */

export function insertNationalIdHyphen(text: string): string {
  return text.replace(/^(\d{8})(\d)/, '$1-$2');
}
