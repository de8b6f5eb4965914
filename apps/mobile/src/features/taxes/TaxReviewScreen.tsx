import { useMutation, useQuery } from '@tanstack/react-query';
import { hasErrorCode } from '@wallet/api';
import type { ReactNode } from 'react';
import { FETCHED_ONCE } from '../../api/query-options.ts';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import { useApi } from '../../api/use-api.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { useReplaceFlow } from '../../routes/use-replace-flow.ts';
import { SummarySkeleton } from '../../ui/SummarySkeleton.tsx';
import { WalletScreen } from '../wallet/index.ts';
import { TaxBill } from './TaxBill.tsx';
import { getTaxFailureCode, TaxFailure } from './TaxFailure.tsx';
import { useSubmitTaxPayment } from './use-submit-tax-payment.ts';

/** Looks up a form, and pays it or explains why it cannot be paid. */
export function TaxReviewScreen({ route }: ScreenProps<'TaxReview'>): ReactNode {
  const api = useApi();
  const replaceFlow = useReplaceFlow();
  const { walletId, ...request } = route.params;
  const lookup = useQuery({
    ...FETCHED_ONCE,
    queryKey: ['taxForm', request],
    queryFn: () => api.lookUpTaxForm(request),
  });
  const payment = useMutation({
    mutationFn: useSubmitTaxPayment(walletId),
    onSuccess: (taxPaymentId) => taxPaymentId && replaceFlow('TaxReceipt', { taxPaymentId }),
    onError: (error) => hasErrorCode(error, 'tax_amount_changed') && lookup.refetch(),
  });

  function retryLookup(): void {
    payment.reset();
    void lookup.refetch();
  }

  const failureCode = getTaxFailureCode(lookup.error ?? payment.error);
  if (failureCode) {
    return <TaxFailure code={failureCode} onRetry={retryLookup} />;
  }
  if (!lookup.isSuccess) {
    return (
      <WalletScreen>
        <QueryFallback query={lookup} skeleton={<SummarySkeleton />} />
      </WalletScreen>
    );
  }
  return <TaxBill walletId={walletId} form={lookup.data} payment={payment} />;
}
