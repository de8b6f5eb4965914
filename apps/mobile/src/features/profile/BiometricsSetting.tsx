import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { useRequestAuthorization } from '../../session/pin-prompt.ts';
import { BIOMETRIC_ICONS, useBiometrics } from '../../session/use-biometrics.ts';
import { Menu, MenuSwitch } from '../../ui/Menu.tsx';
import { ErrorMessage } from '../../ui/messages.tsx';
import { SectionLabel } from '../../ui/SectionLabel.tsx';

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
  return (
    <>
      <SectionLabel label={t('profile.security')} />
      <Menu>
        <MenuSwitch
          icon={BIOMETRIC_ICONS[availableType]}
          label={t(`pin.biometrics.name.${availableType}`)}
          isOn={isEnabled}
          onChange={(isOn) => (isOn ? enrollment.mutate() : void disableBiometrics())}
        />
      </Menu>
      <ErrorMessage
        message={enrollment.data === false ? t('pin.biometrics.saveFailed') : describeError(enrollment.error)}
      />
    </>
  );
}
