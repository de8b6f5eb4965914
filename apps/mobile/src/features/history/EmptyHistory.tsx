import type { WalletSelector } from '@wallet/api';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../routes/index.ts';
import { useUser } from '../../session/use-user.ts';
import { Button } from '../../ui/Button.tsx';
import { StatusView } from '../../ui/StatusView.tsx';

export function EmptyHistory({ walletId }: WalletSelector): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canReceive = useUser().data?.kycStatus === 'approved' && walletId === undefined;
  return (
    <StatusView icon={ReceiptText} title={t('history.emptyTitle')} description={t('history.emptyDescription')}>
      {canReceive && <Button label={t('history.receiveMoney')} onPress={() => navigation.navigate('Receive')} />}
    </StatusView>
  );
}
