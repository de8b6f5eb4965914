import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { evictOlderPages } from './paged-query.ts';

/** Returns `RefreshControl` props that refetch the visible data. Background polls do not show the spinner. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const queryClient = useQueryClient();
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      evictOlderPages(queryClient);
      void queryClient.refetchQueries({ type: 'active' }).finally(() => setRefreshing(false));
    },
  };
}
