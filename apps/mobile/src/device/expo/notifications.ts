import type { NotificationData } from '@wallet/api';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationsService } from '../notifications-service.ts';
import { createPermissionService } from './permissions.ts';

/** The server sends every notification to this Android channel. */
const CHANNEL_ID = 'default';

function subscribeToTaps(listener: (data: NotificationData) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    if (response) {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data as NotificationData);
    }
  }
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createNotificationsService(): NotificationsService {
  const projectId = (Constants.expoConfig?.extra?.eas as { projectId?: string } | undefined)?.projectId;
  const isAvailable = Boolean(projectId) && !isRunningInExpoGo();
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
  });
  if (Platform.OS === 'android') {
    // Android shows the permission prompt only once a channel exists.
    void Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Bitcoin Dollar Wallet',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  return {
    ...createPermissionService(Notifications.getPermissionsAsync, Notifications.requestPermissionsAsync),
    isAvailable,
    getPushToken: async () => (await Notifications.getExpoPushTokenAsync({ projectId })).data,
    async unregisterDevice() {
      if (isAvailable) {
        await Notifications.dismissAllNotificationsAsync();
        await Notifications.unregisterForNotificationsAsync();
      }
    },
    subscribeToTaps,
  };
}
