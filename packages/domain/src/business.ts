import { normalizeInput } from './text.ts';

export const MAX_LEGAL_NAME_LENGTH = 100;
/** The limit for the name of a trade, a terminal or an employee. */
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_TERMINAL_COUNT = 100;
export const MAX_SALES_RANGE_DAYS = 366;

/** The most that a verified business withdraws in one local calendar day. */
export const BUSINESS_DAILY_WITHDRAWAL_LIMIT_CENTS = 2_500_000;

export const TERMINAL_STATUSES = ['unassigned', 'invited', 'active', 'suspended', 'removed'] as const;
export type TerminalStatus = (typeof TERMINAL_STATUSES)[number];

/** `internal` is a charge in dollars, which only this app can pay. */
export const CHARGE_RAILS = ['internal', 'lightning'] as const;
export type ChargeRail = (typeof CHARGE_RAILS)[number];

function parseName(input: string, maxLength: number): string | null {
  const name = normalizeInput(input);
  const isPrintable = /[\p{L}\p{N}]/u.test(name) && !/[\p{Cc}\p{Cs}]/u.test(name);
  return isPrintable && Array.from(name).length <= maxLength ? name : null;
}

/** Returns the normalized name, or null if it is too long, has a control character, or has no letter or digit. */
export function parseLegalName(input: string): string | null {
  return parseName(input, MAX_LEGAL_NAME_LENGTH);
}

/** `parseLegalName` for the name of a trade, a terminal or an employee. */
export function parseDisplayName(input: string): string | null {
  return parseName(input, MAX_DISPLAY_NAME_LENGTH);
}

export const BUSINESS_REJECTION_REASONS = ['unreadablePhoto', 'detailsMismatch', 'notOwner', 'duplicateTaxId'] as const;
export type BusinessRejectionReason = (typeof BUSINESS_REJECTION_REASONS)[number];
