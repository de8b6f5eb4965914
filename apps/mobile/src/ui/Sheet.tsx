import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from './layout.tsx';
import { Text } from './Text.tsx';
import { useTheme } from './theme.ts';
import { SIZES } from './tokens.ts';

/** The content of a screen that is presented as a native sheet, which takes its height from this content. */
export function Sheet({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SIZES.screenPadding);
  const backgroundColor = useTheme().colors.background;
  return (
    <Column
      testID="sheet"
      gap={16}
      style={{ paddingHorizontal: SIZES.screenPadding, paddingTop: 32, paddingBottom, backgroundColor }}
    >
      <Text variant="subtitle" role="heading">
        {title}
      </Text>
      {children}
    </Column>
  );
}
