import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { createThemedStyles } from './theme.ts';
import { SIZES } from './tokens.ts';

/** The strip of the previous screen that stays visible, so that a tap there can dismiss the sheet. */
const MIN_TOP_MARGIN = 24;

interface SheetProps {
  title: string;
  subtitle?: string;
  badge?: ReactNode;
  children: ReactNode;
}

/** The content of a screen that is presented as a native sheet. It sets the sheet's height, and scrolls if it must. */
export function Sheet({ title, subtitle, badge, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - insets.top - MIN_TOP_MARGIN;
  return (
    <ScrollView
      role="dialog"
      nestedScrollEnabled
      alwaysBounceVertical={false}
      style={[styles.sheet, { maxHeight }]}
      contentContainerStyle={[styles.content, { paddingBottom: Math.max(insets.bottom, SIZES.screenPadding) }]}
    >
      <Column>
        <Row wraps justify="space-between" style={styles.titleRow}>
          <Text variant="subtitle" role="heading" style={styles.title}>
            {title}
          </Text>
          {badge}
        </Row>
        {Boolean(subtitle) && <Text color="textMuted">{subtitle}</Text>}
      </Column>
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    flexGrow: 0,
    flexShrink: 0,
    backgroundColor: colors.background,
    // In the dark theme, only this edge separates the sheet from the dimmed screen.
    borderTopWidth: 1,
    borderColor: colors.raisedSurface,
    borderTopLeftRadius: SIZES.sheetRadius,
    borderTopRightRadius: SIZES.sheetRadius,
  },
  content: { paddingHorizontal: SIZES.screenPadding, paddingTop: 32, gap: 16 },
  titleRow: { columnGap: 12, rowGap: 4, paddingBottom: 4 },
  title: { maxWidth: '100%' },
}));
