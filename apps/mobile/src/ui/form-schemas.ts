import type { ErrorCode } from '@wallet/api';
import type { FieldErrors, FieldValues, Resolver } from 'react-hook-form';
import { type Schema, string, type StringSchema, ValidationError } from 'yup';

/** Builds the yup schema of a field whose value is the result of the domain parser `parse`. Null fails with `code`. */
export function buildParsedField(parse: (input: string) => string | null, code: ErrorCode): StringSchema<string> {
  return string()
    .transform((input: string) => parse(input))
    .required(code);
}

/**
 * Validates a flat form with `schema`, and reports each field's first error. The resolver from `@hookform/resolvers`
 * makes Metro bundle a second copy of react-hook-form.
 */
export function buildResolver<Values extends FieldValues>(schema: Schema<Values>): Resolver<Values> {
  return async (values) => {
    try {
      return { values: await schema.validate(values, { abortEarly: false }), errors: {} };
    } catch (error) {
      if (!ValidationError.isError(error)) {
        throw error;
      }
      const errors: FieldErrors = {};
      for (const { path = '', type = '', message } of error.inner) {
        errors[path] ??= { type, message };
      }
      return { values: {}, errors: errors as FieldErrors<Values> };
    }
  };
}
