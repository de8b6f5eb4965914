import { parseBirthDate, parseFullName, parseNationalId, validateBirthDate } from '@wallet/domain';
import { object, type ObjectSchema } from 'yup';
import { buildParsedField } from '../../ui/form-schemas.ts';

export type IdentityForm = Record<'fullName' | 'nationalId' | 'dob', string>;

export function buildIdentitySchema(now: Date): ObjectSchema<IdentityForm> {
  return object({
    fullName: buildParsedField(parseFullName, 'invalid_full_name'),
    nationalId: buildParsedField(parseNationalId, 'invalid_national_id'),
    dob: buildParsedField(parseBirthDate, 'invalid_birth_date').test((birthDate, context) => {
      const errorCode = validateBirthDate(birthDate, now);
      return errorCode === null || context.createError({ message: errorCode });
    }),
  });
}

// A number pad has no separator keys, so these insert the separators while the user types.

export function insertNationalIdHyphen(text: string): string {
  return text.replace(/^(\d{8})(\d)/, '$1-$2');
}

export function insertDateSlashes(text: string): string {
  return text.replace(/^(\d{2})(\d+)$/, '$1/$2').replace(/^(\d{2}\/\d{2})(\d+)$/, '$1/$2');
}
