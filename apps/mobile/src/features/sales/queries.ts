import { useInfiniteQuery, type UseInfiniteQueryResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Sale, SalesFilter, SalesSummary } from '@wallet/api';
import { getLocalDate, getStartOfLocalDay } from '@wallet/domain';
import { useMemo } from 'react';
import { useTimeValue } from '../../api/countdown.ts';
import { PERSISTED, POLL_INTERVAL_MS } from '../../api/query-options.ts';
import { useApi } from '../../api/use-api.ts';
import { buildLedgerKey } from '../wallet/index.ts';

interface SaleList {
  /** Undefined until the first page has loaded. */
  sales: Sale[] | undefined;
  query: UseInfiniteQueryResult;
}

/** Returns the start of the local calendar day, and re-renders the caller at midnight. */
export function useStartOfToday(): Date {
  return new Date(useTimeValue((now) => getStartOfLocalDay(now).getTime()));
}

export function useSales(filter: SalesFilter): SaleList {
  const api = useApi();
  const query = useInfiniteQuery({
    queryKey: buildLedgerKey('sales', filter),
    queryFn: ({ pageParam }) => api.listSales({ ...filter, cursor: pageParam ?? undefined }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
  const pages = query.data?.pages;
  return { sales: useMemo(() => pages?.flatMap((page) => page.items), [pages]), query };
}

export function useSalesSummary(filter: SalesFilter): UseQueryResult<SalesSummary> {
  const api = useApi();
  return useQuery({ queryKey: buildLedgerKey('salesSummary', filter), queryFn: () => api.getSalesSummary(filter) });
}

/** Returns today's totals, which are cached offline. Totals of another day count as no data. */
export function useTodaySummary(terminalId?: string): UseQueryResult<SalesSummary | undefined> {
  const api = useApi();
  const today = getLocalDate(useStartOfToday());
  return useQuery({
    ...PERSISTED,
    queryKey: buildLedgerKey('todaySummary', { terminalId }),
    queryFn: () => api.getSalesSummary({ terminalId }),
    select: (summary) => (summary.toDate === today ? summary : undefined),
    refetchInterval: ({ state }) => state.data?.toDate !== today && POLL_INTERVAL_MS,
  });
}
