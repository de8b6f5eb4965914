import { ApiError } from '../http/api-error.ts';

/** Returns `amount`, or throws `amount_required` if neither the request nor the destination stated one. */
export function requireAmount(amount: number | null | undefined): number {
  if (!amount) {
    throw new ApiError('amount_required', 'field=amount is absent and the destination has none', { field: 'amount' });
  }
  return amount;
}

/** Returns `fixedAmount`, which the request may repeat but not change. */
export function requireFixedAmount(fixedAmount: number, requestedAmount: number = fixedAmount): number {
  if (requestedAmount !== fixedAmount) {
    throw new ApiError('invoice_amount_mismatch', `amount=${requestedAmount} differs from fixedAmount=${fixedAmount}`);
  }
  return fixedAmount;
}

/** Returns the amount that, together with `feeAmount`, empties `balance`. */
export function getSendAllAmount(balance: number, feeAmount: number): number {
  if (balance <= feeAmount) {
    throw new ApiError('insufficient_balance', `balance=${balance} does not exceed feeAmount=${feeAmount}`);
  }
  return balance - feeAmount;
}
