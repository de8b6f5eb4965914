import { hashPin } from '@wallet/server/auth/pin-hash.ts';

const hashesByInput = new Map<string, Promise<string>>();

/** Hashes the sample PIN or password once per process, because Argon2id would be the slowest step of a sample account. */
export function hashSampleSecret(secret: string, pepper: Buffer): Promise<string> {
  const input = `${pepper.toString('hex')}:${secret}`;
  const hash = hashesByInput.get(input) ?? hashPin(secret, pepper);
  hashesByInput.set(input, hash);
  return hash;
}
