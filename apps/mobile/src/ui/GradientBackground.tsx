import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { memo, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from './theme.ts';
import type { Theme } from './tokens.ts';

const RING_COUNT = 22;
const POINT_COUNT = 180;
const PATTERN_SIZE = 680;

function buildRingPath(ringIndex: number): string {
  const points = Array.from({ length: POINT_COUNT }, (_, pointIndex) => {
    const angle = (2 * Math.PI * pointIndex) / POINT_COUNT;
    const deviation = 0.05 * Math.sin(7 * angle + ringIndex * 0.3) + 0.014 * Math.sin(13 * angle - ringIndex * 0.4);
    const radius = (104 + ringIndex * 9.5) * (1 + deviation);
    return `${(PATTERN_SIZE / 2 + radius * Math.cos(angle)).toFixed(1)} ${(PATTERN_SIZE / 2 + radius * Math.sin(angle)).toFixed(1)}`;
  });
  return `M${points.join('L')}Z`;
}

const RINGS_PATH = Array.from({ length: RING_COUNT }, (_, ringIndex) => buildRingPath(ringIndex)).join('');

/** Concentric wavy rings, centered on the parent's center unless `style` gives another `left` and `top`. */
export const RingPattern = memo(function RingPattern({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.rings, style]}>
      <Svg width={PATTERN_SIZE} height={PATTERN_SIZE}>
        <Path d={RINGS_PATH} fill="none" stroke={colors.white} strokeOpacity={0.14} strokeWidth={0.8} />
      </Svg>
    </View>
  );
});

interface GradientBackgroundProps {
  gradient: keyof Theme['gradients'];
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A gradient that extends under the status bar, which it turns light while its screen is focused. */
export function GradientBackground({ gradient, style, children }: GradientBackgroundProps): ReactNode {
  const isFocused = useIsFocused();
  return (
    <LinearGradient
      colors={useTheme().gradients[gradient]}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={[styles.gradient, style]}
    >
      {isFocused && <StatusBar style="light" />}
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  gradient: { overflow: 'hidden' },
  rings: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    marginLeft: -PATTERN_SIZE / 2,
    marginTop: -PATTERN_SIZE / 2,
    pointerEvents: 'none',
  },
});
