import type { Difference, PartialInvoice } from '@wallet/api/console';
import type { PagedSource } from '../../api/paging.ts';
import { fetchLatestReconciliation } from './fetch-latest-reconciliation.ts';

export const OPEN_DIFFERENCES: PagedSource<Difference> = {
  queryKey: ['openDifferences'],
  async fetchPage(api) {
    const sources = (await fetchLatestReconciliation(api))?.sources ?? [];
    return {
      items: sources.flatMap((result) => (result.status === 'different' ? result.differences : [])),
      nextCursor: null,
    };
  },
  isPolled: true,
};

export const PARTIAL_INVOICES: PagedSource<PartialInvoice> = {
  queryKey: ['partialInvoices'],
  fetchPage: (api, query) => api.listPartialInvoices(query),
  isPolled: true,
};
