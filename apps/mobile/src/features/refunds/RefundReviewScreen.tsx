import { useMutation, useQuery } from '@tanstack/react-query';
import { hasErrorCode, type RefundPreview, type Sale } from '@wallet/api';
import { CURRENCIES, type Currency, formatAmount, getBalance } from '@wallet/domain';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FETCHED_ONCE } from '../../api/query-options.ts';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import { useApi } from '../../api/use-api.ts';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import type { RouteParams, ScreenProps } from '../../routes/index.ts';
import { useReplaceFlow } from '../../routes/use-replace-flow.ts';
import { AmountSummary } from '../../ui/AmountSummary.tsx';
import { Banner } from '../../ui/Banner.tsx';
import { Card, Divider } from '../../ui/Card.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { SummarySkeleton } from '../../ui/SummarySkeleton.tsx';
import { useIsCompact } from '../../ui/theme.ts';
import { PaymentGate } from '../availability/index.ts';
import { QuotedPaymentFooter } from '../convert/index.ts';
import { useSubmitPayment } from '../payments/index.ts';
import { PreviewFailure, PreviewFailureFooter } from '../send-review/index.ts';
import { useWallet, WalletScreen } from '../wallet/index.ts';

function useSubmitRefund({
  sale,
  destination,
}: RouteParams['RefundReview']): (preview: RefundPreview) => Promise<string | null> {
  const { t } = useTranslation();
  const api = useApi();
  const submitPayment = useSubmitPayment();
  return ({ rail, usdCents, currency, amount, feeAmount, quote }) => {
    const refund = { saleId: sale.id, usdCents, destination, maxFeeAmount: feeAmount, quoteId: quote?.id };
    return submitPayment({
      walletId: sale.transaction.walletId,
      description: quote
        ? t('refunds.authorizeWithConversion', {
            amount: formatAmount(amount, currency),
            cost: formatAmount(quote.inputAmount, 'USD'),
          })
        : t('refunds.authorize', { amount: formatAmount(amount, currency) }),
      expectedTransaction: { type: 'refund', rail, currency, amount, feeAmount, counterparty: sale.customerName ?? '' },
      sendRequest: async ({ id, authorization }) =>
        (await api.createRefund({ ...refund, id, authorization })).transaction,
    });
  };
}

/** Returns the most that the refund takes from each balance. */
function getDebits({ currency, amount, feeAmount, quote }: RefundPreview): Record<Currency, number> {
  if (currency === 'USD') {
    return { USD: amount, BTC: 0 };
  }
  return { USD: quote?.inputAmount ?? 0, BTC: Math.max(0, amount + feeAmount - (quote?.outputAmount ?? 0)) };
}

function RefundSummary({ sale, preview }: { sale: Sale; preview: RefundPreview }): ReactNode {
  const { t } = useTranslation();
  const { usdCents, currency, amount, feeAmount, quote } = preview;
  const debits = getDebits(preview);
  return (
    <>
      <AmountSummary
        icon={!useIsCompact() && <IconCircle icon={Undo2} tone="primary" size={56} />}
        amount={formatAmount(usdCents, 'USD')}
        secondaryAmount={currency === 'BTC' ? formatAmount(amount, currency) : null}
      />
      <Card hasRows>
        <DetailRow label={t('transactions.fields.to')} value={sale.customerName ?? t('refunds.customerInvoice')} />
        <DetailRow
          label={t(`send.feeLabels.${feeAmount === 0 ? 'internal' : 'lightning'}`)}
          value={formatAmount(feeAmount, currency)}
        />
        {CURRENCIES.filter((source) => debits[source] > 0).map((source) => (
          <DetailRow key={source} label={t(`refunds.debits.${source}`)} value={formatAmount(debits[source], source)} />
        ))}
        <Divider />
        <DetailRow label={t('refunds.remaining')} value={formatAmount(sale.refundableCents - usdCents, 'USD')} />
      </Card>
      {quote && (
        <Banner
          icon={ArrowLeftRight}
          tone="primary"
          message={t('refunds.conversion', {
            input: formatAmount(quote.inputAmount, 'USD'),
            output: formatAmount(quote.outputAmount, 'BTC'),
          })}
        />
      )}
    </>
  );
}

export function RefundReviewScreen({ route: { params } }: ScreenProps<'RefundReview'>): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const replaceFlow = useReplaceFlow();
  const { sale, usdCents, destination } = params;
  const request = { saleId: sale.id, usdCents, destination };
  const query = useQuery({
    ...FETCHED_ONCE,
    queryKey: ['refundPreview', request],
    queryFn: () => api.previewRefund(request),
  });
  const refund = useMutation({
    mutationFn: useSubmitRefund(params),
    onSuccess: (transactionId) => transactionId && replaceFlow('PaymentResult', { transactionId }),
    onError: (error) => hasErrorCode(error, 'fee_changed') && query.refetch(),
  });
  const { data: preview } = query;
  const { data: wallet } = useWallet(sale.transaction.walletId);
  const { describeCode } = useErrorMessages();

  if (!preview || query.isError) {
    return (
      <WalletScreen
        footer={query.isError && <PreviewFailureFooter error={query.error} onRetry={() => void query.refetch()} />}
      >
        {query.isError ? (
          <PreviewFailure error={query.error} />
        ) : (
          <QueryFallback query={query} skeleton={<SummarySkeleton />} />
        )}
      </WalletScreen>
    );
  }
  const isUnaffordable =
    wallet && CURRENCIES.some((currency) => getDebits(preview)[currency] > getBalance(wallet, currency));
  const footer = (
    <QuotedPaymentFooter
      label={t('refunds.confirm', { amount: formatAmount(preview.usdCents, 'USD') })}
      quote={preview.quote}
      validationMessage={isUnaffordable ? describeCode('insufficient_balance') : null}
      error={refund.error}
      isBusy={refund.isPending || query.isFetching}
      onRefresh={() => {
        refund.reset();
        void query.refetch();
      }}
      onConfirm={() => refund.mutate(preview)}
    />
  );
  return (
    <PaymentGate
      walletId={sale.transaction.walletId}
      features={preview.quote ? [preview.rail, 'conversion'] : [preview.rail]}
    >
      <WalletScreen footer={footer}>
        {preview.usdCents !== usdCents && (
          <Banner message={t('refunds.amountDiffers', { amount: formatAmount(usdCents, 'USD') })} />
        )}
        <RefundSummary sale={sale} preview={preview} />
      </WalletScreen>
    </PaymentGate>
  );
}
