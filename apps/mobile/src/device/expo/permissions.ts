import type { PermissionResponse } from 'expo';
import type { PermissionService, PermissionStatus } from '../permission-service.ts';

type ReadPermission = () => Promise<PermissionResponse>;

/** Android reports `denied` after a one-time grant has ended, although it will show the prompt again. */
function toPermissionStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

export function createPermissionService(
  getPermission: ReadPermission,
  requestPermission: ReadPermission,
): PermissionService {
  return {
    getPermission: () => getPermission().then(toPermissionStatus),
    requestPermission: async () => ((await requestPermission()).granted ? 'granted' : 'denied'),
  };
}
