import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from './theme.ts';
import { SIZES } from './tokens.ts';

const MIN_BOTTOM_PADDING = 12;
/** Keeps a focused field's error message visible above the footer. */
const FIELD_CLEARANCE = 48;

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
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = Math.max(insets.bottom, MIN_BOTTOM_PADDING);

  return (
    <View style={[styles.screen, !hasHeader && { paddingTop: insets.top }]}>
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FIELD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: footer ? 4 : bottomPadding }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.content, styles.fixedContent]}>{children}</View>
      )}
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: bottomPadding - MIN_BOTTOM_PADDING }}>
          <View
            style={[styles.footer, { paddingBottom: bottomPadding }]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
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
}));
