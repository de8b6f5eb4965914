import type { Quote } from '@wallet/api';
import { formatAmount, getInputCurrency, getOtherCurrency } from '@wallet/domain';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import { useSubmitPayment } from '../payments/index.ts';

/** Returns the function that converts at a quote. It has the contract of `useSubmitPayment`. */
export function useSubmitConversion(walletId: string | undefined): (quote: Quote) => Promise<string | null> {
  const { t } = useTranslation();
  const api = useApi();
  const submitPayment = useSubmitPayment();
  return ({ id, direction, inputAmount, outputAmount, rate }) => {
    const currency = getInputCurrency(direction);
    const amounts = {
      input: formatAmount(inputAmount, currency),
      output: formatAmount(outputAmount, getOtherCurrency(currency)),
    };
    return submitPayment({
      walletId,
      description: t('convert.authorize', amounts),
      expectedTransaction: {
        type: 'convert',
        rail: 'internal',
        currency,
        amount: inputAmount,
        outputAmount,
        rateUsdPerBtc: rate,
      },
      sendRequest: (request) => api.createConversion({ ...request, quoteId: id }),
    });
  };
}
