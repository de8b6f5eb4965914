import type { PaymentRequest, Transaction } from '@wallet/api';
import { DOLLAR_TRANSACTION_TYPES, formatAmount } from '@wallet/domain';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import type { DollarTransferDraft } from '../../routes/dollar-transfers.ts';
import { useReplaceFlow } from '../../routes/use-replace-flow.ts';
import { useCacheCashCode } from '../atms/index.ts';
import { useSubmitPayment } from '../payments/index.ts';
import { getTargetName } from './get-target-name.ts';

/** Returns a function that authorizes and sends a draft, and then opens its status. It rejects only if no money moved. */
export function useSubmitDollarTransfer({
  walletId,
  type,
  target,
  usdCents,
}: DollarTransferDraft): () => Promise<void> {
  const { t } = useTranslation();
  const api = useApi();
  const submitPayment = useSubmitPayment();
  const cacheCashCode = useCacheCashCode();
  const replaceFlow = useReplaceFlow();

  async function sendRequest(request: PaymentRequest): Promise<Transaction> {
    if (target.rail === 'bank') {
      return api.createBankTransfer({ ...request, type, usdCents, bankAccountId: target.bankAccount.id });
    }
    const { transaction, ...cashCode } = await api.createCashCode({ ...request, type, usdCents, atmId: target.atm.id });
    cacheCashCode(cashCode);
    return transaction;
  }

  return async () => {
    const { rail } = target;
    const transactionId = await submitPayment({
      walletId,
      description: t(`dollarTransfers.${type}.authorize`, { amount: formatAmount(usdCents, 'USD') }),
      expectedTransaction: {
        type: DOLLAR_TRANSACTION_TYPES[rail][type],
        rail,
        currency: 'USD',
        amount: usdCents,
        counterparty: getTargetName(target),
      },
      sendRequest,
    });
    if (transactionId === null) {
      return;
    }
    if (rail === 'bank') {
      replaceFlow('BankTransfer', { transactionId, type });
    } else {
      replaceFlow('CashCode', { cashCodeId: transactionId });
    }
  };
}
