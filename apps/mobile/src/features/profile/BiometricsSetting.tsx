import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { useRequestAuthorization } from '../../session/pin-prompt.ts';
import { BIOMETRIC_ICONS, useBiometrics } from '../../session/use-biometrics.ts';
import { Column } from '../../ui/layout.tsx';
import { MenuSwitch } from '../../ui/Menu.tsx';
import { ErrorMessage } from '../../ui/messages.tsx';

export function BiometricsSetting(): ReactNode {
  const { t } = useTranslation();
  const { describeError } = useErrorMessages();
  const requestAuthorization = useRequestAuthorization();
  const { availableType, isEnabled, enableBiometrics, disableBiometrics } = useBiometrics();
  const enrollment = useMutation({
    mutationFn: () =>
      requestAuthorization({
        description: t('pin.biometrics.enableDescription'),
        sendRequest: async (authorization) => 'pin' in authorization && enableBiometrics(authorization.pin),
      }),
  });

  if (!availableType) {
    return null;
  }
  const errorMessage = enrollment.data === false ? t('pin.biometrics.saveFailed') : describeError(enrollment.error);
  return (
    <>
      <MenuSwitch
        icon={BIOMETRIC_ICONS[availableType]}
        label={t(`pin.biometrics.name.${availableType}`)}
        isOn={isEnabled}
        onChange={(isOn) => (isOn ? enrollment.mutate() : void disableBiometrics())}
      />
      {errorMessage !== null && (
        <Column style={{ paddingBottom: 8 }}>
          <ErrorMessage message={errorMessage} />
        </Column>
      )}
    </>
  );
}
