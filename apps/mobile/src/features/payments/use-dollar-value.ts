import { type Currency, formatEquivalent } from '@wallet/domain';
import { useRate } from '../rates/index.ts';

/** Formats the current dollar value of an `amount` of sats. Returns null for dollars, and without a fresh rate. */
export function useDollarValue(amount: number, currency: Currency): string | null {
  const { centsPerBtc } = useRate();
  return currency === 'BTC' && centsPerBtc ? formatEquivalent(amount, currency, centsPerBtc) : null;
}
