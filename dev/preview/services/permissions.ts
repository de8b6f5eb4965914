import type { PermissionService, PermissionStatus } from '@wallet/mobile/src/device/permission-service.ts';
import { tabStorage } from './tab-storage.ts';

const KEY_PREFIX = 'permission:';

/** A confirmation dialog stands in for the system's prompt, which also appears only once. */
export function createPermissionService(name: string): PermissionService {
  async function getPermission(): Promise<PermissionStatus> {
    return ((await tabStorage.getItem(KEY_PREFIX + name)) ?? 'undetermined') as PermissionStatus;
  }
  return {
    getPermission,
    async requestPermission() {
      if ((await getPermission()) === 'undetermined') {
        await tabStorage.setItem(
          KEY_PREFIX + name,
          window.confirm(`Allow access to your ${name}?`) ? 'granted' : 'denied',
        );
      }
      return getPermission();
    },
  };
}

/** Stands in for the phone's Settings app. */
export async function resetPermissions(): Promise<void> {
  if (window.confirm('Settings\n\nReset the permissions and restart the app?')) {
    await Promise.all(
      Object.keys(sessionStorage)
        .filter((key) => key.startsWith(KEY_PREFIX))
        .map(tabStorage.removeItem),
    );
    window.location.reload();
  }
}
