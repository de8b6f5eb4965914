import type { ReactNode } from 'react';
import { useApi } from '../../api/use-api.ts';
import { NewPinEntry } from '../../session/NewPinEntry.tsx';
import { useRefreshNextStep } from '../../session/use-refresh-next-step.ts';
import { StepProgress } from '../identity/index.ts';
import { useFinishSignIn } from './use-finish-sign-in.tsx';

export function SetPinScreen(): ReactNode {
  const api = useApi();
  const refreshNextStep = useRefreshNextStep();
  const { finishSignIn, biometricsOffer } = useFinishSignIn();

  async function savePin(pin: string): Promise<void> {
    try {
      await api.setPin({ pin });
    } catch (error) {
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
