import { readFileSync } from 'node:fs';
import { z } from 'zod';

export const keySchema = z
  .string()
  .regex(/^[0-9a-f]{64}$/i, { error: 'must be 64 hex digits; generate it with `openssl rand -hex 32`', abort: true })
  .refine((key) => new Set(key).size >= 8, 'must be random; generate it with `openssl rand -hex 32`');

export const binaryKeySchema = keySchema.transform((key) => Buffer.from(key, 'hex'));

/** Replaces a path with the content of its file. */
export const binaryFileSchema = z.string().transform((path, context) => {
  try {
    return readFileSync(path);
  } catch {
    context.addIssue('must be the path of a readable file');
    return z.NEVER;
  }
});

export const textFileSchema = binaryFileSchema.transform(String);
