import { type ReactNode, useState } from 'react';
import { useAppLock } from '../../session/app-lock.tsx';
import { updateSession, useSessionStore } from '../../session/session-store.ts';
import { useBiometrics } from '../../session/use-biometrics.ts';
import { BiometricsOffer } from './BiometricsOffer.tsx';

interface SignInCompletion {
  /** Call with the PIN that the server accepted. Opens Home, after `biometricsOffer` if biometrics can be enabled. */
  finishSignIn: (pin: string) => void;
  /** Replaces the screen's content while it is not null. */
  biometricsOffer: ReactNode;
}

export function useFinishSignIn(): SignInCompletion {
  const sessionStore = useSessionStore();
  const { setLockStatus } = useAppLock();
  const { availableType, isEnabled } = useBiometrics();
  const [acceptedPin, setAcceptedPin] = useState<string | null>(null);

  function openHome(): void {
    void updateSession(sessionStore, { nextStep: 'home', recoveryType: undefined });
  }
  return {
    finishSignIn(pin) {
      setLockStatus('unlocked');
      if (availableType && !isEnabled) {
        setAcceptedPin(pin);
      } else {
        openHome();
      }
    },
    biometricsOffer:
      availableType && acceptedPin ? (
        <BiometricsOffer type={availableType} pin={acceptedPin} onDone={openHome} />
      ) : null,
  };
}
