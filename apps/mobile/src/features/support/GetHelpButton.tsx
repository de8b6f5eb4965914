import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';

export function GetHelpButton({ transactionId }: { transactionId?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      variant="link"
      icon={LifeBuoy}
      label={t('support.title')}
      onPress={() => navigation.navigate('Help', { transactionId })}
    />
  );
}
