import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { RecoveryIntroduction } from './RecoveryIntroduction.tsx';

export function LostPhoneScreen({ navigation }: ScreenProps<'LostPhone'>): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <Button label={t('common.continue')} onPress={() => navigation.push('Phone', { recoveryType: 'lostPhone' })} />
  );
  return <RecoveryIntroduction type="lostPhone" footer={footer} />;
}
