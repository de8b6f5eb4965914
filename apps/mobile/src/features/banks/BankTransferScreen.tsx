import { type DollarTransferType, formatAmount } from '@wallet/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Landmark from 'lucide-react-native/icons/landmark';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import type { HapticFeedback } from '../../device/device-services.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { useScreenTitle } from '../../routes/use-screen-title.ts';
import { AmountSummary } from '../../ui/AmountSummary.tsx';
import { Banner } from '../../ui/Banner.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { ResultButtons } from '../../ui/ResultButtons.tsx';
import { SafetyNote } from '../../ui/SafetyNote.tsx';
import { SuccessIcon } from '../../ui/SuccessIcon.tsx';
import { SummarySkeleton } from '../../ui/SummarySkeleton.tsx';
import { useAnnouncement } from '../../ui/use-announcement.ts';
import { useHapticFeedback } from '../../ui/use-haptic-feedback.ts';
import { type DisplayedTransaction, useTransaction } from '../payments/index.ts';
import { WalletScreen } from '../wallet/index.ts';
import { type TransferOutcome, TransferTimeline } from './TransferTimeline.tsx';

const OUTCOME_SIGNALS: Record<TransferOutcome, { icon: ReactNode; feedback?: HapticFeedback }> = {
  pending: { icon: <IconCircle icon={Landmark} tone="warning" size={72} /> },
  completed: { icon: <SuccessIcon />, feedback: 'success' },
  failed: { icon: <IconCircle icon={X} tone="danger" size={72} />, feedback: 'failure' },
};

interface TransferStatusProps {
  transaction: DisplayedTransaction;
  type: DollarTransferType;
}

function TransferStatus({ transaction, type }: TransferStatusProps): ReactNode {
  const { t } = useTranslation();
  const { status } = transaction;
  const outcome = status === 'pending' || status === 'completed' ? status : 'failed';
  const { icon, feedback } = OUTCOME_SIGNALS[outcome];
  const amount = formatAmount(transaction.amount, 'USD');
  const description = t(`banks.transfer.${type}.${outcome}`, { account: transaction.counterparty });
  useAnnouncement(description);
  useHapticFeedback(feedback);

  const isConfirmed = !('isUnconfirmed' in transaction);
  return (
    <>
      <AmountSummary icon={icon} amount={amount} description={description} />
      {!isConfirmed && status === 'pending' && <Banner icon={Hourglass} message={t('transactions.unconfirmed')} />}
      {status === 'void' && <Banner tone="danger" message={t('dollarTransfers.void')} />}
      {isConfirmed && <TransferTimeline transaction={transaction} type={type} outcome={outcome} />}
      {isConfirmed && status === 'pending' && <SafetyNote message={t(`banks.transfer.${type}.safety`, { amount })} />}
    </>
  );
}

export function BankTransferScreen({ route }: ScreenProps<'BankTransfer'>): ReactNode {
  const { t } = useTranslation();
  const { transactionId, type } = route.params;
  const { transaction, query } = useTransaction(transactionId);
  useScreenTitle(t(`banks.transfer.${type}.title`));
  return (
    <WalletScreen
      footer={<ResultButtons transactionId={transactionId} hasReceipt={transaction?.status === 'completed'} />}
    >
      {transaction ? (
        <TransferStatus transaction={transaction} type={type} />
      ) : (
        <QueryFallback query={query} skeleton={<SummarySkeleton />} />
      )}
    </WalletScreen>
  );
}
