import { convertRoundingDown, convertRoundingUp, formatAmount } from '@wallet/domain';
import { useTranslation } from 'react-i18next';
import { useRate } from '../rates/index.ts';
import type { AmountInput } from './use-amount-input.ts';

interface SatsRange {
  minimumSats: number;
  maximumSats: number;
}

/** Formats the limits in dollars, rounded inward. Uses sats if `centsPerBtc` is null or no whole cent is in the range. */
function formatLimits(
  { minimumSats, maximumSats }: SatsRange,
  centsPerBtc: number | null,
): { minimum: string; maximum: string } {
  if (centsPerBtc !== null) {
    const minimumCents = convertRoundingUp(minimumSats, 'BTC', centsPerBtc);
    const maximumCents = convertRoundingDown(maximumSats, 'BTC', centsPerBtc);
    if (minimumCents <= maximumCents) {
      return { minimum: formatAmount(minimumCents, 'USD'), maximum: formatAmount(maximumCents, 'USD') };
    }
  }
  return { minimum: formatAmount(minimumSats, 'BTC'), maximum: formatAmount(maximumSats, 'BTC') };
}

/** Describes `range`, and the limit that `input` violates, in the unit that the user is typing. */
export function useSatsRange(
  range: SatsRange,
  { amount, amountSats, unit }: AmountInput,
): { hint: string; errorMessage: string | null } {
  const { t } = useTranslation();
  const { centsPerBtc } = useRate();
  const limits = formatLimits(range, unit === 'USD' ? centsPerBtc : null);

  function findErrorMessage(): string | null {
    if (amount === 0 || amountSats === null) {
      return null;
    }
    if (amountSats < range.minimumSats) {
      return t('wallet.belowMinimum', { amount: limits.minimum });
    }
    return amountSats > range.maximumSats ? t('wallet.aboveMaximum', { amount: limits.maximum }) : null;
  }
  return { hint: t('wallet.amountRange', limits), errorMessage: findErrorMessage() };
}
