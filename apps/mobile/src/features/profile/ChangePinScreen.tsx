import { useMutation } from '@tanstack/react-query';
import { isDefiniteRejection } from '@wallet/api';
import Check from 'lucide-react-native/icons/check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import { useDevice } from '../../device/device-services.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { NewPinEntry } from '../../session/NewPinEntry.tsx';
import { PinChallenge } from '../../session/PinChallenge.tsx';
import { Button } from '../../ui/Button.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { useRefreshDevices } from '../devices/index.ts';
import { useIsOffline } from '../wallet/index.ts';

/** The current PIN is checked first, so that a mistake in it does not cost the user both entries of the new one. */
function CurrentPinStep({ onVerified }: { onVerified: (pin: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const verification = useMutation({ mutationFn: useApi().unlockApp });

  function verifyPin(pin: string): Promise<void> {
    return verification.mutateAsync({ authorization: { pin } }).then(
      () => onVerified(pin),
      () => haptics.playFeedback('failure'),
    );
  }

  if (useIsOffline()) {
    return (
      <Screen>
        <StatusView
          icon={WifiOff}
          tone="warning"
          title={t('common.offlineTitle')}
          description={t('profile.changePinOffline')}
        />
      </Screen>
    );
  }
  return <PinChallenge description={t('profile.changePinPrompt')} error={verification.error} onComplete={verifyPin} />;
}

export function ChangePinScreen({ navigation }: ScreenProps<'ChangePin'>): ReactNode {
  const { t } = useTranslation();
  const [currentPin, setCurrentPin] = useState<string | null>(null);
  const change = useMutation({ mutationFn: useApi().changePin, onSuccess: useRefreshDevices() });

  function restartChange(): void {
    change.reset();
    setCurrentPin(null);
  }

  if (currentPin === null) {
    return <CurrentPinStep onVerified={setCurrentPin} />;
  }
  if (change.isSuccess) {
    return (
      <Screen footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}>
        <StatusView icon={Check} tone="success" {...t('profile.pinChanged', { returnObjects: true })} />
      </Screen>
    );
  }
  // The server may have saved the new PIN. Each retry with `currentPin` would then count towards the lockout.
  if (change.isError && !isDefiniteRejection(change.error)) {
    return (
      <Screen footer={<Button label={t('common.retry')} onPress={restartChange} />}>
        <StatusView icon={WifiOff} tone="warning" {...t('profile.pinChangeUnknown', { returnObjects: true })} />
      </Screen>
    );
  }
  return <NewPinEntry isReplacement onConfirm={(newPin) => change.mutateAsync({ currentPin, newPin })} />;
}
