import { isWeakPin } from '@wallet/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../device/device-services.ts';
import { useErrorMessages } from '../i18n/use-error-messages.ts';
import { PinEntry } from './PinEntry.tsx';

interface NewPinEntryProps {
  /** Saves the confirmed PIN. A rejection is shown, and the entry starts again. */
  onConfirm: (pin: string) => Promise<void>;
  /** True if the user already has a PIN. */
  isReplacement?: boolean;
  children?: ReactNode;
}

/** Asks for a new PIN twice. */
export function NewPinEntry({ onConfirm, isReplacement = false, children }: NewPinEntryProps): ReactNode {
  const { t } = useTranslation();
  const { describeCode, describeError } = useErrorMessages();
  const { haptics } = useDevice();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function restartEntry(message: string | null): void {
    haptics.playFeedback('failure');
    setFirstPin(null);
    setErrorMessage(message);
  }

  async function handleComplete(pin: string): Promise<void> {
    setErrorMessage(null);
    if (pin === firstPin) {
      await onConfirm(pin).then(
        () => haptics.playFeedback('success'),
        (error: unknown) => restartEntry(describeError(error)),
      );
    } else if (firstPin) {
      restartEntry(t('pin.mismatch'));
    } else if (isWeakPin(pin)) {
      restartEntry(describeCode('weak_pin'));
    } else {
      setFirstPin(pin);
    }
  }

  const createTitle = t(isReplacement ? 'pin.replaceTitle' : 'pin.createTitle');
  return (
    <PinEntry
      title={firstPin ? t('pin.confirmTitle') : createTitle}
      description={t(firstPin ? 'pin.confirmDescription' : 'pin.createDescription')}
      errorMessage={errorMessage}
      onComplete={handleComplete}
    >
      {children}
    </PinEntry>
  );
}
