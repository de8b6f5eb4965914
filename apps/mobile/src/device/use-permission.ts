import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useDevice } from './device-services.ts';
import type { PermissionStatus } from './permission-service.ts';

interface Permission {
  /** Undefined until the device has responded. */
  status: PermissionStatus | undefined;
  requestPermission: () => Promise<PermissionStatus>;
}

/** Tracks a permission. It is read again when the app returns to the foreground, for example from Settings. */
export function usePermission(serviceName: 'camera' | 'contacts' | 'location' | 'notifications'): Permission {
  const service = useDevice()[serviceName];
  const queryClient = useQueryClient();
  const queryKey = ['permission', serviceName];
  const { data: status } = useQuery({ queryKey, queryFn: service.getPermission, networkMode: 'always', staleTime: 0 });

  async function requestPermission(): Promise<PermissionStatus> {
    const nextStatus = await service.requestPermission();
    queryClient.setQueryData(queryKey, nextStatus);
    return nextStatus;
  }
  return { status, requestPermission };
}
