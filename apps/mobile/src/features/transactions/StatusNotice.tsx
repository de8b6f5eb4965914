import { DOLLAR_REFUND_WINDOW_MINUTES } from '@wallet/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { Banner } from '../../ui/Banner.tsx';
import type { DisplayedTransaction } from '../payments/index.ts';
import { ConfirmationProgress } from './ConfirmationProgress.tsx';

/** Says where the money of a pending or unsuccessful transaction is. */
export function StatusNotice({ transaction }: { transaction: DisplayedTransaction }): ReactNode {
  const { t } = useTranslation();
  const { describeCode } = useErrorMessages();
  const { status, rail, currency, failureReason } = transaction;

  if (failureReason) {
    return <Banner tone="danger" message={describeCode(failureReason)} />;
  }
  if (status === 'void') {
    return <Banner tone="danger" message={t('transactions.void')} />;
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
