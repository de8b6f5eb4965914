import type { Currency } from '@wallet/domain';
import type { Operation } from '../simulation.ts';
import type { Wallet } from '../wallets.ts';

/** Returns cents or sats worth about $0.50 to $30. */
export function pickAmount({ random }: Operation, currency: Currency): number {
  return currency === 'USD' ? random.pickInteger(50, 3000) : random.pickInteger(750, 45_000);
}

export function pickCurrency({ random }: Operation): Currency {
  return random.pickItem(['USD', 'BTC']);
}

export function pickWallet(
  { random, wallets }: Operation,
  isEligible: (wallet: Wallet) => boolean = () => true,
): Wallet {
  return random.pickItem(wallets.filter(isEligible));
}

export function pickOtherWallet(operation: Operation, excludedWallet: Wallet): Wallet {
  return pickWallet(operation, (wallet) => wallet !== excludedWallet);
}

export function pickBusiness(operation: Operation): Wallet {
  return pickWallet(operation, (wallet) => wallet.settlementCurrency !== undefined);
}

/** Runs `task` once, or sometimes twice at the same time, so that two requests compete for one resource. */
export function runCompetingRequests<Result>({ random }: Operation, task: () => Promise<Result>): Promise<Result[]> {
  return Promise.all(Array.from({ length: random.pickItem([1, 1, 2]) }, task));
}
