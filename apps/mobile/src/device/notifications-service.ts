import type { NotificationData } from '@wallet/api';
import type { PermissionService } from './permission-service.ts';

export interface NotificationsService extends PermissionService {
  /** False in a build that cannot receive push notifications. */
  isAvailable: boolean;
  getPushToken: () => Promise<string>;
  /** Invalidates the device's push token and dismisses the delivered notifications. */
  unregisterDevice: () => Promise<void>;
  /** `listener` receives each tap once, starting with the last one that occurred while nothing was subscribed. */
  subscribeToTaps: (listener: (data: NotificationData) => void) => () => void;
}
