import type { RefundPreview } from '@wallet/api';
import type { Currency } from '@wallet/domain';

/** Returns the most that the refund takes from each balance. */
export function getRefundDebits({ currency, amount, feeAmount, quote }: RefundPreview): Record<Currency, number> {
  if (currency === 'USD') {
    return { USD: amount, BTC: 0 };
  }
  return { USD: quote?.inputAmount ?? 0, BTC: Math.max(0, amount + feeAmount - (quote?.outputAmount ?? 0)) };
}
