import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language.ts';
import { useAnnouncement } from '../../ui/use-announcement.ts';
import type { DisplayedTransaction } from '../payments/index.ts';
import { ReceiptDetails } from '../receipts/index.ts';
import { buildReceipt } from './build-receipt.ts';
import { ConversionNotice } from './ConversionNotice.tsx';
import { getStatusLabel, getTransactionAmounts, isUnsuccessful } from './describe-transaction.ts';
import { StatusNotice } from './StatusNotice.tsx';

export function ReceiptView({ transaction, icon }: { transaction: DisplayedTransaction; icon: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const receipt = buildReceipt(transaction, t, useLanguage());
  const isCredit = getTransactionAmounts(transaction, t).sign === '+';
  const neutralColor = isUnsuccessful(transaction) ? 'textMuted' : 'text';
  useAnnouncement(getStatusLabel(transaction, t));
  return (
    <ReceiptDetails
      receipt={isCredit ? { ...receipt, amount: `+${receipt.amount}` } : receipt}
      icon={icon}
      amountColor={isCredit ? 'success' : neutralColor}
    >
      <ConversionNotice transaction={transaction} />
      <StatusNotice transaction={transaction} />
    </ReceiptDetails>
  );
}
