import type { FeeOption } from '@wallet/api';
import { type AddressType, convertMsatToSatsRoundingUp, getDustLimitSats } from '@wallet/domain';
import { ApiError } from '../../http/api-error.ts';
import { requireAmount, requireFixedAmount } from '../../ledger/payment-amount.ts';
import { convertFromSatsRoundingUp, convertToSatsRoundingDown, type Pricing } from './pricing.ts';

export interface SendAmounts {
  /** In the currency of the paying balance. */
  amount: number;
  amountSats: number;
}

/** Prices the amount that the destination fixes, rounded up to a whole sat, or else `requestedAmount`. */
export function selectAmounts(pricing: Pricing, fixedMsat: bigint | null, requestedAmount?: number): SendAmounts {
  if (fixedMsat !== null) {
    const amountSats = requireAmount(convertMsatToSatsRoundingUp(fixedMsat));
    return { amount: requireFixedAmount(convertFromSatsRoundingUp(pricing, amountSats), requestedAmount), amountSats };
  }
  const amount = requireAmount(requestedAmount);
  const amountSats = convertToSatsRoundingDown(pricing, amount);
  if (amountSats === 0) {
    throw new ApiError('conversion_too_small', `amount=${amount} converts to zero sats`);
  }
  return { amount, amountSats };
}

export function toPreviewAmounts(
  { currency }: Pricing,
  { amount, amountSats }: SendAmounts,
  feeAmount: number,
): Pick<FeeOption, 'amount' | 'feeAmount' | 'counterAmount'> {
  return { amount, feeAmount, counterAmount: currency === 'USD' ? amountSats : undefined };
}

export function assertAboveDust(amountSats: number, addressType: AddressType): void {
  const minimumSats = getDustLimitSats(addressType);
  if (amountSats < minimumSats) {
    throw new ApiError('amount_below_dust', `amountSats=${amountSats} is below minimumSats=${minimumSats}`, {
      minimumSats,
    });
  }
}
