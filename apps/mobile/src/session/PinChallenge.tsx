import { hasErrorCode } from '@wallet/api';
import { PIN_LOCKOUT_MINUTES } from '@wallet/domain';
import { formatCountdown } from '@wallet/presentation';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsBefore, useRemainingSeconds } from '../api/countdown.ts';
import { useErrorMessages } from '../i18n/use-error-messages.ts';
import { Button } from '../ui/Button.tsx';
import type { KeyProps } from '../ui/Keypad.tsx';
import { Column } from '../ui/layout.tsx';
import { Screen } from '../ui/Screen.tsx';
import { StatusView } from '../ui/StatusView.tsx';
import { Text } from '../ui/Text.tsx';
import { PinEntry } from './PinEntry.tsx';
import { useSetRecoveryType } from './session-store.ts';

function LockoutCountdown({ lockedUntil }: { lockedUntil: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column align="center">
      <Text variant="caption" weight="semibold" color="textMuted">
        {t('pin.retryIn')}
      </Text>
      <Text variant="amount" role="timer" isTabular>
        {formatCountdown(useRemainingSeconds(lockedUntil))}
      </Text>
    </Column>
  );
}

export interface PinChallengeProps {
  description: string;
  /** The failure of the last attempt. */
  error: unknown;
  onComplete: (pin: string) => Promise<void>;
  biometricKey?: KeyProps;
}

/** Asks for the existing PIN, or shows the lockout that `error` reports until it ends. */
export function PinChallenge({ error, ...entryProps }: PinChallengeProps): ReactNode {
  const { t } = useTranslation();
  const { describeError } = useErrorMessages();
  const lockedUntil = hasErrorCode(error, 'account_locked') ? error.details.lockedUntil : undefined;
  const isLocked = useIsBefore(lockedUntil);
  const resetMessage = hasErrorCode(error, 'pin_reset_required') ? error.message : null;
  const setRecoveryType = useSetRecoveryType();
  const resetButton = (
    <Button
      variant={resetMessage ? 'primary' : 'link'}
      label={t(resetMessage ? 'recovery.forgotPin.action' : 'recovery.forgotPin.link')}
      onPress={() => setRecoveryType('forgotPin')}
    />
  );

  if (isLocked || resetMessage) {
    return (
      <Screen footer={resetButton}>
        <StatusView
          icon={Lock}
          tone="danger"
          title={t('pin.lockedTitle')}
          description={resetMessage ?? t('pin.lockedDescription', { minutes: PIN_LOCKOUT_MINUTES })}
        >
          {lockedUntil !== undefined && <LockoutCountdown lockedUntil={lockedUntil} />}
        </StatusView>
      </Screen>
    );
  }
  return (
    <PinEntry
      {...entryProps}
      title={t('pin.enterTitle')}
      errorMessage={lockedUntil ? null : describeError(error)}
      action={resetButton}
    />
  );
}
