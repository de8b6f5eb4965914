import type { ApiClient, TransferPreview, TransferPreviewRequest } from '@wallet/api';
import { convertRoundingDown, toCentsPerBtc } from '@wallet/domain';
import { fetchPayInvoice } from '../../lnurl/lnurl-client.ts';
import { LnurlError } from '../../lnurl/lnurl-error.ts';
import type { PayRequest } from '../../lnurl/parse-service-request.ts';
import type { SendReviewParams } from '../../routes/send.ts';
import { omitUnpayableSpeeds } from './onchain-speed.ts';

/** The parameters of Review, once its balance and rail are chosen. */
export type ReviewRequest = SendReviewParams & TransferPreviewRequest;

/** `destination` is what the server previewed: for an LNURL, the invoice of its service. */
export type PreviewedTransfer = TransferPreview & { destination: string };

async function previewDestination(api: ApiClient, request: TransferPreviewRequest): Promise<PreviewedTransfer> {
  return { ...omitUnpayableSpeeds(await api.previewTransfer(request)), destination: request.destination };
}

async function previewLnurlPayment(
  api: ApiClient,
  { walletId, currency, amount = 0, fixedSats = 0, sendAll, initialNote }: ReviewRequest,
  payRequest: PayRequest,
): Promise<PreviewedTransfer> {
  async function previewInvoice(amountSats: number): Promise<PreviewedTransfer> {
    const destination = await fetchPayInvoice(payRequest, amountSats, initialNote);
    return previewDestination(api, { walletId, currency, destination });
  }

  const preview = await previewInvoice(fixedSats);
  if (!sendAll) {
    return preview;
  }
  // The fee is known only from an invoice, so Send all requests a second one for the balance less that fee.
  const spendableAmount = amount - preview.feeAmount;
  const spendableSats = preview.rateUsdPerBtc
    ? convertRoundingDown(spendableAmount, currency, toCentsPerBtc(preview.rateUsdPerBtc))
    : spendableAmount;
  if (spendableSats < payRequest.minimumSats) {
    throw new LnurlError('insufficient_balance', `spendableSats=${spendableSats} is below ${payRequest.minimumSats}`);
  }
  return previewInvoice(spendableSats);
}

export function previewTransfer(api: ApiClient, request: ReviewRequest): Promise<PreviewedTransfer> {
  const { walletId, destination, currency, amount, speed, sendAll, payRequest } = request;
  return payRequest
    ? previewLnurlPayment(api, request, payRequest)
    : previewDestination(api, { walletId, destination, currency, amount, speed, sendAll });
}
