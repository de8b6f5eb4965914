import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../api/use-api.ts';
import { useDevice } from '../../device/device-services.ts';
import { useLanguage } from '../../i18n/language.ts';
import { useNotificationSetting } from './use-notification-setting.ts';

/** Keeps the server's push token and language current. As a query, it is retried on reconnect and on focus. */
export function PushRegistration(): null {
  const api = useApi();
  const { notifications } = useDevice();
  const language = useLanguage();
  const { permission, isDeclined } = useNotificationSetting();
  useQuery({
    queryKey: ['pushRegistration', { isDeclined, language }],
    async queryFn({ signal }) {
      const pushToken = isDeclined ? null : await notifications.getPushToken();
      // The setting can change while the token is being fetched.
      if (!signal.aborted) {
        await (pushToken ? api.registerPushToken({ pushToken, language }) : api.removePushToken());
      }
      return null;
    },
    enabled: permission === 'granted',
    staleTime: Infinity,
    gcTime: 0,
  });
  return null;
}
