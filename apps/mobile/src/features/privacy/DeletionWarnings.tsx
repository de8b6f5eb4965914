import type { WalletSelector } from '@wallet/api';
import { formatAmount } from '@wallet/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import WalletIcon from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { useAppNavigation } from '../../routes/index.ts';
import { useBusiness } from '../../session/use-business.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { getBalanceName, useWallet, WalletScreen } from '../wallet/index.ts';

function BalanceRows({ walletId }: WalletSelector): ReactNode {
  const { t } = useTranslation();
  const { data: wallet } = useWallet(walletId);
  return (
    wallet && (
      <>
        <DetailRow label={getBalanceName(walletId, 'USD', t)} value={formatAmount(wallet.usdCents, 'USD')} />
        <DetailRow label={getBalanceName(walletId, 'BTC', t)} value={formatAmount(wallet.btcSats, 'BTC')} />
      </>
    )
  );
}

export function BalanceWarning(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: business } = useBusiness();
  return (
    <WalletScreen
      footer={<Button label={t('deletion.openWallet')} onPress={() => navigation.popTo('Tabs', { screen: 'Home' })} />}
    >
      <StatusView
        icon={WalletIcon}
        tone="warning"
        title={t('deletion.balanceTitle')}
        description={t('deletion.balanceDescription')}
      >
        <Card hasRows style={{ alignSelf: 'stretch' }}>
          <BalanceRows />
          {business && <BalanceRows walletId={business.walletId} />}
        </Card>
      </StatusView>
    </WalletScreen>
  );
}

export function PendingItemWarning(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <WalletScreen
      footer={
        <Button label={t('deletion.openHistory')} onPress={() => navigation.popTo('Tabs', { screen: 'History' })} />
      }
    >
      <StatusView
        icon={Hourglass}
        tone="warning"
        title={t('deletion.pendingTitle')}
        description={useErrorMessages().describeCode('deletion_has_pending_items')}
      />
    </WalletScreen>
  );
}
