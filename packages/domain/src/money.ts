export const CURRENCIES = ['USD', 'BTC'] as const;
export type Currency = (typeof CURRENCIES)[number];

export const BTC_DECIMAL_COUNT = 8;
export const SATS_PER_BTC = 100_000_000;

/** The largest amount of one operation, in cents or sats. Sums of such amounts stay safe integers. */
export const MAX_AMOUNT = 1_000_000_000_000;

export interface Balances {
  usdCents: number;
  btcSats: number;
}

export function getBalance(balances: Balances, currency: Currency): number {
  return currency === 'USD' ? balances.usdCents : balances.btcSats;
}

export function getOtherCurrency(currency: Currency): Currency {
  return currency === 'USD' ? 'BTC' : 'USD';
}
