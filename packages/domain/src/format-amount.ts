import type { Currency } from './money.ts';

/** Inserts thousands separators into a string of digits. es-SV and en-US use the same separators. */
export function groupDigits(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats a non-negative integer `amount` of cents or sats, as in `$1,234.50` or `12,500 sats`. */
export function formatAmount(amount: number, currency: Currency): string {
  if (currency === 'BTC') {
    return `${groupDigits(String(amount))} ${amount === 1 ? 'sat' : 'sats'}`;
  }
  const digits = String(amount).padStart(3, '0');
  return `$${groupDigits(digits.slice(0, -2))}.${digits.slice(-2)}`;
}
