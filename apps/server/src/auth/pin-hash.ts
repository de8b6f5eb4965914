import { hash, verify } from '@node-rs/argon2';

/** Hashes `pin` with the library's defaults, which are OWASP's: Argon2id with 19 MiB and two iterations. */
export function hashPin(pin: string, pepper: Buffer): Promise<string> {
  return hash(pin, { secret: pepper });
}

export function verifyPinHash(pinHash: string, pin: string, pepper: Buffer): Promise<boolean> {
  return verify(pinHash, pin, { secret: pepper });
}
