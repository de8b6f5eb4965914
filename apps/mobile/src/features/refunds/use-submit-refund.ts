import type { RefundPreview } from '@wallet/api';
import { formatAmount } from '@wallet/domain';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import type { RouteParams } from '../../routes/index.ts';
import { useSubmitPayment } from '../payments/index.ts';

/** Returns a function that authorizes and sends the refund exactly as `preview` states it. */
export function useSubmitRefund({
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
            convertedAmount: formatAmount(quote.inputAmount, 'USD'),
          })
        : t('refunds.authorize', { amount: formatAmount(amount, currency) }),
      expectedTransaction: { type: 'refund', rail, currency, amount, feeAmount, counterparty: sale.customerName ?? '' },
      sendRequest: async ({ id, authorization }) =>
        (await api.createRefund({ ...refund, id, authorization })).transaction,
    });
  };
}
