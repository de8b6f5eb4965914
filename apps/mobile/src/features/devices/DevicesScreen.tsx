import { useMutation } from '@tanstack/react-query';
import type { Device } from '@wallet/api';
import { formatDateTime } from '@wallet/presentation';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import { useApi } from '../../api/use-api.ts';
import { useDevice } from '../../device/device-services.ts';
import { useLanguage } from '../../i18n/language.ts';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { useRequestAuthorization } from '../../session/pin-prompt.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { CardSkeleton } from '../../ui/CardSkeleton.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { ErrorMessage, FooterNote } from '../../ui/messages.tsx';
import { SafetyNote } from '../../ui/SafetyNote.tsx';
import { SectionLabel } from '../../ui/SectionLabel.tsx';
import { useIsOffline, WalletScreen } from '../wallet/index.ts';
import { useDevices, useRefreshDevices } from './queries.ts';

function RevokeButton({ id, name }: { id: string; name: string }): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const requestAuthorization = useRequestAuthorization();
  const { haptics } = useDevice();
  const isOffline = useIsOffline();
  const revocation = useMutation({
    mutationFn: () =>
      requestAuthorization({
        description: t('devices.authorizeRevocation', { name }),
        sendRequest: (authorization) => api.revokeDeviceSession(id, { authorization }),
      }),
    onSuccess: (response) => response !== null && haptics.playFeedback('success'),
    onError: () => haptics.playFeedback('failure'),
    onSettled: useRefreshDevices(),
  });
  return (
    <>
      <ErrorMessage message={useErrorMessages().describeError(revocation.error)} />
      <Button
        variant="danger"
        label={t('devices.revoke')}
        onPress={() => revocation.mutate()}
        isDisabled={isOffline}
        isBusy={revocation.isPending}
      />
      <FooterNote message={isOffline ? t('devices.offline') : null} />
    </>
  );
}

function DeviceCard({ device }: { device: Device }): ReactNode {
  const { t } = useTranslation();
  const { id, isCurrent, signedInAt, lastUnlockedAt } = device;
  const name = device.name || t('devices.unnamed');
  return (
    <Card variant="outlined" style={{ paddingTop: 8, paddingBottom: isCurrent ? 8 : 16, gap: 8 }}>
      <ListRow
        leading={<IconCircle icon={Smartphone} tone={isCurrent ? 'success' : 'neutral'} />}
        title={name}
        subtitle={t('devices.signedInAt', { time: formatDateTime(new Date(signedInAt), useLanguage()) })}
      />
      {lastUnlockedAt === null && <Banner message={t('devices.codeOnly')} />}
      {!isCurrent && <RevokeButton id={id} name={name} />}
    </Card>
  );
}

function DeviceSection({ label, devices }: { label: string; devices: Device[] }): ReactNode {
  return (
    <>
      {devices.length > 0 && <SectionLabel label={label} />}
      {devices.map((device) => (
        <DeviceCard key={device.id} device={device} />
      ))}
    </>
  );
}

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useDevices();
  const devices = query.data;
  return (
    <WalletScreen>
      {devices ? (
        <>
          <DeviceSection label={t('devices.current')} devices={devices.filter(({ isCurrent }) => isCurrent)} />
          <DeviceSection label={t('devices.others')} devices={devices.filter(({ isCurrent }) => !isCurrent)} />
          <SafetyNote message={t(devices.length > 1 ? 'devices.note' : 'devices.noOthers')} />
        </>
      ) : (
        <QueryFallback query={query} skeleton={<CardSkeleton cardCount={2} />} />
      )}
    </WalletScreen>
  );
}
