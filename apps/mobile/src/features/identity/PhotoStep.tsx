import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device-services.ts';
import { usePermission } from '../../device/use-permission.ts';
import { usePhotoCapture } from '../../routes/use-photo-capture.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { Circle } from '../../ui/Circle.tsx';
import { Heading } from '../../ui/Heading.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ErrorMessage } from '../../ui/messages.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { useIsCompact } from '../../ui/theme.ts';
import { PhotoFrame, type PhotoKind } from './PhotoFrame.tsx';
import { StepProgress } from './StepProgress.tsx';

function PhotoTips({ kind }: { kind: PhotoKind }): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  return (
    <Column gap={isCompact ? 8 : 12} style={{ paddingVertical: isCompact ? 0 : 8 }}>
      {(['framing', 'lighting', 'clarity'] as const).map((tip) => (
        <Row key={tip} gap={12}>
          <Circle size={24} color="successTint">
            <Icon icon={Check} size={14} color="success" strokeWidth={3} />
          </Circle>
          <Text style={{ flex: 1 }}>{t(`identity.${kind}.${tip}`)}</Text>
        </Row>
      ))}
    </Column>
  );
}

interface PhotoStepProps {
  kind: PhotoKind;
  /** Renders the footer's main action once there is a photo. */
  renderAction: (photo: string) => ReactNode;
}

/** One identity photo, from the camera or the photo library. */
export function PhotoStep({ kind, renderAction }: PhotoStepProps): ReactNode {
  const { t } = useTranslation();
  const { links, photos } = useDevice();
  const { status, requestPermission } = usePermission('camera');
  const capture = usePhotoCapture();

  async function takePhoto(): Promise<string | null> {
    return (await requestPermission()) === 'granted' ? photos.takePhoto(kind === 'selfie' ? 'front' : 'back') : null;
  }

  function uploadPhoto(): void {
    capture.mutate(photos.pickPhoto);
  }

  const footer = capture.data ? (
    <>
      {renderAction(capture.data)}
      <Button variant="secondary" label={t('identity.replacePhoto')} onPress={capture.reset} />
    </>
  ) : (
    <>
      <ErrorMessage message={capture.isError ? t('identity.photoFailed') : null} isCentered />
      {status === 'denied' ? (
        <>
          <Button label={t('identity.upload')} onPress={uploadPhoto} isBusy={capture.isPending} />
          <Button variant="secondary" label={t('common.openSettings')} onPress={() => void links.openSettings()} />
        </>
      ) : (
        <>
          <Button
            icon={Camera}
            label={t('identity.takePhoto')}
            onPress={() => capture.mutate(takePhoto)}
            isBusy={capture.isPending}
          />
          <Button variant="secondary" label={t('identity.upload')} onPress={uploadPhoto} />
        </>
      )}
    </>
  );
  const textKey = capture.data ? 'identity.photoCheck' : (`identity.${kind}` as const);
  return (
    <Screen footer={footer}>
      {kind !== 'taxCard' && <StepProgress step={kind} />}
      <Heading title={t(`${textKey}.title`)} description={t(`${textKey}.description`)} />
      {status === 'denied' && !capture.data && <Banner icon={CameraOff} message={t('identity.cameraDenied')} />}
      <PhotoFrame kind={kind} photo={capture.data} />
      <PhotoTips kind={kind} />
    </Screen>
  );
}
