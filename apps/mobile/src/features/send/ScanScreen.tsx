import CameraOff from 'lucide-react-native/icons/camera-off';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device-services.ts';
import { usePermission } from '../../device/use-permission.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorMessage } from '../../ui/messages.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { usePaymentRestriction, WalletScreen } from '../wallet/index.ts';
import { useOpenDestination } from './use-open-destination.ts';
import { Viewfinder } from './Viewfinder.tsx';

export function ScanScreen({ route }: ScreenProps<'Scan'>): ReactNode {
  const { t } = useTranslation();
  const { clipboard, links } = useDevice();
  const { walletId, currency = 'USD' } = route.params;
  const restriction = usePaymentRestriction();
  const { status, requestPermission } = usePermission('camera');
  const { openDestination, errorMessage, isPending } = useOpenDestination({ walletId, currency });

  if (restriction !== null) {
    return (
      <WalletScreen>
        <StatusView icon={ScanLine} tone="warning" title={t('scan.permissionTitle')} description={restriction} />
      </WalletScreen>
    );
  }
  const footer = (
    <>
      <ErrorMessage message={errorMessage} isCentered />
      {status === 'undetermined' && <Button label={t('scan.allowCamera')} onPress={() => void requestPermission()} />}
      {status === 'denied' && <Button label={t('common.openSettings')} onPress={() => void links.openSettings()} />}
      <Button
        variant="secondary"
        icon={ClipboardPaste}
        label={t('scan.paste')}
        isBusy={isPending}
        onPress={() => void clipboard.readText().then(openDestination)}
      />
    </>
  );
  return (
    <WalletScreen footer={footer}>
      {status === 'granted' && <Viewfinder onScan={openDestination} />}
      {status === 'undetermined' && (
        <StatusView icon={ScanLine} title={t('scan.permissionTitle')} description={t('scan.permissionExplanation')} />
      )}
      {status === 'denied' && (
        <StatusView
          icon={CameraOff}
          tone="warning"
          title={t('scan.deniedTitle')}
          description={t('scan.deniedDescription')}
        />
      )}
    </WalletScreen>
  );
}
