import { type AddressType, convertMsatToSatsRoundingUp, type Currency, getDustLimitSats } from '@wallet/domain';
import { ApiError } from '../../http/api-error.ts';
import { requireAmount } from '../../ledger/payment-amount.ts';

export function assertBitcoinBalance(currency: Currency): void {
  if (currency !== 'BTC') {
    throw new ApiError('bitcoin_balance_required', `currency=${currency} cannot pay a bitcoin destination`);
  }
}

/** Returns the amount that the destination fixes, rounded up to a whole sat, or else `requestedSats`. */
export function selectAmountSats(fixedMsat: bigint | null, requestedSats: number | undefined): number {
  if (fixedMsat === null) {
    return requireAmount(requestedSats);
  }
  const fixedSats = requireAmount(convertMsatToSatsRoundingUp(fixedMsat));
  if (requestedSats !== undefined && requestedSats !== fixedSats) {
    throw new ApiError('invoice_amount_mismatch', `amount=${requestedSats} differs from fixedSats=${fixedSats}`);
  }
  return fixedSats;
}

export function assertAboveDust(amountSats: number, addressType: AddressType): void {
  const minimumSats = getDustLimitSats(addressType);
  if (amountSats < minimumSats) {
    throw new ApiError('amount_below_dust', `amountSats=${amountSats} is below minimumSats=${minimumSats}`, {
      minimumSats,
    });
  }
}
