import { Secret, TOTP } from 'otpauth';
import { hashPin, verifyPinHash } from '../../auth/pin-hash.ts';
import type { ServerConfig } from '../../config/server-config.ts';

const TOTP_ISSUER = 'Bitcoin Dollar Wallet';
/** Codes of the adjacent time steps are accepted too, for clock drift and typing time. */
const TOTP_WINDOW_STEP_COUNT = 1;

/** Hashes `password` with Argon2id, and with the same parameters and pepper as a PIN. */
export function hashPassword({ pinPepper }: ServerConfig, password: string): Promise<string> {
  return hashPin(password, pinPepper);
}

export function verifyPassword({ pinPepper }: ServerConfig, passwordHash: string, password: string): Promise<boolean> {
  return verifyPinHash(passwordHash, password, pinPepper);
}

/** Returns a new 160-bit secret in Base32, for six-digit SHA-1 codes that last 30 seconds. */
export function generateTotpSecret(email: string): { totpSecret: string; totpUri: string } {
  const totp = new TOTP({ issuer: TOTP_ISSUER, label: email, secret: new Secret({ size: 20 }) });
  return { totpSecret: totp.secret.base32, totpUri: totp.toString() };
}

/** Returns the time step to which `totpCode` belongs, or null if it is not valid at `now`. */
export function findTotpStep(totpSecret: string, totpCode: string, now: Date): number | null {
  const totp = new TOTP({ secret: totpSecret });
  const timestamp = now.getTime();
  const stepOffset = totp.validate({ token: totpCode, timestamp, window: TOTP_WINDOW_STEP_COUNT });
  return stepOffset === null ? null : totp.counter({ timestamp }) + stepOffset;
}
