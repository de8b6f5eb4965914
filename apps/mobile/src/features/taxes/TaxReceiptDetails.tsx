import type { TaxPayment } from '@wallet/api';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language.ts';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { useAppNavigation } from '../../routes/index.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { ReceiptDetails, ShareReceiptButton } from '../receipts/index.ts';
import { buildTaxReceipt } from './build-tax-receipt.ts';

export function TaxReceiptDetails({ taxPayment, icon }: { taxPayment: TaxPayment; icon: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { describeCode } = useErrorMessages();
  const { failureReason } = taxPayment.transaction;
  return (
    <ReceiptDetails receipt={buildTaxReceipt(taxPayment, t, useLanguage())} icon={icon}>
      {taxPayment.status === 'pending' && <Banner icon={Hourglass} message={t('taxes.pending')} />}
      {failureReason !== null && <Banner tone="danger" message={describeCode(failureReason)} />}
    </ReceiptDetails>
  );
}

/** Shares the receipt of a completed payment, or looks up the form of a failed one again. */
export function TaxPaymentAction({ taxPayment }: { taxPayment: TaxPayment }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { status, formNumber, period, transaction } = taxPayment;
  switch (status) {
    case 'completed':
      return <ShareReceiptButton receipt={buildTaxReceipt(taxPayment, t, language)} />;
    case 'failed':
      return (
        <Button
          variant="secondary"
          label={t('common.retry')}
          onPress={() => navigation.replace('TaxReview', { walletId: transaction.walletId, formNumber, period })}
        />
      );
    case 'pending':
      return null;
  }
}
