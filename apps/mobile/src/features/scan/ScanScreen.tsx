import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../routes/index.ts';
import { useOpenDestination } from '../destinations/index.ts';
import { Scanner } from './Scanner.tsx';

export function ScanScreen({ route }: ScreenProps<'Scan'>): ReactNode {
  const { t } = useTranslation();
  const { walletId, currency } = route.params;
  const { openDestination, errorMessage, isPending } = useOpenDestination({ walletId, currency });
  return (
    <Scanner
      title={t('scan.permissionTitle')}
      onText={openDestination}
      errorMessage={errorMessage}
      isPending={isPending}
    />
  );
}
