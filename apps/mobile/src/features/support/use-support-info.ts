import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { SupportInfo } from '@wallet/api';
import { PERSISTED } from '../../api/query-options.ts';
import { useApi } from '../../api/use-api.ts';

const STALE_TIME_MS = 60 * 60_000;

export function useSupportInfo(): UseQueryResult<SupportInfo> {
  return useQuery({ ...PERSISTED, queryKey: ['support'], queryFn: useApi().getSupportInfo, staleTime: STALE_TIME_MS });
}
