import type { PersonalDetails } from '@wallet/api';
import { parseDayMonthYear, parseFullName, parseNationalId, validateBirthDate } from '@wallet/domain';
import { object, type ObjectSchema } from 'yup';
import { buildParsedField } from '../../ui/form-schemas.ts';

export function buildIdentitySchema(now: Date): ObjectSchema<PersonalDetails> {
  return object({
    fullName: buildParsedField(parseFullName, 'invalid_full_name'),
    nationalId: buildParsedField(parseNationalId, 'invalid_national_id'),
    dob: buildParsedField(parseDayMonthYear, 'invalid_birth_date').test((birthDate, context) => {
      const errorCode = validateBirthDate(birthDate, now);
      return errorCode === null || context.createError({ message: errorCode });
    }),
  });
}

/** Returns the text of each field, with the birth date as `DD/MM/YYYY`. */
export function buildFieldValues(details: PersonalDetails | undefined): PersonalDetails {
  return details
    ? { ...details, dob: details.dob.split('-').reverse().join('/') }
    : { fullName: '', nationalId: '', dob: '' };
}
