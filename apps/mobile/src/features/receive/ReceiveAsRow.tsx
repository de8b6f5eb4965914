import type { Currency } from '@wallet/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../ui/DetailRow.tsx';

export function ReceiveAsRow({ currency, onPress }: { currency: Currency; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <DetailRow
      label={t('receive.receiveAs.title')}
      value={t(`wallet.currencies.${currency}`)}
      valueColor="primary"
      icon={ChevronRight}
      onPress={onPress}
    />
  );
}
