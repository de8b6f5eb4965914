import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffectEvent, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { BiometricType } from '../../device/device-services.ts';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { useAppNavigation } from '../../routes/index.ts';
import { BIOMETRIC_ICONS, useBiometrics } from '../../session/use-biometrics.ts';
import { Button } from '../../ui/Button.tsx';
import { FactList } from '../../ui/FactList.tsx';
import { buildHeaderButton } from '../../ui/header-options.tsx';
import { ErrorMessage } from '../../ui/messages.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { StatusView } from '../../ui/StatusView.tsx';

/** Replaces the header of the PIN step, whose button would sign the user out. */
function useCloseButton(onClose: () => void): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const replaceHeader = useEffectEvent(() =>
    navigation.setOptions({
      title: '',
      ...buildHeaderButton('left', { icon: X, label: t('common.close'), onPress: onClose }),
    }),
  );
  useLayoutEffect(() => replaceHeader(), []);
}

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
  const facts = t('pin.biometrics.facts', { returnObjects: true });
  useCloseButton(onDone);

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
        hasContentBelow
      />
      <FactList
        facts={[
          { ...facts.privacy, icon: ShieldCheck, tone: 'success' },
          { ...facts.pin, icon: Lock, tone: 'success' },
        ]}
      />
    </Screen>
  );
}
