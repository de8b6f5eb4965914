import type { PermissionResponse } from 'expo';
import type { PermissionService, PermissionStatus } from '../permission-service.ts';

type ReadPermission = () => Promise<PermissionResponse>;

// Android can ask again after a first denial. The denial must still be reported when the app regains the focus from
// the prompt, so that the screen keeps showing the alternative. Each permission is identified by its request function.
const deniedRequests = new Set<ReadPermission>();

/** Call this before Settings opens, where "Ask every time" makes a denied permission requestable again. */
export function clearDenials(): void {
  deniedRequests.clear();
}

export function createPermissionService(
  getPermission: ReadPermission,
  requestPermission: ReadPermission,
): PermissionService {
  // `status` is not used: Android reports `denied` after a one-time grant has ended, although it will ask again.
  function toPermissionStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
    if (granted) {
      return 'granted';
    }
    return canAskAgain && !deniedRequests.has(requestPermission) ? 'undetermined' : 'denied';
  }

  return {
    getPermission: async () => toPermissionStatus(await getPermission()),
    async requestPermission() {
      const response = await requestPermission();
      if (response.granted) {
        deniedRequests.delete(requestPermission);
      } else {
        deniedRequests.add(requestPermission);
      }
      return toPermissionStatus(response);
    },
  };
}
