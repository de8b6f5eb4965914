import { z } from 'zod';
import { failWith, idSchema } from '../schemas/common.ts';

export const CONSOLE_API_PATH = '/console/api';
export const MAX_REASON_LENGTH = 500;
const MAX_PAGE_SIZE = 100;

/** Returns `text` as one line with single spaces, and with no invisible character but the joiner of emoji. */
export function normalizeLine(text: string): string {
  return text
    .normalize('NFC')
    .replace(/(?!\u200D)[\p{Cf}\p{Cs}]/gu, '')
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .trim();
}

export const pageQuerySchema = z.object({
  cursor: idSchema.optional().describe('The nextCursor of the previous page'),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

/** An operator's explanation of an action. It goes to the audit log, and never to the user. */
export const reasonSchema = z
  .string(failWith('invalid_reason'))
  .overwrite(normalizeLine)
  .min(1, failWith('invalid_reason'))
  .max(MAX_REASON_LENGTH, failWith('invalid_reason'));

export const reasonRequestSchema = z.object({ reason: reasonSchema });
export type ReasonRequest = z.infer<typeof reasonRequestSchema>;
