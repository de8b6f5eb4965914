import type { Transaction } from '@wallet/api';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../routes/index.ts';
import { AmountSummary } from '../../ui/AmountSummary.tsx';
import { Button } from '../../ui/Button.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { useAnnouncement } from '../../ui/use-announcement.ts';
import {
  ConfirmationProgress,
  ConversionNotice,
  getTransactionAmounts,
  OutcomeIcon,
  useOpenTransaction,
} from '../transactions/index.ts';
import { WalletScreen } from '../wallet/index.ts';

interface InvoicePaymentProps {
  /** Completed, or an on-chain deposit that is confirming. */
  transaction: Transaction;
  /** The button that creates another code. */
  renewal?: { label: string; onPress: () => void };
}

/** Replaces the QR code once a payment to it has been seen. */
export function InvoicePayment({ transaction, renewal }: InvoicePaymentProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openTransaction = useOpenTransaction();
  const { amount, sign, secondaryAmount } = getTransactionAmounts(transaction, t);
  const isPaid = transaction.status === 'completed';
  useAnnouncement(isPaid ? t('receive.received', { amount }) : t('receive.confirming'));

  const footer = (
    <Row gap={12}>
      {renewal && <Button fillsWidth variant="secondary" {...renewal} />}
      <Button fillsWidth label={t('common.done')} onPress={() => navigation.popToTop()} />
    </Row>
  );
  return (
    <WalletScreen footer={footer}>
      <Column fillsHeight justify="center" gap={8}>
        <AmountSummary
          icon={<OutcomeIcon status={transaction.status} />}
          amount={sign + amount}
          amountColor={isPaid ? 'success' : 'text'}
          secondaryAmount={secondaryAmount}
          description={t(isPaid ? `receive.paid.${transaction.currency}` : 'receive.confirming')}
        />
        <ConversionNotice transaction={transaction} />
        {isPaid ? (
          <Row justify="center">
            <Chip label={t('receive.viewReceipt')} icon={ChevronRight} onPress={() => openTransaction(transaction)} />
          </Row>
        ) : (
          <ConfirmationProgress transaction={transaction} />
        )}
      </Column>
    </WalletScreen>
  );
}
