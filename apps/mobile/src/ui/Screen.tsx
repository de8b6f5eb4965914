import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScrollHint } from './ScrollHint.tsx';
import { createThemedStyles } from './theme.ts';
import { SIZES } from './tokens.ts';
import { useScrollOverflow } from './use-scroll-overflow.ts';

const MIN_BOTTOM_PADDING = 12;
const PADDING_ABOVE_FOOTER = 4;
/** Keeps a focused field's error message visible above the footer. */
const FIELD_CLEARANCE = 48;
/** A footer that would leave less height for the content is limited in height and scrolls. */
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

interface FooterProps {
  maxHeight: number | undefined;
  bottomPadding: number;
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

/** If it exceeds `maxHeight`, it scrolls and starts at its end, where the main action is. */
function Footer({ maxHeight, bottomPadding, onHeightChange, children }: FooterProps): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollToEnd = (): void => scrollViewRef.current?.scrollToEnd({ animated: false });
  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="always"
      style={[styles.footer, { maxHeight }]}
      contentContainerStyle={[styles.footerContent, { paddingBottom: bottomPadding }]}
      onContentSizeChange={scrollToEnd}
      onLayout={(event) => {
        onHeightChange(event.nativeEvent.layout.height);
        scrollToEnd();
      }}
    >
      {children}
    </ScrollView>
  );
}

export function Screen({ children, footer, hasHeader = true, isScrollable = true }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const { hasContentBelow, scrollProps } = useScrollOverflow(PADDING_ABOVE_FOOTER);
  const [screenHeight, setScreenHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const topPadding = hasHeader ? 0 : insets.top;
  const bottomPadding = Math.max(insets.bottom, MIN_BOTTOM_PADDING);
  const maxFooterHeight = isScrollable && screenHeight > 0 ? screenHeight - topPadding - MIN_CONTENT_HEIGHT : undefined;

  return (
    <View
      style={[styles.screen, { paddingTop: topPadding }]}
      onLayout={(event) => setScreenHeight(event.nativeEvent.layout.height)}
    >
      {isScrollable ? (
        <KeyboardAwareScrollView
          {...scrollProps}
          bottomOffset={(footer ? footerHeight : 0) + FIELD_CLEARANCE * fontScale}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: footer ? PADDING_ABOVE_FOOTER : bottomPadding }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.content, styles.fixedContent]}>{children}</View>
      )}
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: bottomPadding - MIN_BOTTOM_PADDING }}>
          <Footer maxHeight={maxFooterHeight} bottomPadding={bottomPadding} onHeightChange={setFooterHeight}>
            {footer}
          </Footer>
          {isScrollable && hasContentBelow && <ScrollHint />}
          {!isScrollable && <View style={styles.footerDivider} />}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: SIZES.screenPadding, paddingTop: 4, gap: 12 },
  fixedContent: { flexBasis: 0, flexShrink: 1 },
  footer: { flexGrow: 0, flexShrink: 0, backgroundColor: colors.background },
  footerDivider: { position: 'absolute', top: 0, left: 0, right: 0, height: 1, backgroundColor: colors.border },
  footerContent: { paddingHorizontal: SIZES.screenPadding, paddingTop: 8, gap: 8 },
}));
