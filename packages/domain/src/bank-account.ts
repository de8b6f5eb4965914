import { normalizeInput } from './text.ts';

export const BANK_ACCOUNT_TYPES = ['savings', 'checking'] as const;
export type BankAccountType = (typeof BANK_ACCOUNT_TYPES)[number];

export const MIN_ACCOUNT_NUMBER_LENGTH = 8;
export const MAX_ACCOUNT_NUMBER_LENGTH = 20;

/** Returns the digits of a bank account number, which may be written with separators, or null if it is invalid. */
export function parseAccountNumber(input: string): string | null {
  const digits = normalizeInput(input).replace(/[ .-]/g, '');
  const hasValidLength = digits.length >= MIN_ACCOUNT_NUMBER_LENGTH && digits.length <= MAX_ACCOUNT_NUMBER_LENGTH;
  return hasValidLength && /^\d+$/.test(digits) ? digits : null;
}

export function maskAccountNumber(accountNumber: string): string {
  return `••${accountNumber.slice(-4)}`;
}
