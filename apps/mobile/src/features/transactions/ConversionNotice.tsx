import { formatAmount, getOtherCurrency, isIncomingType } from '@wallet/domain';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { Banner } from '../../ui/Banner.tsx';
import type { DisplayedTransaction } from '../payments/index.ts';

/** Explains an automatic conversion, or why money that was expected in dollars is in bitcoin. */
export function ConversionNotice({ transaction }: { transaction: DisplayedTransaction }): ReactNode {
  const { t } = useTranslation();
  const { describeCode } = useErrorMessages();
  const { type, status, currency, counterAmount, unconvertedReason } = transaction;
  if (unconvertedReason) {
    return <Banner icon={Info} message={describeCode(unconvertedReason)} />;
  }
  if (status !== 'completed' || counterAmount === undefined) {
    return null;
  }
  const amount = formatAmount(counterAmount, getOtherCurrency(currency));
  const message = t(isIncomingType(type) ? 'transactions.convertedReceipt' : 'transactions.convertedPayment', {
    amount,
  });
  return <Banner icon={ArrowLeftRight} tone="primary" message={message} />;
}
