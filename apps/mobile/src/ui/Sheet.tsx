import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { createThemedStyles } from './theme.ts';
import { SIZES } from './tokens.ts';

interface SheetProps {
  title: string;
  subtitle?: string;
  badge?: ReactNode;
  children: ReactNode;
}

/** The content of a screen that is presented as a native sheet, which takes its height from this content. */
export function Sheet({ title, subtitle, badge, children }: SheetProps): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SIZES.screenPadding);
  return (
    <Column testID="sheet" gap={16} style={[useStyles().sheet, { paddingBottom }]}>
      <Column>
        <Row gap={12}>
          <Text variant="subtitle" role="heading" numberOfLines={2} style={{ flex: 1 }}>
            {title}
          </Text>
          {badge}
        </Row>
        {Boolean(subtitle) && (
          <Text color="textMuted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    paddingHorizontal: SIZES.screenPadding,
    paddingTop: 32,
    backgroundColor: colors.background,
    // In the dark theme, only this edge separates the sheet from the dimmed screen.
    borderTopWidth: 1,
    borderColor: colors.raisedSurface,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
  },
}));
