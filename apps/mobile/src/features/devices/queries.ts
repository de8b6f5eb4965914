import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { Device } from '@wallet/api';
import { useApi } from '../../api/use-api.ts';

const DEVICES_QUERY_KEY = ['devices'];

export function useDevices(): UseQueryResult<Device[]> {
  const api = useApi();
  return useQuery({ queryKey: DEVICES_QUERY_KEY, queryFn: async () => (await api.listDevices()).items });
}

export function useRefreshDevices(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: DEVICES_QUERY_KEY });
}
