import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import type { HapticFeedback } from '../device-services.ts';

const EFFECTS: Record<HapticFeedback, () => Promise<void>> = {
  // On Android, `selectionAsync` drives the vibrator directly and ignores the user's touch feedback setting.
  key: Platform.OS === 'android' ? () => performAndroidHapticsAsync(AndroidHaptics.Keyboard_Tap) : selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  failure: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playFeedback(feedback: HapticFeedback): void {
  // Each effect only repeats what the screen shows, so a phone that cannot play it needs no handling.
  EFFECTS[feedback]().catch(() => undefined);
}
