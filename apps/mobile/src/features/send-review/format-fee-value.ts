import { convertRoundingDown, formatAmount } from '@wallet/domain';

/**
 * Formats the dollar value of a positive `feeAmount` of sats as the total's value minus the value of `amount`.
 * Rounded separately, the two values could differ from the displayed total by one cent.
 */
export function formatFeeValue(
  { amount, feeAmount }: { amount: number; feeAmount: number },
  centsPerBtc: number,
): string {
  const totalCents = convertRoundingDown(amount + feeAmount, 'BTC', centsPerBtc);
  const feeCents = totalCents - convertRoundingDown(amount, 'BTC', centsPerBtc);
  return feeCents === 0 ? `< ${formatAmount(1, 'USD')}` : formatAmount(feeCents, 'USD');
}
