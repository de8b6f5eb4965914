import { ApiError } from '../http/api-error.ts';

/** Returns `amount`, or throws `amount_required` if neither the request nor the destination stated one. */
export function requireAmount(amount: number | null | undefined): number {
  if (!amount) {
    throw new ApiError('amount_required', 'field=amount is absent and the destination has none', { field: 'amount' });
  }
  return amount;
}
