import { formatAmount } from '@wallet/domain';
import type { TFunction } from 'i18next';

interface SatsRange {
  minimumSats: number;
  maximumSats: number;
}

export function describeRange({ minimumSats, maximumSats }: SatsRange, t: TFunction): string {
  return t('wallet.amountRange', {
    minimum: formatAmount(minimumSats, 'BTC'),
    maximum: formatAmount(maximumSats, 'BTC'),
  });
}

/** Names the limit that `amountSats` violates, or returns null. */
export function describeRangeError(
  amountSats: number,
  { minimumSats, maximumSats }: SatsRange,
  t: TFunction,
): string | null {
  if (amountSats < minimumSats) {
    return t('wallet.belowMinimum', { amount: formatAmount(minimumSats, 'BTC') });
  }
  return amountSats > maximumSats ? t('wallet.aboveMaximum', { amount: formatAmount(maximumSats, 'BTC') }) : null;
}
