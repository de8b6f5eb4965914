import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './layout.tsx';
import { Text } from './Text.tsx';

interface RowAmountProps {
  amount: string;
  secondaryAmount?: string | null;
  isIncoming?: boolean;
  /** True if the money did not move, or has all been returned. */
  isStruck?: boolean;
}

/** The amounts at the end of a `ListRow`. */
export function RowAmount({ amount, secondaryAmount, isIncoming, isStruck }: RowAmountProps): ReactNode {
  const color = isIncoming ? 'success' : 'text';
  return (
    <Column style={styles.amounts}>
      <Text
        weight="semibold"
        color={isStruck ? 'textMuted' : color}
        align="right"
        isTabular
        shrinksToFit
        style={isStruck && styles.struck}
      >
        {amount}
      </Text>
      {Boolean(secondaryAmount) && (
        <Text variant="caption" color="textMuted" align="right" isTabular shrinksToFit>
          {secondaryAmount}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ amounts: { maxWidth: '36%' }, struck: { textDecorationLine: 'line-through' } });
