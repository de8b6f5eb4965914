import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScrollHint } from './ScrollHint.tsx';
import { createThemedStyles } from './theme.ts';
import { SIZES } from './tokens.ts';
import { useScrollOverflow } from './use-scroll-overflow.ts';

const MIN_BOTTOM_PADDING = 12;
/** Keeps a focused field's error message visible above the footer. */
const FIELD_CLEARANCE = 48;
/** A footer that would leave less height for the content scrolls with it instead. */
const MIN_CONTENT_HEIGHT = 120;

export interface ScreenProps {
  children: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False if no navigation header covers the top inset. */
  hasHeader?: boolean;
  /** False if `children` include their own list. */
  isScrollable?: boolean;
}

export function Screen({ children, footer, hasHeader = true, isScrollable = true }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hasContentBelow, scrollProps } = useScrollOverflow();
  const [screenHeight, setScreenHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const topPadding = hasHeader ? 0 : insets.top;
  const bottomPadding = Math.max(insets.bottom, MIN_BOTTOM_PADDING);
  const isFooterTooTall = screenHeight > 0 && screenHeight - topPadding - footerHeight < MIN_CONTENT_HEIGHT;
  const isFooterPinned = Boolean(footer) && !(isScrollable && isFooterTooTall);

  const footerView = Boolean(footer) && (
    <View
      style={[styles.footer, !isFooterPinned && styles.scrollingFooter, { paddingBottom: bottomPadding }]}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {footer}
    </View>
  );
  return (
    <View
      style={[styles.screen, { paddingTop: topPadding }]}
      onLayout={(event) => setScreenHeight(event.nativeEvent.layout.height)}
    >
      {isScrollable ? (
        <KeyboardAwareScrollView
          {...scrollProps}
          bottomOffset={(isFooterPinned ? footerHeight : 0) + FIELD_CLEARANCE}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: footer ? 4 : bottomPadding }]}
        >
          {children}
          {!isFooterPinned && footerView}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.content, styles.fixedContent]}>{children}</View>
      )}
      {isFooterPinned && (
        <KeyboardStickyView offset={{ opened: bottomPadding - MIN_BOTTOM_PADDING }}>
          {footerView}
          {isScrollable && hasContentBelow && <ScrollHint />}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: SIZES.screenPadding, paddingTop: 4, gap: 12 },
  fixedContent: { flexBasis: 0, flexShrink: 1 },
  footer: { paddingHorizontal: SIZES.screenPadding, paddingTop: 8, gap: 8, backgroundColor: colors.background },
  scrollingFooter: { marginHorizontal: -SIZES.screenPadding },
}));
