import type { DollarTransferType } from './dollar-transfer.ts';
import { normalizeInput } from './text.ts';

export const CASH_CODE_LENGTH = 6;
export const CASH_CODE_LIFETIME_SECONDS = 30 * 60;
export const CASH_DENOMINATION_CENTS = 2000;
/** The most that one cash code requests and that one ATM report credits. */
export const MAX_CASH_CENTS = 1_000_000;
/** Per user. The balance and the daily limit bound the number of withdrawal codes. */
export const MAX_ACTIVE_DEPOSIT_CODE_COUNT = 10;

/** `claimed`: an ATM has accepted the code and has not yet reported what it dispensed or counted. */
export const CASH_CODE_STATUSES = ['active', 'claimed', 'used', 'failed', 'canceled', 'expired'] as const;
export type CashCodeStatus = (typeof CASH_CODE_STATUSES)[number];

/** The statuses in which a cash code's transaction is pending. */
export const OPEN_CASH_CODE_STATUSES: readonly CashCodeStatus[] = ['active', 'claimed'];

/** Returns the error code for a positive `usdCents` that a cash code cannot have, or null. */
export function validateCashAmount(usdCents: number): 'cash_amount_not_multiple' | 'cash_amount_too_large' | null {
  if (usdCents > MAX_CASH_CENTS) {
    return 'cash_amount_too_large';
  }
  return usdCents % CASH_DENOMINATION_CENTS === 0 ? null : 'cash_amount_not_multiple';
}

/** Returns the error code that explains why `atm` cannot serve a code of `type`, or null. */
export function validateAtmService(
  atm: { isInService: boolean; cashAvailable: boolean },
  type: DollarTransferType,
): 'atm_out_of_service' | 'atm_out_of_cash' | null {
  if (!atm.isInService) {
    return 'atm_out_of_service';
  }
  return type === 'withdraw' && !atm.cashAvailable ? 'atm_out_of_cash' : null;
}

/** Returns the digits of a typed cash code, or null if it is malformed. */
export function parseCashCode(input: string): string | null {
  const digits = normalizeInput(input).replace(/[ -]/g, '');
  return digits.length === CASH_CODE_LENGTH && /^\d+$/.test(digits) ? digits : null;
}

/** Builds the content of the QR code that an ATM scans. `phone` is in E.164. */
export function buildCashCodePayload(phone: string, code: string): string {
  return `CASHCODE:${phone}:${code}`;
}
