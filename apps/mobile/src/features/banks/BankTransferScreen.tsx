import { type DollarTransferType, formatAmount } from '@wallet/domain';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import type { ScreenProps } from '../../routes/index.ts';
import { useReplaceFlow } from '../../routes/use-replace-flow.ts';
import { useScreenTitle } from '../../routes/use-screen-title.ts';
import { AmountSummary } from '../../ui/AmountSummary.tsx';
import { SafetyNote } from '../../ui/SafetyNote.tsx';
import { SummarySkeleton } from '../../ui/SummarySkeleton.tsx';
import { useHasLargeText } from '../../ui/theme.ts';
import { useAnnouncement } from '../../ui/use-announcement.ts';
import { type DisplayedTransaction, useTransaction } from '../payments/index.ts';
import { isUnsuccessful, OutcomeIcon, StatusNotice, TransferResultButtons } from '../transactions/index.ts';
import { useWalletSelector, WalletScreen } from '../wallet/index.ts';
import { TransferTimeline } from './TransferTimeline.tsx';

interface TransferStatusProps {
  transaction: DisplayedTransaction;
  type: DollarTransferType;
}

function TransferStatus({ transaction, type }: TransferStatusProps): ReactNode {
  const { t } = useTranslation();
  const { status } = transaction;
  const outcome = status === 'pending' || status === 'completed' ? status : 'failed';
  const amount = formatAmount(transaction.amount, 'USD');
  const isUnconfirmed = 'isUnconfirmed' in transaction;
  const description =
    isUnconfirmed && status === 'pending'
      ? t('banks.unconfirmed')
      : t(`banks.transfer.${type}.${outcome}`, { account: transaction.counterparty });
  // Large text would push the reason for a failure and the location of the money off the screen.
  const isCondensed = useHasLargeText() && outcome === 'failed';
  useAnnouncement(description);

  return (
    <>
      <AmountSummary
        icon={!isCondensed && <OutcomeIcon status={status} pendingIcon={Landmark} />}
        amount={amount}
        description={description}
      />
      {isUnconfirmed ? (
        <StatusNotice transaction={transaction} />
      ) : (
        <>
          <TransferTimeline transaction={transaction} type={type} outcome={outcome} omitsRequest={isCondensed} />
          {status === 'pending' && <SafetyNote message={t(`banks.transfer.${type}.safety`, { amount })} />}
        </>
      )}
    </>
  );
}

export function BankTransferScreen({ route }: ScreenProps<'BankTransfer'>): ReactNode {
  const { t } = useTranslation();
  const replaceFlow = useReplaceFlow();
  const { transactionId, type } = route.params;
  const { transaction, query } = useTransaction(transactionId);
  const walletSelector = useWalletSelector(transaction?.walletId);
  useScreenTitle(t(`banks.transfer.${type}.title`));

  const retryAction = {
    label: t(transaction?.failureReason === 'bank_account_closed' ? 'banks.otherAccount' : 'common.retry'),
    onPress: (): void => replaceFlow('DollarMethod', { ...walletSelector, type }),
  };
  const footer = (
    <TransferResultButtons
      transactionId={transactionId}
      hasReceipt={transaction?.status === 'completed'}
      retryAction={transaction && isUnsuccessful(transaction) ? retryAction : undefined}
    />
  );
  return (
    <WalletScreen footer={footer}>
      {transaction ? (
        <TransferStatus transaction={transaction} type={type} />
      ) : (
        <QueryFallback query={query} skeleton={<SummarySkeleton />} />
      )}
    </WalletScreen>
  );
}
