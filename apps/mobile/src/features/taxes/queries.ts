import { type UseInfiniteQueryResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { TaxPayment } from '@wallet/api';
import { usePagedQuery } from '../../api/paged-query.ts';
import { PERSISTED, POLL_INTERVAL_MS } from '../../api/query-options.ts';
import { useApi } from '../../api/use-api.ts';
import { buildLedgerKey } from '../wallet/index.ts';

export function useTaxPayments(): { taxPayments: TaxPayment[] | undefined; query: UseInfiniteQueryResult } {
  const api = useApi();
  const { items: taxPayments, query } = usePagedQuery<TaxPayment>({
    ...PERSISTED,
    queryKey: buildLedgerKey('taxPayments'),
    fetchPage: (cursor) => api.listTaxPayments({ cursor }),
    isPending: ({ status }) => status === 'pending',
  });
  return { taxPayments, query };
}

/** Polls a tax payment while it is pending. Until its first response, and offline, the cached list supplies it. */
export function useTaxPayment(id: string): { taxPayment: TaxPayment | undefined; query: UseQueryResult } {
  const api = useApi();
  const { taxPayments } = useTaxPayments();
  const query = useQuery({
    queryKey: buildLedgerKey('taxPayment', id),
    queryFn: () => api.getTaxPayment(id),
    refetchInterval: ({ state }) => (state.data?.status ?? 'pending') === 'pending' && POLL_INTERVAL_MS,
  });
  return { taxPayment: query.data ?? taxPayments?.find((item) => item.id === id), query };
}
