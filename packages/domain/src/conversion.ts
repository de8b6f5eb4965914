import { formatAmount } from './format-amount.ts';
import { type Currency, getOtherCurrency, SATS_PER_BTC } from './money.ts';

export const CONVERSION_DIRECTIONS = ['usdToBtc', 'btcToUsd'] as const;
export type ConversionDirection = (typeof CONVERSION_DIRECTIONS)[number];

/** The most that one wallet converts in one local calendar day, both directions together. */
export const DAILY_CONVERSION_LIMIT_CENTS = 1_000_000;
export const QUOTE_LIFETIME_SECONDS = 30;
/** How long after its dispatch a payment from dollars still returns dollars. Afterwards its conversion is final. */
export const DOLLAR_REFUND_WINDOW_MINUTES = 5;

export function getInputCurrency(direction: ConversionDirection): Currency {
  return direction === 'usdToBtc' ? 'USD' : 'BTC';
}

export function getConversionDirection(inputCurrency: Currency): ConversionDirection {
  return inputCurrency === 'USD' ? 'usdToBtc' : 'btcToUsd';
}

function getConversionRatio(currency: Currency, centsPerBtc: number): [numerator: bigint, denominator: bigint] {
  const [sats, cents] = [BigInt(SATS_PER_BTC), BigInt(centsPerBtc)];
  return currency === 'USD' ? [sats, cents] : [cents, sats];
}

/** Converts `amount` of `currency` to the other currency, rounding down to the cent or sat. */
export function convertRoundingDown(amount: number, currency: Currency, centsPerBtc: number): number {
  const [numerator, denominator] = getConversionRatio(currency, centsPerBtc);
  return Number((BigInt(amount) * numerator) / denominator);
}

/** Returns the smallest input, in the other currency, that pays for a fixed output of `amount` of `currency`. */
export function convertRoundingUp(amount: number, currency: Currency, centsPerBtc: number): number {
  const [numerator, denominator] = getConversionRatio(currency, centsPerBtc);
  return Number((BigInt(amount) * numerator + denominator - 1n) / denominator);
}

/** Formats the value of `amount` in the other currency. A non-zero value below one unit shows as `< $0.01`. */
export function formatEquivalent(amount: number, currency: Currency, centsPerBtc: number): string {
  const otherCurrency = getOtherCurrency(currency);
  const equivalent = convertRoundingDown(amount, currency, centsPerBtc);
  return amount > 0 && equivalent === 0
    ? `< ${formatAmount(1, otherCurrency)}`
    : formatAmount(equivalent, otherCurrency);
}
