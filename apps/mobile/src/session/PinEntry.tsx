import { PIN_LENGTH } from '@wallet/domain';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Circle } from '../ui/Circle.tsx';
import { IconCircle } from '../ui/IconCircle.tsx';
import { Keypad, type KeypadKey, type KeyProps } from '../ui/Keypad.tsx';
import { Column, Row } from '../ui/layout.tsx';
import { Screen } from '../ui/Screen.tsx';
import { Text } from '../ui/Text.tsx';
import { useIsCompact, useTheme } from '../ui/theme.ts';
import { useAnnouncement } from '../ui/use-announcement.ts';

interface PinEntryProps {
  title: string;
  description: string;
  errorMessage: string | null;
  /** Receives each complete PIN. The keypad ignores input until it settles, and then starts again. */
  onComplete: (pin: string) => Promise<void> | void;
  biometricKey?: KeyProps;
  /** Shown below the keypad. */
  action?: ReactNode;
  /** Shown above the title, such as a progress bar. */
  children?: ReactNode;
}

export function PinEntry({
  title,
  description,
  errorMessage,
  onComplete,
  biometricKey,
  action,
  children,
}: PinEntryProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  // A ref, so that two presses within one render cannot both complete the PIN.
  const pinRef = useRef('');
  const [digitCount, setDigitCount] = useState(0);
  useAnnouncement(errorMessage);

  function setPin(pin: string): void {
    pinRef.current = pin;
    setDigitCount(pin.length);
  }

  async function handleKey(key: KeypadKey): Promise<void> {
    if (pinRef.current.length === PIN_LENGTH) {
      return;
    }
    const pin = key === 'delete' ? pinRef.current.slice(0, -1) : pinRef.current + key;
    setPin(pin);
    if (pin.length === PIN_LENGTH) {
      await onComplete(pin);
      setPin('');
    }
  }

  const footer = (
    <>
      <Keypad onKeyPress={(key) => void handleKey(key)} extraKey={biometricKey} />
      {action}
    </>
  );
  return (
    <Screen footer={footer}>
      {children}
      <Column fillsHeight align="center" justify="center" gap={isCompact ? 12 : 24}>
        {!isCompact && <IconCircle icon={Lock} tone="primary" size={60} />}
        <Column gap={8} style={styles.texts}>
          <Text variant="title" role="heading" align="center">
            {title}
          </Text>
          <Text color="textMuted" align="center">
            {description}
          </Text>
        </Column>
        <Row accessible aria-label={t('pin.progress', { digitCount, total: PIN_LENGTH })} gap={20} style={styles.dots}>
          {Array.from({ length: PIN_LENGTH }, (_, index) => (
            <Circle key={index} size={16} color={index < digitCount ? 'primary' : 'border'} />
          ))}
        </Row>
        <Column style={styles.status}>
          {digitCount === PIN_LENGTH ? (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
          ) : (
            <Text variant="label" color="danger" align="center">
              {errorMessage}
            </Text>
          )}
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  texts: { alignSelf: 'stretch' },
  dots: { paddingTop: 12 },
  status: { alignSelf: 'stretch', minHeight: 40 },
});
