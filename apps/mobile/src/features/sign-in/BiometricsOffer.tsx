import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BiometricType } from '../../device/device-services.ts';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { useScreenTitle } from '../../routes/use-screen-title.ts';
import { BIOMETRIC_ICONS, useBiometrics } from '../../session/use-biometrics.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorMessage } from '../../ui/messages.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { StatusView } from '../../ui/StatusView.tsx';

interface BiometricsOfferProps {
  type: BiometricType;
  pin: string;
  onDone: () => void;
}

export function BiometricsOffer({ type, pin, onDone }: BiometricsOfferProps): ReactNode {
  const { t } = useTranslation();
  const { describeError } = useErrorMessages();
  const enrollment = useMutation({
    mutationFn: useBiometrics().enableBiometrics,
    onSuccess: (isEnabled) => isEnabled && onDone(),
  });
  useScreenTitle('');

  const footer = (
    <>
      <ErrorMessage
        message={enrollment.data === false ? t('pin.biometrics.saveFailed') : describeError(enrollment.error)}
        isCentered
      />
      <Button
        label={t(`pin.biometrics.use.${type}`)}
        onPress={() => enrollment.mutate(pin)}
        isBusy={enrollment.isPending}
      />
      <Button variant="secondary" label={t('pin.biometrics.skip')} onPress={onDone} />
    </>
  );
  return (
    <Screen footer={footer}>
      <StatusView
        icon={BIOMETRIC_ICONS[type]}
        title={t(`pin.biometrics.offerTitle.${type}`)}
        description={t('pin.biometrics.offerDescription')}
      />
    </Screen>
  );
}
