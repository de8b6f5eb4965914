/** The part of a sale that has not been refunded, in dollars and in the sats that the customer paid. */
export interface RefundableAmounts {
  refundableCents: number;
  refundableSats: number;
}

/** Returns the sats that a refund of `usdCents` pays, rounded down. The last refund of a sale pays all that remain. */
export function getRefundSats({ refundableCents, refundableSats }: RefundableAmounts, usdCents: number): number {
  return Number((BigInt(refundableSats) * BigInt(usdCents)) / BigInt(refundableCents));
}

/** Returns the cents of a sale that a refund of `amountSats` uses, rounded up. */
export function getRefundCents({ refundableCents, refundableSats }: RefundableAmounts, amountSats: number): number {
  const divisor = BigInt(refundableSats);
  return Number((BigInt(refundableCents) * BigInt(amountSats) + divisor - 1n) / divisor);
}
