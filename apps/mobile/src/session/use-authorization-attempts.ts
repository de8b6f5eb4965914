import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { type Authorization, hasErrorCode } from '@wallet/api';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../device/device-services.ts';
import type { AuthorizationRequest } from './pin-prompt.ts';
import type { PinChallengeProps } from './PinChallenge.tsx';
import { useSession } from './session-store.ts';
import { BIOMETRIC_ICONS, useBiometrics } from './use-biometrics.ts';

interface AuthorizationAttempts {
  attempt: UseMutationResult<void, Error, Authorization>;
  /** True from the start of a biometric check until it fails. */
  isUsingBiometrics: boolean;
  challengeProps: PinChallengeProps;
}

/** Sends a request with the biometric token at once if biometrics are on, and then with each PIN that is entered. */
export function useAuthorizationAttempts(
  { description, sendRequest }: AuthorizationRequest<void>,
  onFailure: (error: Error) => void,
): AuthorizationAttempts {
  const { t } = useTranslation();
  const { biometrics } = useDevice();
  const { disableBiometrics } = useBiometrics();
  const biometricType = useSession()?.biometricType;
  const [isUsingBiometrics, setIsUsingBiometrics] = useState(biometricType !== undefined);
  const attempt = useMutation({ mutationFn: sendRequest });

  async function submitAuthorization(authorization: Authorization): Promise<void> {
    try {
      await attempt.mutateAsync(authorization);
    } catch (error) {
      if (hasErrorCode(error, 'invalid_biometric_token')) {
        void disableBiometrics();
      }
      onFailure(error as Error);
      setIsUsingBiometrics(false);
    }
  }

  async function submitBiometricToken(): Promise<void> {
    if (attempt.isPending) {
      return;
    }
    setIsUsingBiometrics(true);
    const biometricToken = await biometrics.readToken(description).catch(() => undefined);
    if (biometricToken) {
      return submitAuthorization({ biometricToken });
    }
    setIsUsingBiometrics(false);
    // The enrollment has changed, so biometrics stay off until the user turns them on with the PIN.
    if (biometricToken === null) {
      await disableBiometrics();
    }
  }

  const handleOpen = useEffectEvent(() => biometricType && submitBiometricToken());
  useEffect(() => void handleOpen(), []);

  return {
    attempt,
    isUsingBiometrics,
    challengeProps: {
      description,
      error: attempt.error,
      onComplete: (pin) => submitAuthorization({ pin }),
      biometricKey: biometricType && {
        label: t(`pin.biometrics.use.${biometricType}`),
        icon: BIOMETRIC_ICONS[biometricType],
        onPress: (): void => void submitBiometricToken(),
      },
    },
  };
}
