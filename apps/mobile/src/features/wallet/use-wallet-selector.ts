import type { WalletSelector } from '@wallet/api';
import { useBusiness } from '../../session/use-business.ts';

/** Converts the `walletId` of a transaction to the form that routes and queries take, which omits the personal wallet's. */
export function useWalletSelector(walletId: string | undefined): WalletSelector {
  return walletId === useBusiness().data?.walletId ? { walletId } : {};
}
