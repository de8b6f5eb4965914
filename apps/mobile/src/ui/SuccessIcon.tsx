import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Circle } from './Circle.tsx';
import { Icon } from './Icon.tsx';
import { MOTION_DURATION_MS } from './tokens.ts';

export function SuccessIcon(): ReactNode {
  return (
    <Circle size={104} color="successTint">
      <Animated.View entering={ZoomIn.duration(MOTION_DURATION_MS)}>
        <Circle size={72} color="success">
          <Icon icon={Check} size={36} color="background" strokeWidth={2.5} />
        </Circle>
      </Animated.View>
    </Circle>
  );
}
