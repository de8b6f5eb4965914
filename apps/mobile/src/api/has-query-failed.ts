import type { UseQueryResult } from '@tanstack/react-query';

/** Returns true from a failed request until a successful one. Without data, `isError` is false during each refetch. */
export function hasQueryFailed(query: Pick<UseQueryResult, 'isError' | 'isPending' | 'errorUpdateCount'>): boolean {
  return query.isError || (query.isPending && query.errorUpdateCount > 0);
}
