import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text.tsx';
import { SIZES } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

/** A short action inside a row, such as "See all" or "Paste". */
export function TextButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} style={styles.target}>
      <Text variant="label" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
