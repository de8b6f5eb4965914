import { formatAmount, toCentsPerBtc } from '@wallet/domain';

export function formatPrice(usdPerBtc: number): string {
  return formatAmount(toCentsPerBtc(usdPerBtc), 'USD');
}

/** Formats the step between two prices, as in `+12.5%`. */
export function formatPriceChange(previousUsdPerBtc: number, usdPerBtc: number): string {
  const percent = (100 * (usdPerBtc - previousUsdPerBtc)) / previousUsdPerBtc;
  return `${percent < 0 ? '−' : '+'}${Math.abs(percent).toFixed(1)}%`;
}
