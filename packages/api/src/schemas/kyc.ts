import { parseFullName, parseNationalId } from '@wallet/domain';
import { z } from 'zod';
import { buildParsedStringSchema, failWith } from './common.ts';

const photoSchema = z.string(failWith('invalid_photo')).describe('A JPEG, PNG or WebP image in Base64');

export const kycRequestSchema = z.object({
  fullName: buildParsedStringSchema(parseFullName, 'invalid_full_name'),
  nationalId: buildParsedStringSchema(parseNationalId, 'invalid_national_id'),
  dob: z.iso.date(failWith('invalid_birth_date')),
  idPhoto: photoSchema,
  selfie: photoSchema,
});
export type KycRequest = z.infer<typeof kycRequestSchema>;
