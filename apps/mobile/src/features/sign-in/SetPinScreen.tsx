import { isDefiniteRejection } from '@wallet/api';
import type { ReactNode } from 'react';
import { useApi } from '../../api/use-api.ts';
import { useAppLock } from '../../session/app-lock.tsx';
import { useRefreshNextStep } from '../../session/use-refresh-next-step.ts';
import { NewPinStep } from './NewPinStep.tsx';

export function SetPinScreen(): ReactNode {
  const api = useApi();
  const { setLockStatus } = useAppLock();
  const refreshNextStep = useRefreshNextStep();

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
  }
  return <NewPinStep savePin={savePin} />;
}
