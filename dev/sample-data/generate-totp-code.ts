import { TOTP } from 'otpauth';

/** Returns the code that an authenticator app with `totpSecret` shows at `time`. */
export function generateTotpCode(totpSecret: string, time: Date): string {
  return new TOTP({ secret: totpSecret }).generate({ timestamp: time.getTime() });
}
