import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { Transaction } from '@wallet/api';
import { useCallback } from 'react';
import { POLL_INTERVAL_MS } from '../../api/query-options.ts';
import { useApi } from '../../api/use-api.ts';
import { buildLedgerKey } from '../wallet/index.ts';
import { type DisplayedTransaction, useUnconfirmedTransactions } from './unconfirmed-payments.ts';

/** Returns a function that stores a transaction for `useTransaction`, so that its screen opens with data. */
export function useCacheTransaction(): (transaction: Transaction) => void {
  const queryClient = useQueryClient();
  return useCallback(
    (transaction) => void queryClient.setQueryData(buildLedgerKey('transaction', transaction.id), transaction),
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
    refetchInterval: ({ state }) => (state.data?.status === 'pending' ? POLL_INTERVAL_MS : false),
  });
  return { transaction: query.data ?? unconfirmedTransaction, query };
}
