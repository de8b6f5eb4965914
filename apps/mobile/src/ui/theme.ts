import { DARK_THEME, LIGHT_THEME, type Theme } from '@wallet/presentation';
import { createContext, use } from 'react';
import { type StyleSheet, useWindowDimensions } from 'react-native';

const COMPACT_WINDOW_HEIGHT = 700;
const LARGE_FONT_SCALE = 1.5;

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds the styles for both themes once, and returns a hook that selects the current ones. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = buildStyles(LIGHT_THEME);
  const darkStyles = buildStyles(DARK_THEME);
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

/** Returns true if the system's text size leaves no room for two texts side by side. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

/** Returns true on a short phone, where a keypad leaves no room for decoration. */
export function useIsCompact(): boolean {
  return useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
}
