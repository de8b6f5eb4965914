import type { AddressType } from './address.ts';

const DUST_LIMITS_SATS: Record<AddressType, number> = {
  p2pkh: 546,
  p2sh: 540,
  p2wpkh: 294,
  p2wsh: 330,
  p2tr: 330,
  unknownWitness: 354,
};

/** Returns the smallest output to an address of `addressType` that nodes relay under the default policy. */
export function getDustLimitSats(addressType: AddressType): number {
  return DUST_LIMITS_SATS[addressType];
}

/** Reports whether `feeAmount` exceeds half of `amount`. */
export function isHighFee({ amount, feeAmount }: { amount: number; feeAmount: number }): boolean {
  return feeAmount * 2 > amount;
}
