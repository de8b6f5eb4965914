import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { Transaction } from '@wallet/api';
import { useCallback } from 'react';
import { POLL_INTERVAL_MS } from '../../api/query-options.ts';
import { useApi } from '../../api/use-api.ts';
import { buildLedgerKey } from '../wallet/index.ts';
import { type DisplayedTransaction, useUnconfirmedTransactions } from './unconfirmed-payments.ts';

/** Most Lightning payments settle within seconds, so their first polls are more frequent. */
const LIGHTNING_POLL_INTERVAL_MS = 1000;
const FREQUENT_POLL_COUNT = 10;

function getPollIntervalMs(transaction: Transaction | undefined, pollCount: number): number | false {
  if (transaction?.status !== 'pending') {
    return false;
  }
  const isFrequent = transaction.rail === 'lightning' && pollCount <= FREQUENT_POLL_COUNT;
  return isFrequent ? LIGHTNING_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
}

/** Returns a function that stores a transaction for `useTransaction`, so that its screen opens with data. A stale one is refetched. */
export function useCacheTransaction(): (transaction: Transaction, options?: { isStale: boolean }) => void {
  const queryClient = useQueryClient();
  return useCallback(
    (transaction, options) =>
      void queryClient.setQueryData(buildLedgerKey('transaction', transaction.id), transaction, {
        updatedAt: options?.isStale ? 0 : undefined,
      }),
    [queryClient],
  );
}

/** Returns the phone's record of an unconfirmed payment, or else the server's, which is polled while it is pending. */
export function useTransaction(id: string): {
  transaction: DisplayedTransaction | undefined;
  query: UseQueryResult<Transaction>;
} {
  const api = useApi();
  const unconfirmedTransaction = useUnconfirmedTransactions().find((transaction) => transaction.id === id);
  const query = useQuery({
    queryKey: buildLedgerKey('transaction', id),
    queryFn: () => api.getTransaction(id),
    enabled: !unconfirmedTransaction,
    refetchInterval: ({ state }) => getPollIntervalMs(state.data, state.dataUpdateCount + state.errorUpdateCount),
  });
  return { transaction: query.data ?? unconfirmedTransaction, query };
}
