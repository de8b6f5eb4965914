import { normalizeInput, SIGN_IN_CODE_LENGTH } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { createThemedStyles, useTheme } from '../../ui/theme.ts';
import { SIZES } from '../../ui/tokens.ts';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One box per digit, under a single transparent input, so that autofill and paste work as in any field. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDark } = useTheme();
  return (
    <View>
      <Row aria-hidden gap={8}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.box, index === code.length && styles.activeBox, isInvalid && styles.invalidBox]}
          >
            <Text variant="title" weight="semibold">
              {code[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('signIn.codeLabel')}
        value={code}
        onChangeText={(text) => onChange(normalizeInput(text).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
        autoFocus
        caretHidden
        inputMode="numeric"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
        selectionColor="transparent"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZES.fieldRadius,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  activeBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.transparent },
}));
