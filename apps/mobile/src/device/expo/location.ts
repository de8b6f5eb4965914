import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { LocationService } from '../map-services.ts';
import { createPermissionService } from './permissions.ts';

const MAX_POSITION_AGE_MS = 2 * 60_000;

export const location: LocationService = {
  ...createPermissionService(getForegroundPermissionsAsync, requestForegroundPermissionsAsync),
  async getPosition() {
    const { coords } =
      (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      // The position is read again at each return to the foreground, so Android's settings dialog would keep reopening.
      (await getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
