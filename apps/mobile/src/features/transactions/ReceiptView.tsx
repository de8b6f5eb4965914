import Hourglass from 'lucide-react-native/icons/hourglass';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device-services.ts';
import { useLanguage } from '../../i18n/language.ts';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { AmountSummary } from '../../ui/AmountSummary.tsx';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card, Divider } from '../../ui/Card.tsx';
import { CopyableRow, DetailRow } from '../../ui/DetailRow.tsx';
import { useAnnouncement } from '../../ui/use-announcement.ts';
import type { DisplayedTransaction } from '../payments/index.ts';
import { buildReceipt, formatReceiptText } from './build-receipt.ts';

export function ReceiptView({ transaction, icon }: { transaction: DisplayedTransaction; icon: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { fields, identifiers, ...summary } = buildReceipt(transaction, t, useLanguage());
  const { describeCode } = useErrorMessages();
  useAnnouncement(t(`transactions.statuses.${transaction.status}`));
  return (
    <>
      <AmountSummary {...summary} icon={icon} />
      {'isUnconfirmed' in transaction && transaction.status === 'pending' && (
        <Banner icon={Hourglass} message={t('transactions.unconfirmed')} />
      )}
      {transaction.status === 'void' && <Banner tone="danger" message={t('transactions.void')} />}
      {transaction.failureReason && <Banner tone="danger" message={describeCode(transaction.failureReason)} />}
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

/** Renders only for a completed transaction, so that a shared receipt always proves a payment. */
export function ShareReceiptButton({ transaction }: { transaction: DisplayedTransaction | undefined }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { sharing } = useDevice();
  if (transaction?.status !== 'completed') {
    return null;
  }
  const text = formatReceiptText(buildReceipt(transaction, t, language), t);
  return (
    <Button
      variant="secondary"
      icon={Share}
      label={t('transactions.shareReceipt')}
      onPress={() => void sharing.shareText(text)}
    />
  );
}
