import { useQueryClient } from '@tanstack/react-query';
import { ApiResponseError, type WalletSelector } from '@wallet/api';
import { useEffect, useRef } from 'react';
import { evictOlderPages } from '../../api/paged-query.ts';
import { POLL_INTERVAL_MS } from '../../api/query-options.ts';
import { useRefreshNextStep } from '../../session/use-refresh-next-step.ts';
import { buildLedgerKey, useWallet } from './queries.ts';

/** Polls one wallet, and refetches the visible ledger queries only when its money has moved. */
export function WalletPoller({ walletId }: WalletSelector): null {
  const queryClient = useQueryClient();
  const { data: wallet, error } = useWallet(walletId, { refetchInterval: POLL_INTERVAL_MS });

  // A freeze can follow the reversal of an old deposit, whose page a refetch would not request.
  const isFrozen = wallet?.isFrozen;
  useEffect(() => {
    if (isFrozen) {
      evictOlderPages(queryClient);
    }
  }, [isFrozen, queryClient]);

  // A pause changes every user's wallet at once, and must not make every phone refetch its history.
  const ledgerVersion = wallet && [wallet.usdCents, wallet.btcSats, wallet.lastActivityAt].join();
  const previousVersionRef = useRef(ledgerVersion);
  useEffect(() => {
    if (previousVersionRef.current && previousVersionRef.current !== ledgerVersion) {
      void queryClient.invalidateQueries({ queryKey: buildLedgerKey() });
    }
    previousVersionRef.current = ledgerVersion;
  }, [ledgerVersion, queryClient]);

  // If the response to "Open terminal" was lost, the server already treats this session as a cashier's.
  const refreshNextStep = useRefreshNextStep();
  useEffect(() => {
    if (error instanceof ApiResponseError && error.status === 403) {
      refreshNextStep();
    }
  }, [error, refreshNextStep]);
  return null;
}
