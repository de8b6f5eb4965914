// The audit repeats this arithmetic instead of importing the domain's, so that one mistake cannot be on both sides.

const SATS_PER_BTC = 100_000_000n;

export function getSatsRoundingDown(usdCents: number, centsPerBtc: number): number {
  return Number((BigInt(usdCents) * SATS_PER_BTC) / BigInt(centsPerBtc));
}

export function getSatsRoundingUp(usdCents: number, centsPerBtc: number): number {
  return Number((BigInt(usdCents) * SATS_PER_BTC + BigInt(centsPerBtc) - 1n) / BigInt(centsPerBtc));
}

export function getCentsRoundingDown(btcSats: number, centsPerBtc: number): number {
  return Number((BigInt(btcSats) * BigInt(centsPerBtc)) / SATS_PER_BTC);
}

export function getCentsRoundingUp(btcSats: number, centsPerBtc: number): number {
  return Number((BigInt(btcSats) * BigInt(centsPerBtc) + SATS_PER_BTC - 1n) / SATS_PER_BTC);
}
