import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import { useLanguage } from '../../i18n/language.ts';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { type RouteParams, type ScreenProps, useAppNavigation } from '../../routes/index.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { SummarySkeleton } from '../../ui/SummarySkeleton.tsx';
import { useUnconfirmedTransactions } from '../payments/index.ts';
import { ReceiptDetails, ShareReceiptButton } from '../receipts/index.ts';
import { OutcomeIcon, PaymentResult } from '../transactions/index.ts';
import { WalletScreen } from '../wallet/index.ts';
import { buildTaxReceipt } from './build-tax-receipt.ts';
import { useTaxPayment } from './queries.ts';

function TaxReceipt({ taxPaymentId }: RouteParams['TaxReceipt']): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { describeCode } = useErrorMessages();
  const { taxPayment, query } = useTaxPayment(taxPaymentId);
  const doneButton = <Button label={t('common.done')} onPress={() => navigation.goBack()} />;
  if (!taxPayment) {
    return (
      <WalletScreen hasHeader={false} footer={doneButton}>
        <QueryFallback query={query} skeleton={<SummarySkeleton />} />
      </WalletScreen>
    );
  }

  const { status, transaction } = taxPayment;
  const receipt = buildTaxReceipt(taxPayment, t, language);
  const footer = (
    <>
      {status === 'completed' && <ShareReceiptButton receipt={receipt} />}
      {doneButton}
    </>
  );
  return (
    <WalletScreen hasHeader={false} footer={footer}>
      <ReceiptDetails receipt={receipt} icon={<OutcomeIcon status={status} />}>
        {status === 'pending' && <Banner icon={Hourglass} message={t('taxes.pending')} />}
        {transaction.failureReason !== null && (
          <Banner tone="danger" message={describeCode(transaction.failureReason)} />
        )}
      </ReceiptDetails>
    </WalletScreen>
  );
}

export function TaxReceiptScreen({ route: { params } }: ScreenProps<'TaxReceipt'>): ReactNode {
  // After a lost response, only the phone's own record exists until the server resolves the id.
  const isUnconfirmed = useUnconfirmedTransactions().some(({ id }) => id === params.taxPaymentId);
  return isUnconfirmed ? <PaymentResult transactionId={params.taxPaymentId} /> : <TaxReceipt {...params} />;
}
