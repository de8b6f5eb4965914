import type { ErrorCode } from '@wallet/api';
import { string, type StringSchema } from 'yup';

/** Builds the yup schema of a field whose value is the result of the domain parser `parse`. Null fails with `code`. */
export function buildParsedField(parse: (input: string) => string | null, code: ErrorCode): StringSchema<string> {
  return string()
    .transform((input: string) => parse(input))
    .required(code);
}
