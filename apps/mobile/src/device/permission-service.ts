export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface PermissionService {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
}
