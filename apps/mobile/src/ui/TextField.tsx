import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { Column, Row } from './layout.tsx';
import { ErrorMessage } from './messages.tsx';
import { Text } from './Text.tsx';
import { createThemedStyles, useTheme } from './theme.ts';
import { FONT_FAMILIES, SIZES, TEXT_VARIANTS } from './tokens.ts';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Uses `label` only as the accessible name, as in a search field. */
  hidesLabel?: boolean;
  errorMessage?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hidesLabel,
  errorMessage,
  leading,
  trailing,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap={8}>
      {!hidesLabel && (
        <Text variant="caption" weight="semibold" color="textMuted">
          {label}
        </Text>
      )}
      <Row gap={12} style={[styles.field, isFocused && styles.focused, Boolean(errorMessage) && styles.invalid]}>
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={TEXT_VARIANTS.body.maxScale}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
        />
        {trailing}
      </Row>
      <ErrorMessage message={errorMessage} />
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    borderRadius: SIZES.fieldRadius,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    paddingHorizontal: 14,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: 0,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
}));
