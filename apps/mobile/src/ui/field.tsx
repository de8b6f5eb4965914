import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Text } from './Text.tsx';
import { createThemedStyles } from './theme.ts';
import { SIZES } from './tokens.ts';

export function FieldLabel({ label }: { label: string }): ReactNode {
  return (
    <Text variant="caption" weight="semibold" color="textMuted">
      {label}
    </Text>
  );
}

/** Returns the style of the rounded box around a field's value. */
export function useFieldStyle({
  isFocused,
  isInvalid,
}: Record<'isFocused' | 'isInvalid', boolean>): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.field, isFocused && styles.focused, isInvalid && styles.invalid];
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: SIZES.fieldRadius,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    paddingHorizontal: 14,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
