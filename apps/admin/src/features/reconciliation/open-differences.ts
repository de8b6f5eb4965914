import type { Difference } from '@wallet/api/console';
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
