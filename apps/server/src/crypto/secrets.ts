import { createHmac, hash, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';

const TOKEN_BYTES = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

export function generateDigits(digitCount: number): string {
  return String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
}

/** Returns the SHA-256 of `text`. A secret that can be enumerated needs `computeHmac` instead. */
export function computeHash(text: string): Buffer {
  return hash('sha256', text, 'buffer');
}

export function computeHmac(key: Buffer | string, text: string): Buffer {
  return createHmac('sha256', key).update(text).digest();
}

/** Compares two SHA-256 digests in constant time. */
export function isSameDigest(actual: Buffer, expected: Buffer | null): boolean {
  return expected !== null && timingSafeEqual(actual, expected);
}
