import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import { useLanguage } from '../../i18n/language.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { SummarySkeleton } from '../../ui/SummarySkeleton.tsx';
import { useIsCompact } from '../../ui/theme.ts';
import { useTransaction, useUnconfirmedPayments } from '../payments/index.ts';
import { ShareReceiptButton } from '../receipts/index.ts';
import { GetHelpButton } from '../support/index.ts';
import { WalletScreen } from '../wallet/index.ts';
import { buildReceipt } from './build-receipt.ts';
import { ReceiptView } from './ReceiptView.tsx';
import { TransactionIcon } from './TransactionIcon.tsx';

export function TransactionDetailScreen({ navigation, route }: ScreenProps<'TransactionDetail'>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const iconSize = useIsCompact() ? 48 : 72;
  const { transactionId } = route.params;
  const { transaction, query } = useTransaction(transactionId);
  const unconfirmedPayments = useUnconfirmedPayments();

  function dismissPayment(): void {
    navigation.goBack();
    void unconfirmedPayments.removePayment(transactionId);
  }

  const dismissButton = <Button variant="secondary" label={t('transactions.dismiss')} onPress={dismissPayment} />;
  const shareButton = transaction && (
    <ShareReceiptButton
      receipt={buildReceipt(transaction, t, language)}
      isCompleted={transaction.status === 'completed'}
    />
  );
  return (
    <WalletScreen footer={transaction?.status === 'void' ? dismissButton : shareButton}>
      {transaction ? (
        <>
          <ReceiptView transaction={transaction} icon={<TransactionIcon transaction={transaction} size={iconSize} />} />
          <GetHelpButton transactionId={transactionId} />
        </>
      ) : (
        <QueryFallback query={query} skeleton={<SummarySkeleton />} />
      )}
    </WalletScreen>
  );
}
