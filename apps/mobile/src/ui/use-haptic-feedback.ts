import { useEffect } from 'react';
import { type HapticFeedback, useDevice } from '../device/device-services.ts';

/** Plays `feedback` when it appears or changes. */
export function useHapticFeedback(feedback: HapticFeedback | undefined): void {
  const { haptics } = useDevice();
  useEffect(() => {
    if (feedback) {
      haptics.playFeedback(feedback);
    }
  }, [feedback, haptics]);
}
