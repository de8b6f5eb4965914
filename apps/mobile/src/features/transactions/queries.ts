import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Transaction, TransactionQuery } from '@wallet/api';
import { useMemo } from 'react';
import { usePagedQuery } from '../../api/paged-query.ts';
import { PERSISTED } from '../../api/query-options.ts';
import { useApi } from '../../api/use-api.ts';
import { type DisplayedTransaction, useUnconfirmedTransactions } from '../payments/index.ts';
import { buildLedgerKey } from '../wallet/index.ts';

interface TransactionList {
  /** Undefined until the first page has loaded. */
  transactions: DisplayedTransaction[] | undefined;
  query: UseInfiniteQueryResult;
}

/** Returns a wallet's history, newest first. Without filters it is cached offline and includes unconfirmed payments. */
export function useTransactions({ walletId, ...filters }: TransactionQuery = {}): TransactionList {
  const api = useApi();
  const unconfirmedTransactions = useUnconfirmedTransactions();
  const isFiltered = Object.values(filters).some(Boolean);
  const { items: serverTransactions, query } = usePagedQuery<Transaction>({
    ...(!isFiltered && PERSISTED),
    queryKey: buildLedgerKey('transactions', { walletId, ...filters }),
    fetchPage: (cursor) => api.listTransactions({ walletId, ...filters, cursor }),
    isPending: ({ status }) => status === 'pending',
  });

  const transactions = useMemo(() => {
    if (isFiltered || !serverTransactions || unconfirmedTransactions.length === 0) {
      return serverTransactions;
    }
    const localTransactions = unconfirmedTransactions.filter(
      (transaction) => transaction.walletId === walletId && !serverTransactions.some(({ id }) => id === transaction.id),
    );
    return [...localTransactions, ...serverTransactions].sort(
      (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
    );
  }, [isFiltered, serverTransactions, unconfirmedTransactions, walletId]);

  return { transactions, query };
}
