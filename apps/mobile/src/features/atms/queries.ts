import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Atm } from '@wallet/api';
import { PERSISTED } from '../../api/query-options.ts';
import { useApi } from '../../api/use-api.ts';
import { useDevice } from '../../device/device-services.ts';
import type { Coordinates } from '../../device/map-services.ts';
import { usePermission } from '../../device/use-permission.ts';

const POSITION_STALE_TIME_MS = 60_000;

export function useAtms(options?: { staleTime: number }): UseQueryResult<Atm[]> {
  const api = useApi();
  return useQuery({ ...PERSISTED, ...options, queryKey: ['atms'], queryFn: async () => (await api.listAtms()).items });
}

/** Reads the phone's position if the user has allowed it. The position is neither stored nor sent. */
export function usePosition(): UseQueryResult<Coordinates> {
  const { location } = useDevice();
  return useQuery({
    queryKey: ['position'],
    queryFn: location.getPosition,
    enabled: usePermission('location').status === 'granted',
    networkMode: 'always',
    staleTime: POSITION_STALE_TIME_MS,
    retry: false,
  });
}
