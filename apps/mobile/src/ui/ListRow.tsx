import type { ColorName } from '@wallet/presentation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from './layout.tsx';
import { Text } from './Text.tsx';
import { SIZES } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

interface ListRowProps {
  leading: ReactNode;
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  trailing?: ReactNode;
  /** Describes `trailing` in the row's accessible name. */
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
  const content = (
    <>
      {leading}
      <Column fillsWidth>
        <Text weight="semibold">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color={subtitleColor} numberOfLines={onPress && 3}>
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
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
});
