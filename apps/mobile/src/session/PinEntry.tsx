import { PIN_LENGTH } from '@wallet/domain';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';
import { Circle } from '../ui/Circle.tsx';
import { IconCircle } from '../ui/IconCircle.tsx';
import { Keypad, type KeypadKey, type KeyProps } from '../ui/Keypad.tsx';
import { Column, Row } from '../ui/layout.tsx';
import { ShakeView } from '../ui/motion.tsx';
import { Screen } from '../ui/Screen.tsx';
import { Text } from '../ui/Text.tsx';
import { useIsCompact, useTheme } from '../ui/theme.ts';
import { SIZES } from '../ui/tokens.ts';
import { useAnnouncement } from '../ui/use-announcement.ts';

const ICON_SIZE = 60;
const ICON_MARGIN = 20;

/** Takes the free height above the title. It drops its icon if that height is too small, so that the dots stay visible. */
function LockIconSpacer(): ReactNode {
  const [height, setHeight] = useState(0);
  return (
    <View style={styles.topSpacer} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      {height >= ICON_SIZE + ICON_MARGIN && (
        <View style={styles.icon}>
          <IconCircle icon={Lock} tone="primary" size={ICON_SIZE} />
        </View>
      )}
    </View>
  );
}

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
      <Row accessible aria-label={t('pin.progress', { digitCount, total: PIN_LENGTH })} gap={20}>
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
      {/* The placeholder keeps the keys in one position through the steps of a PIN change. */}
      {action ?? <View style={styles.actionPlaceholder} />}
    </>
  );
  return (
    <Screen footer={footer}>
      {children}
      <Column fillsHeight>
        <LockIconSpacer />
        <Column gap={isCompact ? 4 : 8}>
          <Text variant="title" role="heading" align="center">
            {title}
          </Text>
          <Text color="textMuted" align="center">
            {description}
          </Text>
        </Column>
        <ShakeView failure={errorMessage && attemptCount} style={isCompact ? styles.denseProgress : styles.progress}>
          <PinProgress pinStore={pinStore} errorMessage={errorMessage} />
        </ShakeView>
        <View style={styles.bottomSpacer} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actionPlaceholder: { height: SIZES.buttonHeight },
  topSpacer: { flexGrow: 3 },
  bottomSpacer: { flexGrow: 1 },
  icon: { position: 'absolute', bottom: ICON_MARGIN, alignSelf: 'center' },
  progress: { alignItems: 'center', paddingTop: 32, gap: 24 },
  denseProgress: { alignItems: 'center', paddingTop: 16, gap: 12 },
  status: { alignSelf: 'stretch', minHeight: 40 },
});
