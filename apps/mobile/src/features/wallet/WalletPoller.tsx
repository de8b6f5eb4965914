import { useQueryClient } from '@tanstack/react-query';
import { ApiResponseError, type WalletSelector } from '@wallet/api';
import { useEffect, useRef } from 'react';
import { POLL_INTERVAL_MS } from '../../api/query-options.ts';
import { useRefreshNextStep } from '../../session/use-refresh-next-step.ts';
import { buildLedgerKey, useWallet } from './queries.ts';

/** Polls one wallet, and refetches the visible ledger queries only when it has changed. */
export function WalletPoller({ walletId }: WalletSelector): null {
  const queryClient = useQueryClient();
  // An unchanged response keeps the same object.
  const { data: wallet, error } = useWallet(walletId, { refetchInterval: POLL_INTERVAL_MS });
  const previousWalletRef = useRef(wallet);

  useEffect(() => {
    if (previousWalletRef.current && previousWalletRef.current !== wallet) {
      void queryClient.invalidateQueries({ queryKey: buildLedgerKey() });
    }
    previousWalletRef.current = wallet;
  }, [queryClient, wallet]);

  // If the response to "Open terminal" was lost, the server already treats this session as a cashier's.
  const refreshNextStep = useRefreshNextStep();
  useEffect(() => {
    if (error instanceof ApiResponseError && error.status === 403) {
      refreshNextStep();
    }
  }, [error, refreshNextStep]);
  return null;
}
