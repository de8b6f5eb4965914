import type { ColorName } from '@wallet/presentation';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { allowAddressWrap } from './allow-address-wrap.ts';
import { Icon } from './Icon.tsx';
import { Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';
import { useCopyText } from './use-copy-text.ts';

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  icon?: LucideIcon;
  onPress?: () => void;
}

/** A label and its value. A value that does not fit beside the label moves below it. */
export function DetailRow({ label, value, valueColor, icon, onPress }: DetailRowProps): ReactNode {
  const accessibleName = `${label}: ${value}`;
  const content = (
    <>
      <Text variant="label" weight="regular" color="textMuted">
        {label}
      </Text>
      <Row gap={8} style={styles.value}>
        <Text variant="label" color={valueColor} style={styles.value}>
          {allowAddressWrap(value)}
        </Text>
        {icon && <Icon icon={icon} size={16} color={valueColor} />}
      </Row>
    </>
  );
  return onPress ? (
    <Touchable label={accessibleName} onPress={onPress} hitSlop={4} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={accessibleName} style={styles.row}>
      {content}
    </View>
  );
}

/** Shows the ends of a long identifier, and copies all of it when pressed. */
export function CopyableRow({ label, value }: { label: string; value: string }): ReactNode {
  const { isCopied, copyText } = useCopyText(value);
  const shortValue = value.length > 16 ? `${value.slice(0, 6)}…${value.slice(-4)}` : value;
  return <DetailRow label={label} value={shortValue} icon={isCopied ? Check : Copy} onPress={copyText} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 40,
    paddingVertical: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  value: { flexShrink: 1, minWidth: 0 },
});
