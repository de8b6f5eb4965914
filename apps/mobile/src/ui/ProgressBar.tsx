import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles } from './theme.ts';
import { MOTION_DURATION_MS } from './tokens.ts';

/** A decorative bar filled to `fraction`, from 0 to 1. The text beside it states the same progress. */
export function ProgressBar({ fraction }: { fraction: number }): ReactNode {
  const styles = useStyles();
  const widthPercent = 100 * Math.min(Math.max(fraction, 0), 1);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${widthPercent}%` as const, { duration: MOTION_DURATION_MS }),
  }));
  return (
    <View aria-hidden style={styles.track}>
      <Animated.View style={[styles.fill, widthStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 4, borderRadius: 2, backgroundColor: colors.border },
  fill: { height: 4, borderRadius: 2, backgroundColor: colors.primary },
}));
