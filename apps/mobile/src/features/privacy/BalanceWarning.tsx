import type { WalletSelector } from '@wallet/api';
import { type Currency, formatAmount } from '@wallet/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import WalletIcon from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../routes/index.ts';
import { useBusiness } from '../../session/use-business.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { CurrencyIcon } from '../../ui/CurrencyIcon.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { SIZES } from '../../ui/tokens.ts';
import { useWallet, WalletScreen } from '../wallet/index.ts';

/** Shows a balance unless it is zero, and opens the flow that empties it. */
function BalanceRow({ walletId, currency }: WalletSelector & { currency: Currency }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: wallet } = useWallet(walletId);
  const amount = currency === 'USD' ? wallet?.usdCents : wallet?.btcSats;
  if (!amount) {
    return null;
  }
  return (
    <ListRow
      leading={<CurrencyIcon currency={currency} size={SIZES.avatar} />}
      title={formatAmount(amount, currency)}
      subtitle={t(`deletion.balanceActions.${walletId === undefined ? 'personal' : 'business'}.${currency}`)}
      trailing={<Icon icon={ChevronRight} color="textMuted" />}
      onPress={() =>
        currency === 'USD'
          ? navigation.navigate('DollarMethod', { walletId, type: 'withdraw' })
          : navigation.navigate('SendRecipient', { walletId })
      }
    />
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
        hasContentBelow
      />
      <Card variant="outlined" hasRows>
        <BalanceRow currency="USD" />
        <BalanceRow currency="BTC" />
        {business && <BalanceRow walletId={business.walletId} currency="USD" />}
        {business && <BalanceRow walletId={business.walletId} currency="BTC" />}
      </Card>
    </WalletScreen>
  );
}
