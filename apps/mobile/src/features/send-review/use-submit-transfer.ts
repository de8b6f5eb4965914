import type { Transaction, TransferPreview, TransferRequest } from '@wallet/api';
import { type Currency, formatAmount } from '@wallet/domain';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import { useSubmitPayment } from '../payments/index.ts';
import { getCharge } from './get-charge.ts';
import type { ReviewRequest } from './preview-transfer.ts';
import type { ApprovedTransfer } from './send-machine.ts';

function buildFeeFields({ preview, speed }: ApprovedTransfer): Partial<TransferRequest> {
  switch (preview.rail) {
    case 'internal':
      return {};
    case 'lightning':
      return { maxFeeAmount: preview.feeAmount };
    case 'onchain':
      return { feeAmount: preview.feeAmount, speed };
  }
}

function buildHistoryFields(preview: TransferPreview, note: string): Partial<Transaction> {
  const charge = getCharge(preview);
  if (charge) {
    return { note: charge.note, counterparty: charge.businessName };
  }
  switch (preview.rail) {
    case 'internal':
      return { note, counterparty: preview.recipient.displayName, counterpartyUsername: preview.recipient.username };
    case 'lightning':
      return { note: note || preview.description };
    case 'onchain':
      return { note, counterparty: preview.address };
  }
}

/** The PIN prompt repeats the fee, which large text can push below the visible part of Review. */
function describePayment(preview: TransferPreview, currency: Currency, t: TFunction): string {
  const amount = formatAmount(preview.amount, currency);
  const charge = getCharge(preview);
  if (charge) {
    return t('charge.authorize', { amount, name: charge.businessName });
  }
  if (preview.rail === 'internal') {
    return t('send.authorize.internal', { amount, name: preview.recipient.displayName });
  }
  const fee = formatAmount(preview.feeAmount, currency);
  return t(`send.authorize.${preview.isInApp ? 'free' : preview.rail}`, { amount, fee });
}

/** Returns the function that sends exactly the amount and fee that Review showed. */
export function useSubmitTransfer({
  walletId,
  payRequest,
}: ReviewRequest): (transfer: ApprovedTransfer) => Promise<string | null> {
  const { t } = useTranslation();
  const api = useApi();
  const submitPayment = useSubmitPayment();

  return (transfer) => {
    const { preview, currency } = transfer;
    const { destination, rail, amount, feeAmount, counterAmount, quoteId } = preview;
    // An LNURL invoice has only the hash of its description, so the server cannot name the payment.
    const note = transfer.note || (payRequest?.description ?? '');
    const fields = { currency, amount, ...(payRequest && { counterparty: payRequest.name }) };
    return submitPayment({
      walletId,
      description: describePayment(preview, currency, t),
      expectedTransaction: {
        ...buildHistoryFields(preview, note),
        ...fields,
        type: 'send',
        rail,
        feeAmount,
        counterAmount,
      },
      sendRequest: (request) =>
        api.createTransfer({ ...buildFeeFields(transfer), ...request, ...fields, destination, note, quoteId }),
    });
  };
}
