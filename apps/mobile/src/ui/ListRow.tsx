import type { ColorName } from '@wallet/presentation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { allowAddressWrap } from './allow-address-wrap.ts';
import { Column, Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { useHasLargeText } from './theme.ts';
import { SIZES } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

interface ListRowProps {
  leading: ReactNode;
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  trailing?: ReactNode;
  /** Describes a `trailing` that has text, in the row's accessible name. Large text moves it below the subtitle. */
  trailingLabel?: string;
  onPress?: () => void;
}

/** A row with an icon or avatar. A pressable row truncates its subtitle, since the screen that it opens shows all of it. */
export function ListRow({
  leading,
  title,
  subtitle,
  subtitleColor = 'textMuted',
  trailing,
  trailingLabel,
  onPress,
}: ListRowProps): ReactNode {
  const isStacked = useHasLargeText() && trailingLabel !== undefined;
  const content = (
    <>
      {leading}
      <Column fillsWidth>
        <Text weight="semibold">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color={subtitleColor} numberOfLines={onPress && 3}>
            {subtitle && allowAddressWrap(subtitle)}
          </Text>
        )}
        {isStacked && <Row style={styles.stackedTrailing}>{trailing}</Row>}
      </Column>
      {!isStacked && trailing}
    </>
  );
  return onPress ? (
    <Touchable label={[title, subtitle, trailingLabel].filter(Boolean).join(', ')} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.rowHeight, paddingVertical: 8, flexDirection: 'row', alignItems: 'center', gap: 12 },
  stackedTrailing: { paddingTop: 4 },
});
