import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Operator } from '@wallet/api/console';
import { fetchAllPages } from '../../api/paging.ts';
import { POLLED } from '../../api/query-options.ts';
import { useApi } from '../../api/use-api.ts';

/** Returns every operator, ordered by name. */
export function useOperators(): UseQueryResult<Operator[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['operators'],
    queryFn: () => fetchAllPages(api.listOperators),
    select: (operators) => operators.toSorted((first, second) => first.fullName.localeCompare(second.fullName)),
    ...POLLED,
  });
}
