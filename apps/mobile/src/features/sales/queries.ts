import { type UseInfiniteQueryResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Sale, SalesFilter, SalesSummary } from '@wallet/api';
import { getLocalDate, getStartOfLocalDay } from '@wallet/domain';
import { useTimeValue } from '../../api/countdown.ts';
import { usePagedQuery } from '../../api/paged-query.ts';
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
  const { items: sales, query } = usePagedQuery({
    queryKey: buildLedgerKey('sales', filter),
    fetchPage: (cursor) => api.listSales({ ...filter, cursor }),
  });
  return { sales, query };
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
