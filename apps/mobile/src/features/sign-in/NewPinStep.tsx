import type { ReactNode } from 'react';
import { NewPinEntry } from '../../session/NewPinEntry.tsx';
import { StepProgress } from '../identity/index.ts';
import { useFinishSignIn } from './use-finish-sign-in.tsx';

interface NewPinStepProps {
  isReplacement?: boolean;
  savePin: (pin: string) => Promise<void>;
}

/** The last step of a sign-up or a recovery. It opens the wallet once `savePin` resolves. */
export function NewPinStep({ isReplacement, savePin }: NewPinStepProps): ReactNode {
  const { finishSignIn, biometricsOffer } = useFinishSignIn();

  async function confirmPin(pin: string): Promise<void> {
    await savePin(pin);
    finishSignIn(pin);
  }

  return (
    biometricsOffer ?? (
      <NewPinEntry isReplacement={isReplacement} onConfirm={confirmPin}>
        <StepProgress step="pin" />
      </NewPinEntry>
    )
  );
}
