import { useDevice } from '../../device/device-services.ts';
import type { PermissionStatus } from '../../device/permission-service.ts';
import { usePermission } from '../../device/use-permission.ts';
import { usePreference } from '../../state/preferences.ts';

interface NotificationSetting {
  /** Undefined until the device has responded. */
  permission: PermissionStatus | 'unavailable' | undefined;
  isDeclined: boolean;
  /** Turning notifications on also asks for the system's permission. */
  setIsOn: (isOn: boolean) => void;
}

export function useNotificationSetting(): NotificationSetting {
  const { isAvailable } = useDevice().notifications;
  const { status, requestPermission } = usePermission('notifications');
  const [isDeclined, setIsDeclined] = usePreference('areNotificationsDeclined');
  return {
    permission: isAvailable ? status : 'unavailable',
    isDeclined,
    setIsOn(isOn) {
      setIsDeclined(!isOn);
      if (isOn) {
        void requestPermission();
      }
    },
  };
}
