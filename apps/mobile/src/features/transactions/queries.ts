import { type InfiniteData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Page, Transaction, TransactionQuery } from '@wallet/api';
import { useMemo } from 'react';
import { PERSISTED } from '../../api/query-options.ts';
import { useApi } from '../../api/use-api.ts';
import { type DisplayedTransaction, useUnconfirmedTransactions } from '../payments/index.ts';
import { buildLedgerKey } from '../wallet/index.ts';

interface TransactionList {
  /** Undefined until the first page has loaded. */
  transactions: DisplayedTransaction[] | undefined;
  query: UseInfiniteQueryResult<InfiniteData<Page<Transaction>>>;
}

/** Returns a wallet's history, newest first. Without filters it is cached offline and includes unconfirmed payments. */
export function useTransactions({ walletId, ...filters }: TransactionQuery = {}): TransactionList {
  const api = useApi();
  const unconfirmedTransactions = useUnconfirmedTransactions();
  const isFiltered = Object.values(filters).some(Boolean);
  const query = useInfiniteQuery({
    ...(!isFiltered && PERSISTED),
    queryKey: buildLedgerKey('transactions', { walletId, ...filters }),
    queryFn: ({ pageParam }) => api.listTransactions({ walletId, ...filters, cursor: pageParam ?? undefined }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });

  const pages = query.data?.pages;
  const transactions = useMemo(() => {
    const serverTransactions = pages?.flatMap((page) => page.items);
    if (isFiltered || !serverTransactions) {
      return serverTransactions;
    }
    const localTransactions = unconfirmedTransactions.filter(
      (transaction) => transaction.walletId === walletId && !serverTransactions.some(({ id }) => id === transaction.id),
    );
    return [...localTransactions, ...serverTransactions].sort(
      (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
    );
  }, [isFiltered, pages, unconfirmedTransactions, walletId]);

  return { transactions, query };
}
