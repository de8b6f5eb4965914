import { PIN_LENGTH } from '@wallet/domain';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';
import { Circle } from '../ui/Circle.tsx';
import { IconCircle } from '../ui/IconCircle.tsx';
import { Keypad, type KeypadKey, type KeyProps } from '../ui/Keypad.tsx';
import { Column, Row } from '../ui/layout.tsx';
import { ShakeView } from '../ui/motion.tsx';
import { Screen } from '../ui/Screen.tsx';
import { Text } from '../ui/Text.tsx';
import { useIsCompact, useTheme } from '../ui/theme.ts';
import { useAnnouncement } from '../ui/use-announcement.ts';

/** The only part of the screen that a key press renders. */
function PinProgress({
  pinStore,
  errorMessage,
}: {
  pinStore: StoreApi<string>;
  errorMessage: string | null;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const digitCount = useStore(pinStore, (pin) => pin.length);
  return (
    <>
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
    </>
  );
}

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
  const isCompact = useIsCompact();
  // A store changes at once, so two presses within one render cannot both complete the PIN.
  const [pinStore] = useState(() => createStore<string>(() => ''));
  const [attemptCount, setAttemptCount] = useState(0);
  useAnnouncement(errorMessage);

  async function handleKey(key: KeypadKey): Promise<void> {
    const previousPin = pinStore.getState();
    if (previousPin.length === PIN_LENGTH) {
      return;
    }
    const pin = key === 'delete' ? previousPin.slice(0, -1) : previousPin + key;
    pinStore.setState(pin);
    if (pin.length === PIN_LENGTH) {
      await onComplete(pin);
      pinStore.setState('');
      setAttemptCount((count) => count + 1);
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
        <ShakeView failure={errorMessage && attemptCount} style={[styles.progress, { gap: isCompact ? 12 : 24 }]}>
          <PinProgress pinStore={pinStore} errorMessage={errorMessage} />
        </ShakeView>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  texts: { alignSelf: 'stretch' },
  progress: { alignSelf: 'stretch', alignItems: 'center' },
  dots: { paddingTop: 12 },
  status: { alignSelf: 'stretch', minHeight: 40 },
});
