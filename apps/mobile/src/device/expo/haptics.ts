import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { HapticFeedback } from '../device-services.ts';

export function playFeedback(feedback: HapticFeedback): void {
  if (feedback === 'key') {
    void selectionAsync();
  } else {
    void notificationAsync(feedback === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error);
  }
}
