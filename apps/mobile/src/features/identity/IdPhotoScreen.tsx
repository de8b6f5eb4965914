import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { PhotoStep } from './PhotoStep.tsx';

export function IdPhotoStep({ onContinue }: { onContinue: (idPhoto: string) => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <PhotoStep
      kind="idPhoto"
      renderAction={(idPhoto) => <Button label={t('common.continue')} onPress={() => onContinue(idPhoto)} />}
    />
  );
}

export function IdPhotoScreen({ navigation, route }: ScreenProps<'IdPhoto'>): ReactNode {
  return <IdPhotoStep onContinue={(idPhoto) => navigation.navigate('Selfie', { ...route.params, idPhoto })} />;
}
