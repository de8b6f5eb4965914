import type { PermissionResponse } from 'expo';
import type { PermissionService, PermissionStatus } from '../permission-service.ts';

type ReadPermission = () => Promise<PermissionResponse>;

function toPermissionStatus({ status }: PermissionResponse): PermissionStatus {
  return status;
}

export function createPermissionService(
  getPermission: ReadPermission,
  requestPermission: ReadPermission,
): PermissionService {
  return {
    getPermission: () => getPermission().then(toPermissionStatus),
    requestPermission: () => requestPermission().then(toPermissionStatus),
  };
}
