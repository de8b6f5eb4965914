import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import { useLanguage } from '../../i18n/language.ts';
import { type ScreenProps, useAppNavigation } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { Column } from '../../ui/layout.tsx';
import { SummarySkeleton } from '../../ui/SummarySkeleton.tsx';
import { useIsCompact } from '../../ui/theme.ts';
import { useTransaction } from '../payments/index.ts';
import { ShareReceiptButton } from '../receipts/index.ts';
import { WalletScreen } from '../wallet/index.ts';
import { buildReceipt } from './build-receipt.ts';
import { OutcomeIcon } from './OutcomeIcon.tsx';
import { ReceiptView } from './ReceiptView.tsx';

interface PaymentResultProps {
  transactionId: string;
  secondaryAction?: ReactNode;
}

export function PaymentResultScreen({ route }: ScreenProps<'PaymentResult'>): ReactNode {
  return <PaymentResult transactionId={route.params.transactionId} />;
}

/** The end of every payment flow. A pending payment updates here, and the user can leave it at any time. */
export function PaymentResult({ transactionId, secondaryAction }: PaymentResultProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { transaction, query } = useTransaction(transactionId);
  const footer = (
    <>
      {transaction?.status === 'completed' && <ShareReceiptButton receipt={buildReceipt(transaction, t, language)} />}
      {secondaryAction}
      <Button label={t('common.done')} onPress={() => navigation.popToTop()} />
    </>
  );
  return (
    <WalletScreen hasHeader={false} footer={footer}>
      <Column gap={12} style={{ paddingTop: useIsCompact() ? 12 : 32 }}>
        {transaction ? (
          <ReceiptView transaction={transaction} icon={<OutcomeIcon status={transaction.status} />} />
        ) : (
          <QueryFallback query={query} skeleton={<SummarySkeleton />} />
        )}
      </Column>
    </WalletScreen>
  );
}
