import { z } from 'zod';
import { MAX_REASON_LENGTH } from '../console-limits.ts';
import { cursorSchema, failWith, pageSizeSchema } from '../schemas/common.ts';

export const CONSOLE_API_PATH = '/console/api';

/** Returns `text` as one line with single spaces, and with no invisible character but the joiner of emoji. */
export function normalizeLine(text: string): string {
  return text
    .normalize('NFC')
    .replace(/(?!\u200D)[\p{Cf}\p{Cs}]/gu, '')
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .trim();
}

export const pageQuerySchema = z.object({ cursor: cursorSchema, limit: pageSizeSchema });
export type PageQuery = z.infer<typeof pageQuerySchema>;

/** For a queue whose cases can be deleted. Its cursor is the id of a case, optionally followed by its time. */
export const queueQuerySchema = pageQuerySchema.extend({
  cursor: z
    .string()
    .regex(/^[\da-fA-F]{8}(-[\da-fA-F]{4}){3}-[\da-fA-F]{12}(_\d{1,14})?$/)
    .optional()
    .describe('The nextCursor of the previous page'),
});

/** An operator's explanation of an action. It goes to the audit log, and never to the user. */
export const reasonSchema = z
  .string(failWith('invalid_reason'))
  .overwrite(normalizeLine)
  .min(1, failWith('invalid_reason'))
  .max(MAX_REASON_LENGTH, failWith('invalid_reason'));

export const reasonRequestSchema = z.object({ reason: reasonSchema });
export type ReasonRequest = z.infer<typeof reasonRequestSchema>;
