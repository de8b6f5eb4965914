import type { DeletionCase, DeletionQuery } from '@wallet/api/console';
import type { PagedSource } from '../../api/paging.ts';

export type DeletionStatus = NonNullable<DeletionQuery['status']>;

export function buildDeletionQueue(status: DeletionStatus): PagedSource<DeletionCase> {
  return {
    queryKey: ['deletionCases', status],
    fetchPage: (api, query) => api.listDeletionCases({ ...query, status }),
    isPolled: true,
  };
}

export const OPEN_DELETIONS = buildDeletionQueue('open');
