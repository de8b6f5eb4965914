import type { DeletionCase, DeletionQuery } from '@wallet/api/console';
import type { PagedSource } from '../../api/paging.ts';

export type DeletionStatus = NonNullable<DeletionQuery['status']>;

function buildDeletionQueue(status: DeletionStatus): PagedSource<DeletionCase> {
  return {
    queryKey: ['deletionCases', status],
    fetchPage: (api, query) => api.listDeletionCases({ ...query, status }),
    isPolled: true,
  };
}

export const DELETION_QUEUES = { open: buildDeletionQueue('open'), erased: buildDeletionQueue('erased') };
