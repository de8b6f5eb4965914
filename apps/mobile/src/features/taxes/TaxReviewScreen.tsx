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
  const lookupQuery = useQuery({
    ...FETCHED_ONCE,
    queryKey: ['taxForm', request],
    queryFn: () => api.lookUpTaxForm(request),
  });
  const paymentMutation = useMutation({
    mutationFn: useSubmitTaxPayment(walletId),
    onSuccess: (taxPaymentId) => taxPaymentId && replaceFlow('TaxResult', { taxPaymentId }),
    onError: (error) => hasErrorCode(error, 'tax_amount_changed') && lookupQuery.refetch(),
  });

  function retryLookup(): void {
    paymentMutation.reset();
    void lookupQuery.refetch();
  }

  const failureCode = getTaxFailureCode(lookupQuery.error ?? paymentMutation.error);
  if (failureCode) {
    return <TaxFailure code={failureCode} request={request} onRetry={retryLookup} />;
  }
  if (!lookupQuery.isSuccess) {
    return (
      <WalletScreen>
        <QueryFallback query={lookupQuery} skeleton={<SummarySkeleton />} />
      </WalletScreen>
    );
  }
  return <TaxBill walletId={walletId} form={lookupQuery.data} paymentMutation={paymentMutation} />;
}
