import { z } from 'zod';
import type { ErrorCode } from '../errors/error-catalog.ts';

const MAX_PAGE_SIZE = 100;

/** Makes a failed zod check respond with `code`. A check without one responds with `invalid_request`. */
export function failWith(code: ErrorCode): { error: ErrorCode } {
  return { error: code };
}

/** Builds a string schema whose output is the result of the domain parser `parse`. A null result fails with `code`. */
export function buildParsedStringSchema(
  parse: (input: string) => string | null,
  code: ErrorCode,
): z.ZodType<string, string> {
  return z
    .string(failWith(code))
    .transform((input) => parse(input))
    .pipe(z.string(failWith(code)));
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function buildPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** A UUID in either case. PostgreSQL returns lower case, so comparisons use that form. */
export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const timestampSchema = z.iso.datetime({ offset: true });
export const emptyResponseSchema = z.object({});
export const cursorSchema = idSchema.optional().describe('The nextCursor of the previous page');
export const pageSizeSchema = z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).optional();

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string().describe('For the user, in the language of Accept-Language'),
  details: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});
