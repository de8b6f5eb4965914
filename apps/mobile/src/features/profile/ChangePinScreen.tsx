import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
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

export function ChangePinScreen({ navigation }: ScreenProps<'ChangePin'>): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const { haptics } = useDevice();
  const [currentPin, setCurrentPin] = useState<string | null>(null);
  const verification = useMutation({ mutationFn: api.unlockApp });
  const change = useMutation({ mutationFn: api.changePin, onSuccess: useRefreshDevices() });

  // The current PIN is checked first, so that a mistake in it does not cost the user both entries of the new one.
  function verifyPin(pin: string): Promise<void> {
    return verification.mutateAsync({ authorization: { pin } }).then(
      () => setCurrentPin(pin),
      () => haptics.playFeedback('failure'),
    );
  }

  if (currentPin === null) {
    return (
      <PinChallenge description={t('profile.changePinPrompt')} error={verification.error} onComplete={verifyPin} />
    );
  }
  if (!change.isSuccess) {
    return <NewPinEntry onConfirm={(newPin) => change.mutateAsync({ currentPin, newPin })} />;
  }
  return (
    <Screen footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}>
      <StatusView
        icon={Check}
        tone="success"
        title={t('profile.pinChangedTitle')}
        description={t('profile.pinChangedDescription')}
      />
    </Screen>
  );
}
