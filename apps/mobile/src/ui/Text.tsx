import type { ColorName } from '@wallet/presentation';
import { memo, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from './theme.ts';
import { FONT_FAMILIES, type FontWeight, TEXT_VARIANTS, type TextVariant } from './tokens.ts';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'right';
  /** Gives all digits one width, for countdowns and columns of amounts. */
  isTabular?: boolean;
  /** Keeps the text on one line by reducing its size. Amounts use it, because they must never wrap or truncate. */
  shrinksToFit?: boolean;
}

/** The test id lets tools that lack `adjustsFontSizeToFit` find this text and measure it. */
const SHRINK_TO_FIT_PROPS = { adjustsFontSizeToFit: true, numberOfLines: 1, testID: 'fitted-text' };

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular,
  shrinksToFit,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const { weight: defaultWeight, maxScale, ...metrics } = TEXT_VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      {...(shrinksToFit && SHRINK_TO_FIT_PROPS)}
      {...props}
      style={[
        metrics,
        { color: colors[color], fontFamily: FONT_FAMILIES[weight ?? defaultWeight], textAlign: align },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
});
