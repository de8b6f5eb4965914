import type { ColorName } from '@wallet/presentation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language.ts';
import { AddressCard } from '../../ui/AddressCard.tsx';
import { AmountSummary } from '../../ui/AmountSummary.tsx';
import { Card, Divider } from '../../ui/Card.tsx';
import { CopyableRow, DetailRow } from '../../ui/DetailRow.tsx';
import { useAnnouncement } from '../../ui/use-announcement.ts';
import type { DisplayedTransaction } from '../payments/index.ts';
import { type Receipt, ShareButton } from '../receipts/index.ts';
import { buildReceipt } from './build-receipt.ts';
import { ConversionNotice } from './ConversionNotice.tsx';
import { getStatusLabel, getTransactionAmounts, isUnsuccessful } from './describe-transaction.ts';
import { StatusNotice } from './StatusNotice.tsx';

interface ReceiptDetailsProps {
  receipt: Receipt;
  icon?: ReactNode;
  amountColor?: ColorName;
  /** Shown between the amount and the fields. */
  children?: ReactNode;
}

export function ReceiptDetails({ receipt, icon, amountColor, children }: ReceiptDetailsProps): ReactNode {
  const { address, fields, identifiers, ...summary } = receipt;
  return (
    <>
      <AmountSummary {...summary} icon={icon} amountColor={amountColor} />
      {children}
      {address && <AddressCard label={address.label} address={address.value} />}
      <Card hasRows>
        {fields.map((field) => (
          <DetailRow key={field.label} {...field} />
        ))}
        <Divider />
        {identifiers.map((field) => (
          <CopyableRow key={field.label} {...field} />
        ))}
      </Card>
    </>
  );
}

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
      <StatusNotice transaction={transaction} />
      <ConversionNotice transaction={transaction} />
    </ReceiptDetails>
  );
}

/** Renders only for a completed transaction, so that a shared receipt always proves a payment. */
export function ShareReceiptButton({ transaction }: { transaction: DisplayedTransaction | undefined }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return transaction?.status === 'completed' && <ShareButton receipt={buildReceipt(transaction, t, language)} />;
}
