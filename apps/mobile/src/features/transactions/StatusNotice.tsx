import { DOLLAR_REFUND_WINDOW_MINUTES, isIncomingType } from '@wallet/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { Banner } from '../../ui/Banner.tsx';
import type { DisplayedTransaction } from '../payments/index.ts';
import { ConfirmationProgress } from './ConfirmationProgress.tsx';
import { isDollarTransfer } from './describe-transaction.ts';

/** Says where the money of a pending or unsuccessful transaction is. */
export function StatusNotice({ transaction }: { transaction: DisplayedTransaction }): ReactNode {
  const { t } = useTranslation();
  const { describeCode } = useErrorMessages();
  const { type, status, rail, currency, failureReason, returnedSats } = transaction;

  if (failureReason) {
    // ConversionNotice explains money that was returned as bitcoin.
    const isReturned = !isIncomingType(type) && !returnedSats;
    return (
      <>
        {isReturned && <Banner icon={Info} tone="primary" message={t('transactions.moneyReturned')} />}
        <Banner tone="danger" message={describeCode(failureReason)} />
      </>
    );
  }
  if (status === 'void') {
    const message = t(isDollarTransfer(transaction) ? 'dollarTransfers.void' : 'transactions.void');
    return <Banner tone="danger" message={message} />;
  }
  if (status === 'expired' || status === 'canceled') {
    const message = t(isIncomingType(type) ? 'transactions.balanceUnchanged' : 'transactions.moneyReturned');
    return <Banner icon={Info} tone="primary" message={message} />;
  }
  if (status !== 'pending') {
    return null;
  }
  if ('isUnconfirmed' in transaction) {
    return <Banner icon={Hourglass} message={t('transactions.unconfirmed')} />;
  }
  if (rail === 'lightning') {
    const message = t(`transactions.lightningPending.${currency}`, { minuteCount: DOLLAR_REFUND_WINDOW_MINUTES });
    return <Banner icon={Hourglass} message={message} />;
  }
  return rail === 'onchain' && <ConfirmationProgress transaction={transaction} />;
}
