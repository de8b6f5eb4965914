import { isDefiniteRejection } from '@wallet/api';
import type { ReactNode } from 'react';
import { useApi } from '../../api/use-api.ts';
import { useAppLock } from '../../session/app-lock.tsx';
import { NewPinEntry } from '../../session/NewPinEntry.tsx';
import { useRefreshNextStep } from '../../session/use-refresh-next-step.ts';
import { StepProgress } from '../identity/index.ts';
import { useFinishSignIn } from './use-finish-sign-in.tsx';

export function SetPinScreen(): ReactNode {
  const api = useApi();
  const { setLockStatus } = useAppLock();
  const refreshNextStep = useRefreshNextStep();
  const { finishSignIn, biometricsOffer } = useFinishSignIn();

  async function savePin(pin: string): Promise<void> {
    try {
      await api.setPin({ pin });
    } catch (error) {
      // If only the response was lost, the refresh opens Home, which must not ask for the PIN a third time.
      if (!isDefiniteRejection(error)) {
        setLockStatus('unlocked');
      }
      refreshNextStep();
      throw error;
    }
    finishSignIn(pin);
  }

  return (
    biometricsOffer ?? (
      <NewPinEntry onConfirm={savePin}>
        <StepProgress step="pin" />
      </NewPinEntry>
    )
  );
}
