export const PIN_LENGTH = 6;
export const MAX_PIN_ATTEMPTS = 5;
export const PIN_LOCKOUT_MINUTES = 15;
export const SIGN_IN_CODE_LENGTH = 6;

const DIGIT_SEQUENCES = ['012345678901234', '987654321098765'];

/** Detects a repeated PIN (`111111`, `121212`, `123123`) or a sequential one (`123456`, `654321`, `567890`). */
export function isWeakPin(pin: string): boolean {
  return /^(\d{1,3})\1+$/.test(pin) || DIGIT_SEQUENCES.some((sequence) => sequence.includes(pin));
}
