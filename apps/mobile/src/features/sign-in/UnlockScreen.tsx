import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import { useDevice } from '../../device/device-services.ts';
import { PinChallenge } from '../../session/PinChallenge.tsx';
import { useHelpHeaderButton } from '../support/index.ts';
import { useFinishSignIn } from './use-finish-sign-in.tsx';

export function UnlockScreen(): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const { haptics } = useDevice();
  const { finishSignIn, biometricsOffer } = useFinishSignIn();
  const [error, setError] = useState<unknown>(null);
  useHelpHeaderButton();

  async function unlockSession(pin: string): Promise<void> {
    try {
      await api.unlockSession({ pin });
      finishSignIn(pin);
    } catch (unlockError) {
      haptics.playFeedback('failure');
      setError(unlockError);
    }
  }
  return (
    biometricsOffer ?? (
      <PinChallenge description={t('signIn.unlockDescription')} error={error} onComplete={unlockSession} />
    )
  );
}
