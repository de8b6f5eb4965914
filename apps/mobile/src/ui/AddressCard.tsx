import type { ReactNode } from 'react';
import { Text as NativeText, Platform, StyleSheet } from 'react-native';
import { Card } from './Card.tsx';
import { Column } from './layout.tsx';
import { Text } from './Text.tsx';
import { useTheme } from './theme.ts';

/** A bitcoin address in groups of four characters, whose alternating colors help to compare it. */
export function AddressCard({ label, address }: { label: string; address: string }): ReactNode {
  const { colors } = useTheme();
  const groups = address.match(/.{1,4}/g) ?? [];
  return (
    <Card style={styles.card}>
      <Column accessible aria-label={`${label}: ${groups.join(' ')}`} gap={4}>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text variant="label" style={styles.address}>
          {groups.map((group, index) => (
            <NativeText key={index} style={{ color: index % 2 === 0 ? colors.text : colors.textMuted }}>
              {`${group} `}
            </NativeText>
          ))}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12 },
  address: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
