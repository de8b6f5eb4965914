import type { Quote, TaxForm } from '@wallet/api';
import { formatAmount } from '@wallet/domain';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import { useSubmitPayment } from '../payments/index.ts';

/** What the screen showed when the owner confirmed. With `quote`, the bitcoin balance pays. */
export interface ApprovedTaxPayment {
  form: TaxForm;
  quote: Quote | undefined;
}

export function useSubmitTaxPayment(walletId: string): (payment: ApprovedTaxPayment) => Promise<string | null> {
  const { t } = useTranslation();
  const api = useApi();
  const submitPayment = useSubmitPayment();
  return ({ form: { formNumber, period, amountDueCents }, quote }) => {
    const amount = formatAmount(amountDueCents, 'USD');
    const payment = {
      formNumber,
      period,
      amountDueCents,
      currency: quote ? 'BTC' : 'USD',
      quoteId: quote?.id,
    } as const;
    return submitPayment({
      walletId,
      description: quote
        ? t('taxes.authorizeFromBitcoin', { amount, sats: formatAmount(quote.inputAmount, 'BTC') })
        : t('taxes.authorize', { amount }),
      expectedTransaction: { type: 'tax', rail: 'internal', currency: 'USD', amount: amountDueCents },
      sendRequest: async ({ id, authorization }) =>
        (await api.createTaxPayment({ ...payment, id, authorization })).transaction,
    });
  };
}
