import { type ReactNode, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  FadeIn,
  LinearTransition,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
  ZoomIn,
} from 'react-native-reanimated';
import { MOTION_DURATION_MS } from './tokens.ts';

// Reanimated skips each of these animations while the system's reduced motion setting is on.

const FADE_IN = FadeIn.duration(MOTION_DURATION_MS);
const ZOOM_IN = ZoomIn.duration(MOTION_DURATION_MS);
const LAYOUT_TRANSITION = LinearTransition.duration(MOTION_DURATION_MS);

const SHAKE_OFFSETS = [-10, 10, -6, 0];
const SHAKE_STEP_DURATION_MS = 60;

/** Fades in when it mounts. Change its `key` to replay that. */
export function FadeInView(props: ViewProps): ReactNode {
  return <Animated.View {...props} entering={FADE_IN} />;
}

/** Grows from its center when it mounts. Change its `key` to replay that. */
export function ZoomInView(props: ViewProps): ReactNode {
  return <Animated.View {...props} entering={ZOOM_IN} />;
}

/** Animates each change of its position and size. */
export function LayoutTransitionView(props: ViewProps): ReactNode {
  return <Animated.View {...props} layout={LAYOUT_TRANSITION} />;
}

interface ShakeViewProps extends ViewProps {
  /** Identifies the current failure, such as the error object. Each new truthy value starts one shake. */
  failure: unknown;
}

export function ShakeView({ failure, style, ...props }: ShakeViewProps): ReactNode {
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  useEffect(() => {
    if (failure) {
      offset.set(withSequence(...SHAKE_OFFSETS.map((x) => withTiming(x, { duration: SHAKE_STEP_DURATION_MS }))));
    }
  }, [failure, offset]);
  return <Animated.View {...props} style={[style, shakeStyle]} />;
}
