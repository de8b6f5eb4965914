import { getErrorMessage } from '@wallet/api';
import { type Currency, parseAmount } from '@wallet/domain';

/** Returns the cents or sats in `text`. Throws the cause if it is invalid, which `ActionForm` displays. */
export function parseAmountField(text: string | undefined, currency: Currency): number {
  const result = parseAmount(text ?? '', currency);
  if ('reason' in result) {
    throw new Error(getErrorMessage(result.reason, 'en'));
  }
  return result.amount;
}
