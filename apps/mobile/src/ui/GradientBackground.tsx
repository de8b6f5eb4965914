import { useIsFocused } from '@react-navigation/native';
import { RING_PATTERN_PATH, RING_PATTERN_SIZE, type Theme } from '@wallet/presentation';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { memo, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from './theme.ts';

/** Concentric wavy rings, centered on the parent's center unless `style` gives another `left` and `top`. */
export const RingPattern = memo(function RingPattern({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.rings, style]}>
      <Svg width={RING_PATTERN_SIZE} height={RING_PATTERN_SIZE}>
        <Path d={RING_PATTERN_PATH} fill="none" stroke={colors.white} strokeOpacity={0.14} strokeWidth={0.8} />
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
    marginLeft: -RING_PATTERN_SIZE / 2,
    marginTop: -RING_PATTERN_SIZE / 2,
    pointerEvents: 'none',
  },
});
