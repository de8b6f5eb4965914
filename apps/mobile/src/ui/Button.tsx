import type { ColorName } from '@wallet/presentation';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { useHasLargeText, useTheme } from './theme.ts';
import { PRESS_DURATION_MS, SIZES, TONES } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

const AnimatedTouchable = Animated.createAnimatedComponent(Touchable);
const PRESSED_SCALE = 0.97;

interface ButtonColors {
  foreground: ColorName;
  background: ColorName;
}

const DISABLED: ButtonColors = { foreground: 'textMuted', background: 'surface' };
const DISABLED_LINK: ButtonColors = { ...DISABLED, background: 'transparent' };
const DISABLED_ON_GRADIENT: ButtonColors = { foreground: 'onGradientMuted', background: 'gradientSurface' };

const VARIANT_COLORS = {
  primary: { enabled: TONES.solid, disabled: DISABLED },
  secondary: { enabled: TONES.neutral, disabled: DISABLED },
  danger: { enabled: { foreground: 'danger', background: 'surface' }, disabled: DISABLED },
  link: { enabled: { foreground: 'primary', background: 'transparent' }, disabled: DISABLED_LINK },
  dangerLink: { enabled: { foreground: 'danger', background: 'transparent' }, disabled: DISABLED_LINK },
  secondaryOnGradient: { enabled: TONES.onGradient, disabled: DISABLED_ON_GRADIENT },
  onPaidGradient: { enabled: { foreground: 'darkGreen', background: 'white' }, disabled: DISABLED_ON_GRADIENT },
  onGradient: { enabled: { foreground: 'navy', background: 'white' }, disabled: DISABLED_ON_GRADIENT },
  linkOnGradient: { enabled: { foreground: 'white', background: 'transparent' }, disabled: DISABLED_ON_GRADIENT },
} satisfies Record<string, { enabled: ButtonColors; disabled: ButtonColors }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Shares a row with its siblings: equally, or at large text by label width, so that the labels keep one size. */
  fillsWidth?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  fillsWidth,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant][isDisabled ? 'disabled' : 'enabled'];
  const rowStyle = useHasLargeText() ? styles.proportionalWidth : styles.equalWidth;
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedTouchable
      label={label}
      onPress={onPress}
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, { duration: PRESS_DURATION_MS }))}
      onPressOut={() => scale.set(withTiming(1, { duration: PRESS_DURATION_MS }))}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, { backgroundColor: colors[background] }, fillsWidth && rowStyle, scaleStyle]}
      pressedStyle={styles.pressed}
    >
      {isBusy ? <ActivityIndicator color={colors[foreground]} /> : icon && <Icon icon={icon} color={foreground} />}
      <Text weight="semibold" color={foreground} shrinksToFit style={styles.label}>
        {label}
      </Text>
    </AnimatedTouchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.buttonHeight,
    borderRadius: SIZES.pillRadius,
    paddingHorizontal: 28,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  pressed: { opacity: 0.8 },
  equalWidth: { flex: 1, paddingHorizontal: 12 },
  proportionalWidth: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 12 },
  label: { flexShrink: 1 },
});
