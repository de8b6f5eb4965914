import { useMutation, useQuery } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device-services.ts';
import { useAppLock } from '../../session/app-lock.tsx';
import { Button } from '../../ui/Button.tsx';
import { ErrorMessage } from '../../ui/messages.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { StatusView } from '../../ui/StatusView.tsx';

/** Only the server can check a PIN, so without it the device's own screen lock protects the cached view. */
export function OfflineUnlock({ onRetry }: { onRetry?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { screenLock } = useDevice();
  const { setLockStatus } = useAppLock();
  const { data: hasScreenLock = true } = useQuery({
    queryKey: ['hasScreenLock'],
    queryFn: screenLock.isEnabled,
    networkMode: 'always',
    staleTime: 0,
  });
  const check = useMutation({
    mutationFn: () => screenLock.authenticateOwner(t('appLock.description')),
    onSuccess: (isOwner) => isOwner && setLockStatus('unlockedOffline'),
  });

  const footer = (
    <>
      <ErrorMessage message={check.isError || check.data === false ? t('appLock.checkFailed') : null} isCentered />
      {hasScreenLock && <Button label={t('appLock.unlockOffline')} onPress={check.mutate} isBusy={check.isPending} />}
      {onRetry && <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />}
    </>
  );
  return (
    <Screen footer={footer}>
      <StatusView
        icon={WifiOff}
        tone="warning"
        title={t('common.offlineTitle')}
        description={t(hasScreenLock ? 'appLock.offlineDescription' : 'appLock.noScreenLock')}
      />
    </Screen>
  );
}
