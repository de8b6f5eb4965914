import { type Currency, MAX_AMOUNT } from './money.ts';
import { normalizeInput } from './text.ts';

export type InvalidAmountReason =
  'invalid_amount' | 'amount_not_positive' | 'amount_too_precise' | 'amount_ambiguous' | 'amount_too_large';

export type ParsedAmount = { amount: number } | { reason: InvalidAmountReason };

const DECIMAL_COUNTS: Record<Currency, number> = { USD: 2, BTC: 0 };

const UNIT_PATTERNS: Record<Currency, RegExp> = {
  USD: /^(?:usd|us\$|\$) ?| ?(?:usd|\$)$/gi,
  BTC: / ?sats?$/gi,
};

/** Each pattern captures the integer part and the optional fraction. The first match applies. */
const NUMBER_PATTERNS = [
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/, // 1,234.50
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/, // 1.234,50
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d*))?$/, // 1 234,50
  /^(\d*)(?:[.,](\d*))?$/, // 1234.50 and 4,50
];

/** `1.234` has three decimals in the local format and is 1234 in the European one. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}\.\d{3}$/;

/** Parses text in dollars or sats into a positive integer of cents or sats. */
export function parseAmount(input: string, currency: Currency): ParsedAmount {
  const text = normalizeInput(input).replace(UNIT_PATTERNS[currency], '');
  if (text.startsWith('-')) {
    return { reason: 'amount_not_positive' };
  }
  if (AMBIGUOUS_PATTERN.test(text)) {
    return { reason: 'amount_ambiguous' };
  }
  const match = NUMBER_PATTERNS.find((pattern) => pattern.test(text))?.exec(text);
  if (!match || !/\d/.test(text)) {
    return { reason: 'invalid_amount' };
  }

  const [, integerPart = '', fraction = ''] = match;
  const decimalCount = DECIMAL_COUNTS[currency];
  if (fraction.length > decimalCount) {
    return { reason: 'amount_too_precise' };
  }
  const amount = Number(integerPart.replace(/\D/g, '') + fraction.padEnd(decimalCount, '0'));
  if (amount === 0) {
    return { reason: 'amount_not_positive' };
  }
  return amount > MAX_AMOUNT ? { reason: 'amount_too_large' } : { amount };
}
