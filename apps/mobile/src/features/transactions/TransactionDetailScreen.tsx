import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import type { ScreenProps } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { SummarySkeleton } from '../../ui/SummarySkeleton.tsx';
import { useTransaction, useUnconfirmedPayments } from '../payments/index.ts';
import { WalletScreen } from '../wallet/index.ts';
import { ReceiptView, ShareReceiptButton } from './ReceiptView.tsx';
import { TransactionIcon } from './TransactionIcon.tsx';

export function TransactionDetailScreen({ navigation, route }: ScreenProps<'TransactionDetail'>): ReactNode {
  const { t } = useTranslation();
  const { transactionId } = route.params;
  const { transaction, query } = useTransaction(transactionId);
  const unconfirmedPayments = useUnconfirmedPayments();

  function dismissPayment(): void {
    navigation.goBack();
    void unconfirmedPayments.removePayment(transactionId);
  }

  const dismissButton = <Button variant="secondary" label={t('transactions.dismiss')} onPress={dismissPayment} />;
  return (
    <WalletScreen
      footer={transaction?.status === 'void' ? dismissButton : <ShareReceiptButton transaction={transaction} />}
    >
      {transaction ? (
        <ReceiptView transaction={transaction} icon={<TransactionIcon transaction={transaction} size={72} />} />
      ) : (
        <QueryFallback query={query} skeleton={<SummarySkeleton />} />
      )}
    </WalletScreen>
  );
}
