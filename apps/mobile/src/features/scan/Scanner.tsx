import { useMutation } from '@tanstack/react-query';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ImageIcon from 'lucide-react-native/icons/image';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device-services.ts';
import { usePermission } from '../../device/use-permission.ts';
import { useAppNavigation } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { Row } from '../../ui/layout.tsx';
import { ErrorMessage } from '../../ui/messages.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { useHapticFeedback } from '../../ui/use-haptic-feedback.ts';
import { usePasteText } from '../destinations/index.ts';
import { usePaymentRestriction, WalletScreen } from '../wallet/index.ts';
import { Viewfinder } from './Viewfinder.tsx';

function PermissionView({ title, isDenied }: { title: string; isDenied: boolean }): ReactNode {
  const { t } = useTranslation();
  return isDenied ? (
    <StatusView
      icon={CameraOff}
      tone="warning"
      title={t('scan.deniedTitle')}
      description={t('scan.deniedDescription')}
    />
  ) : (
    <StatusView icon={ScanLine} title={title} description={t('scan.permissionExplanation')} />
  );
}

interface ScannerProps {
  /** Shown while the camera is off. */
  title: string;
  onText: (text: string) => void;
  /** Why the last text was rejected. */
  errorMessage: string | null;
  /** True while the last text is being checked. */
  isPending: boolean;
  /** Shown above the camera. */
  children?: ReactNode;
}

/** The screen that reads a code from the camera, a photo or the clipboard. */
export function Scanner({ title, onText, errorMessage, isPending, children }: ScannerProps): ReactNode {
  const { t } = useTranslation();
  const { camera, links } = useDevice();
  const navigation = useAppNavigation();
  const restriction = usePaymentRestriction();
  const { status, requestPermission } = usePermission('camera');
  const paste = usePasteText(openText);
  const photoScan = useMutation({
    mutationFn: () => camera.scanPhoto(),
    onMutate: () => paste.clearError(),
    onSuccess: (texts) => texts?.[0] !== undefined && onText(texts[0]),
  });
  const isPhotoUnreadable = photoScan.isError || photoScan.data?.length === 0;
  useHapticFeedback(isPhotoUnreadable ? 'failure' : undefined);

  function openText(text: string): void {
    photoScan.reset();
    paste.clearError();
    onText(text);
  }

  if (restriction !== null) {
    return (
      <WalletScreen footer={<Button label={t('send.goBack')} onPress={() => navigation.goBack()} />}>
        <StatusView icon={ScanLine} tone="warning" title={t('scan.restrictedTitle')} description={restriction} />
      </WalletScreen>
    );
  }
  const alternativeProps = { variant: 'secondary', fillsWidth: true } as const;
  const footer = (
    <>
      <ErrorMessage
        message={paste.errorMessage ?? (isPhotoUnreadable ? t('scan.noCodeInPhoto') : errorMessage)}
        isCentered
      />
      <Row gap={12}>
        <Button
          {...alternativeProps}
          icon={ImageIcon}
          label={t('scan.photo')}
          isBusy={photoScan.isPending}
          onPress={photoScan.mutate}
        />
        <Button
          {...alternativeProps}
          icon={ClipboardPaste}
          label={t('send.paste')}
          isBusy={isPending}
          onPress={paste.pasteText}
        />
      </Row>
      {status === 'undetermined' && <Button label={t('scan.allowCamera')} onPress={() => void requestPermission()} />}
      {status === 'denied' && <Button label={t('common.openSettings')} onPress={() => void links.openSettings()} />}
    </>
  );
  return (
    <WalletScreen footer={footer}>
      {children}
      {status === 'granted' ? (
        <Viewfinder onScan={openText} isPaused={isPending || photoScan.isPending} />
      ) : (
        status && <PermissionView title={title} isDenied={status === 'denied'} />
      )}
    </WalletScreen>
  );
}
