import { useMutation, useQuery } from '@tanstack/react-query';
import { hasErrorCode } from '@wallet/api';
import { CURRENCIES, formatAmount, getBalance } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FETCHED_ONCE } from '../../api/query-options.ts';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import { useApi } from '../../api/use-api.ts';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { useReplaceFlow } from '../../routes/use-replace-flow.ts';
import { Banner } from '../../ui/Banner.tsx';
import { SummarySkeleton } from '../../ui/SummarySkeleton.tsx';
import { PaymentGate } from '../availability/index.ts';
import { QuotedPaymentFooter } from '../convert/index.ts';
import { PreviewFailure, PreviewFailureFooter } from '../send-review/index.ts';
import { useWallet, WalletScreen } from '../wallet/index.ts';
import { getRefundDebits } from './get-refund-debits.ts';
import { RefundSummary } from './RefundSummary.tsx';
import { useSubmitRefund } from './use-submit-refund.ts';

export function RefundReviewScreen({ route: { params } }: ScreenProps<'RefundReview'>): ReactNode {
  const { t } = useTranslation();
  const { describeCode } = useErrorMessages();
  const api = useApi();
  const replaceFlow = useReplaceFlow();
  const { sale, usdCents, destination } = params;
  const { walletId } = sale.transaction;
  const { data: wallet } = useWallet(walletId);
  const request = { saleId: sale.id, usdCents, destination };
  const previewQuery = useQuery({
    ...FETCHED_ONCE,
    queryKey: ['refundPreview', request],
    queryFn: () => api.previewRefund(request),
  });
  const refundMutation = useMutation({
    mutationFn: useSubmitRefund(params),
    onSuccess: (transactionId) => transactionId && replaceFlow('PaymentResult', { transactionId }),
    onError: (error) => hasErrorCode(error, 'fee_changed') && previewQuery.refetch(),
  });
  const { data: preview, error: previewError } = previewQuery;

  function refreshPreview(): void {
    refundMutation.reset();
    void previewQuery.refetch();
  }

  if (previewError) {
    return (
      <WalletScreen footer={<PreviewFailureFooter error={previewError} onRetry={refreshPreview} />}>
        <PreviewFailure error={previewError} />
      </WalletScreen>
    );
  }
  if (!preview) {
    return (
      <WalletScreen>
        <QueryFallback query={previewQuery} skeleton={<SummarySkeleton />} />
      </WalletScreen>
    );
  }

  const debits = getRefundDebits(preview);
  const isAboveBalance = wallet && CURRENCIES.some((currency) => debits[currency] > getBalance(wallet, currency));
  const footer = (
    <QuotedPaymentFooter
      label={t('refunds.confirm', { amount: formatAmount(preview.usdCents, 'USD') })}
      quote={preview.quote}
      validationMessage={isAboveBalance ? describeCode('insufficient_balance') : null}
      error={refundMutation.error}
      isBusy={refundMutation.isPending || previewQuery.isFetching}
      onRefresh={refreshPreview}
      onConfirm={() => refundMutation.mutate(preview)}
    />
  );
  return (
    <PaymentGate walletId={walletId} features={preview.quote ? [preview.rail, 'conversion'] : [preview.rail]}>
      <WalletScreen footer={footer}>
        {preview.usdCents !== usdCents && (
          <Banner message={t('refunds.amountDiffers', { amount: formatAmount(usdCents, 'USD') })} />
        )}
        <RefundSummary sale={sale} preview={preview} />
      </WalletScreen>
    </PaymentGate>
  );
}
