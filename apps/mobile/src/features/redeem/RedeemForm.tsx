import { formatAmount } from '@wallet/domain';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../routes/index.ts';
import type { ReceiveRoutes } from '../../routes/receive.ts';
import { AmountSummary } from '../../ui/AmountSummary.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { CurrencyIcon } from '../../ui/CurrencyIcon.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { FooterNote } from '../../ui/messages.tsx';
import { useIsCompact } from '../../ui/theme.ts';
import { PauseGate } from '../availability/index.ts';
import { useDollarValue } from '../payments/index.ts';
import { getBalanceName, useIsOffline, useWallet, WalletScreen } from '../wallet/index.ts';

interface RedeemFormProps {
  params: ReceiveRoutes['Redeem'];
  isSubmitting: boolean;
  onSubmit: () => void;
}

export function RedeemForm({ params, isSubmitting, onSubmit }: RedeemFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isCompact = useIsCompact();
  const isOffline = useIsOffline();
  const { walletId, amountSats, withdrawRequest } = params;
  const { name, description, minimumSats, maximumSats } = withdrawRequest;
  const { data: wallet } = useWallet(walletId);

  const footer = (
    <>
      <FooterNote message={isOffline ? t('wallet.restrictions.offline') : null} />
      {minimumSats < maximumSats && (
        <Button
          variant="secondary"
          label={t('redeem.changeAmount')}
          isDisabled={isSubmitting}
          onPress={() => navigation.navigate('RedeemAmount', params)}
        />
      )}
      <Button label={t('redeem.confirm')} isDisabled={isOffline} isBusy={isSubmitting} onPress={onSubmit} />
    </>
  );
  return (
    <PauseGate features={['lightning']}>
      <WalletScreen footer={footer}>
        <AmountSummary
          icon={!isCompact && <CurrencyIcon currency="BTC" size={56} />}
          amount={formatAmount(amountSats, 'BTC')}
          secondaryAmount={useDollarValue(amountSats, 'BTC')}
        />
        <Card hasRows>
          <ListRow
            leading={<IconCircle icon={Zap} tone="warning" />}
            title={t('receive.fromName', { name })}
            subtitle={description && `“${description}”`}
          />
        </Card>
        <Card variant="outlined" hasRows>
          {wallet && (
            <DetailRow label={t('transactions.fields.to')} value={getBalanceName(walletId, wallet.receiveAs, t)} />
          )}
          <DetailRow label={t('transactions.fields.fee')} value={formatAmount(0, wallet?.receiveAs ?? 'BTC')} />
        </Card>
      </WalletScreen>
    </PauseGate>
  );
}
