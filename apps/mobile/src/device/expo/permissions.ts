import type { PermissionResponse } from 'expo';
import type { PermissionService, PermissionStatus } from '../permission-service.ts';

type ReadPermission = () => Promise<PermissionResponse>;

export function createPermissionService(
  getPermission: ReadPermission,
  requestPermission: ReadPermission,
): PermissionService {
  // Android can ask again after a first denial. The denial must still be reported when the app regains the focus from
  // the prompt, so that the screen keeps showing the alternative.
  let wasDenied = false;

  // `status` is not used: Android reports `denied` after a one-time grant has ended, although it will ask again.
  function toPermissionStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
    if (granted) {
      return 'granted';
    }
    return canAskAgain && !wasDenied ? 'undetermined' : 'denied';
  }

  return {
    getPermission: async () => toPermissionStatus(await getPermission()),
    async requestPermission() {
      const response = await requestPermission();
      wasDenied = !response.granted;
      return toPermissionStatus(response);
    },
  };
}
