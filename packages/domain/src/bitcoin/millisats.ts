export const MSAT_PER_SAT = 1000n;

/** Converts an amount to pay. The payer covers a fraction of a sat. */
export function convertMsatToSatsRoundingUp(amountMsat: bigint): number {
  return Number((amountMsat + MSAT_PER_SAT - 1n) / MSAT_PER_SAT);
}
