import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import { type RouteParams, type ScreenProps, useAppNavigation } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { SummarySkeleton } from '../../ui/SummarySkeleton.tsx';
import { useUnconfirmedTransactions } from '../payments/index.ts';
import { OutcomeIcon, PaymentResult } from '../transactions/index.ts';
import { WalletScreen } from '../wallet/index.ts';
import { useTaxPayment } from './queries.ts';
import { TaxPaymentAction, TaxReceiptDetails } from './TaxReceiptDetails.tsx';

function TaxResult({ taxPaymentId }: RouteParams['TaxResult']): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { taxPayment, query } = useTaxPayment(taxPaymentId);
  const footer = (
    <>
      {taxPayment && <TaxPaymentAction taxPayment={taxPayment} />}
      <Button label={t('common.done')} onPress={() => navigation.popToTop()} />
    </>
  );
  return (
    <WalletScreen hasHeader={false} footer={footer}>
      {taxPayment ? (
        <TaxReceiptDetails taxPayment={taxPayment} icon={<OutcomeIcon status={taxPayment.status} />} />
      ) : (
        <QueryFallback query={query} skeleton={<SummarySkeleton />} />
      )}
    </WalletScreen>
  );
}

/** The end of Pay taxes. */
export function TaxResultScreen({ route: { params } }: ScreenProps<'TaxResult'>): ReactNode {
  // After a lost response, only the phone's own record exists until the server resolves the id.
  const isUnconfirmed = useUnconfirmedTransactions().some(({ id }) => id === params.taxPaymentId);
  return isUnconfirmed ? <PaymentResult transactionId={params.taxPaymentId} /> : <TaxResult {...params} />;
}
