import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './layout.tsx';
import { Text } from './Text.tsx';
import { useHasLargeText } from './theme.ts';

interface RowAmountProps {
  amount: string;
  secondaryAmount?: string | null;
  isIncoming?: boolean;
  /** True if the money did not move, or has all been returned. */
  isStruck?: boolean;
}

/** The amounts at the end of a `ListRow`, or with large text below its subtitle. */
export function RowAmount({ amount, secondaryAmount, isIncoming, isStruck }: RowAmountProps): ReactNode {
  const color = isIncoming ? 'success' : 'text';
  const hasLargeText = useHasLargeText();
  const align = hasLargeText ? undefined : 'right';
  return (
    <Column style={hasLargeText ? styles.belowSubtitle : styles.atEnd}>
      <Text
        weight="semibold"
        color={isStruck ? 'textMuted' : color}
        align={align}
        isTabular
        shrinksToFit
        style={isStruck && styles.struck}
      >
        {amount}
      </Text>
      {Boolean(secondaryAmount) && (
        <Text variant="caption" color="textMuted" align={align} isTabular shrinksToFit>
          {secondaryAmount}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  atEnd: { maxWidth: '36%' },
  belowSubtitle: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
});
