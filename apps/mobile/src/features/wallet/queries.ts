import { type QueryKey, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { CashierStatus, Wallet } from '@wallet/api';
import { useCallback } from 'react';
import { hasQueryFailed } from '../../api/has-query-failed.ts';
import { PERSISTED } from '../../api/query-options.ts';
import { useApi } from '../../api/use-api.ts';
import { useIsConnected } from '../../api/use-is-connected.ts';
import { useCashierStatus, useIsCashier } from '../../session/cashier-mode.ts';

const WALLET_KEY = 'wallet';

/** Builds the key of a query whose data changes when money moves. Such queries are refetched with the wallet. */
export function buildLedgerKey(...parts: unknown[]): QueryKey {
  return ['ledger', ...parts];
}

export function useWallet(
  walletId?: string,
  options?: { subscribed?: boolean; refetchInterval?: number },
): UseQueryResult<Wallet> {
  const api = useApi();
  return useQuery({
    ...PERSISTED,
    ...options,
    queryKey: [WALLET_KEY, { walletId }],
    queryFn: () => api.getWallet({ walletId }),
  });
}

export function useIsFrozen(walletId: string | undefined): boolean {
  return useWallet(walletId).data?.isFrozen === true;
}

/** Returns a function that refetches the balances and everything under `buildLedgerKey`. */
export function useRefreshLedger(): () => void {
  const queryClient = useQueryClient();
  return useCallback(() => {
    void queryClient.invalidateQueries({ queryKey: [WALLET_KEY] });
    void queryClient.invalidateQueries({ queryKey: buildLedgerKey() });
  }, [queryClient]);
}

/** Returns the query that the session polls at all times: the wallet, or for a cashier the terminal's status. */
export function usePolledQuery(): UseQueryResult<Wallet | CashierStatus> {
  const isCashier = useIsCashier();
  // A subscribed query whose result is never read renders its caller at each fetch.
  const walletQuery = useWallet(undefined, { subscribed: !isCashier });
  const statusQuery = useCashierStatus({ subscribed: isCashier });
  return isCashier ? statusQuery : walletQuery;
}

/** Returns true if the phone has no connection, or has one over which the last poll failed. */
export function useIsOffline(): boolean {
  const isConnected = useIsConnected();
  const hasPollFailed = hasQueryFailed(usePolledQuery());
  return !isConnected || hasPollFailed;
}
