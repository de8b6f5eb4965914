import type { Currency } from '@wallet/domain';
import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { Text } from '../../ui/Text.tsx';
import { useIsCompact, useTheme } from '../../ui/theme.ts';
import { formatAmountText } from './amount-text.ts';

/** The large amount above the keypad. */
export function AmountDisplay({ text, unit }: { text: string; unit: Currency }): ReactNode {
  const variant = useIsCompact() ? 'amount' : 'display';
  const { typed, remainder } = formatAmountText(text, unit);
  return (
    <Text variant={variant} align="center" aria-live="polite" shrinksToFit style={{ alignSelf: 'stretch' }}>
      {typed}
      <NativeText style={{ color: useTheme().colors.textMuted }}>{remainder}</NativeText>
    </Text>
  );
}
