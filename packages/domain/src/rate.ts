import { SATS_PER_BTC } from './money.ts';

const MAX_RATE_AGE_MS = 5 * 60_000;
export const MAX_RATE_STEP_PERCENT = 10;

/** Converts the API's JSON number, which has at most two decimals, to the integer rate that all arithmetic uses. */
export function toCentsPerBtc(usdPerBtc: number): number {
  return Number(usdPerBtc.toFixed(2).replace('.', ''));
}

/** Converts the integer rate to the API's JSON number. */
export function toUsdPerBtc(centsPerBtc: number): number {
  return centsPerBtc / 100;
}

/** Returns the price of a trade in cents per BTC, rounded down. */
export function getTradeCentsPerBtc(usdCents: number, btcSats: number): number {
  return Number((BigInt(usdCents) * BigInt(SATS_PER_BTC)) / BigInt(btcSats));
}

export function isPlausibleRateStep(currentCentsPerBtc: number, nextCentsPerBtc: number): boolean {
  return Math.abs(nextCentsPerBtc - currentCentsPerBtc) * 100 <= currentCentsPerBtc * MAX_RATE_STEP_PERCENT;
}

export function isRateExpired(fetchedAt: Date, now: Date): boolean {
  return now.getTime() - fetchedAt.getTime() >= MAX_RATE_AGE_MS;
}
