import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { BusinessSummary } from '@wallet/api';
import { PERSISTED } from '../api/query-options.ts';
import { useApi } from '../api/use-api.ts';

export const BUSINESS_QUERY_KEY = ['business'];

/** Returns the signed-in user's business. Its data is null if the user has none. */
export function useBusiness(): UseQueryResult<BusinessSummary | null> {
  const api = useApi();
  return useQuery({
    ...PERSISTED,
    queryKey: BUSINESS_QUERY_KEY,
    queryFn: async () => (await api.listBusinesses()).items[0] ?? null,
  });
}
