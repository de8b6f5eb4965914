import type { ReactNode } from 'react';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import type { ScreenProps } from '../../routes/index.ts';
import { SummarySkeleton } from '../../ui/SummarySkeleton.tsx';
import { WalletScreen } from '../wallet/index.ts';
import { useTaxPayment } from './queries.ts';
import { TaxPaymentIcon } from './TaxPaymentRow.tsx';
import { TaxPaymentAction, TaxReceiptDetails } from './TaxReceiptDetails.tsx';

/** A past tax payment. */
export function TaxReceiptScreen({ route }: ScreenProps<'TaxReceipt'>): ReactNode {
  const { taxPayment, query } = useTaxPayment(route.params.taxPaymentId);
  return (
    <WalletScreen footer={taxPayment && <TaxPaymentAction taxPayment={taxPayment} />}>
      {taxPayment ? (
        <TaxReceiptDetails taxPayment={taxPayment} icon={<TaxPaymentIcon status={taxPayment.status} size={56} />} />
      ) : (
        <QueryFallback query={query} skeleton={<SummarySkeleton />} />
      )}
    </WalletScreen>
  );
}
