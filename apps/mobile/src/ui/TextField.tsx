import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { FieldLabel, useFieldStyle } from './field.tsx';
import { Column } from './layout.tsx';
import { ErrorMessage } from './messages.tsx';
import { createThemedStyles, useTheme } from './theme.ts';
import { FONT_FAMILIES, TEXT_VARIANTS } from './tokens.ts';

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
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const fieldStyle = useFieldStyle({ isFocused, isInvalid: Boolean(errorMessage) });
  return (
    <Column gap={8}>
      {!hidesLabel && <FieldLabel label={label} />}
      <View style={fieldStyle}>
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={TEXT_VARIANTS.body.maxScale}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
        />
        {trailing}
      </View>
      <ErrorMessage message={errorMessage} />
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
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
