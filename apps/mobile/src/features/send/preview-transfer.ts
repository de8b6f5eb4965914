import { type ApiClient, hasErrorCode, type TransferPreview, type TransferPreviewRequest } from '@wallet/api';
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

/** The invoices that an LNURL service has issued for one Review, by amount and comment. Some issue only one. */
export type InvoiceCache = Map<string, string>;

async function previewDestination(api: ApiClient, request: TransferPreviewRequest): Promise<PreviewedTransfer> {
  return { ...omitUnpayableSpeeds(await api.previewTransfer(request)), destination: request.destination };
}

async function previewLnurlPayment(
  api: ApiClient,
  { walletId, currency, amount = 0, fixedSats = 0, sendAll, initialNote }: ReviewRequest,
  payRequest: PayRequest,
  invoiceCache: InvoiceCache,
): Promise<PreviewedTransfer> {
  async function previewInvoice(amountSats: number): Promise<PreviewedTransfer> {
    const key = `${amountSats}:${initialNote}`;
    const cachedInvoice = invoiceCache.get(key);
    const destination = cachedInvoice ?? (await fetchPayInvoice(payRequest, amountSats, initialNote));
    invoiceCache.set(key, destination);
    try {
      return await previewDestination(api, { walletId, currency, destination });
    } catch (error) {
      if (!cachedInvoice || !hasErrorCode(error, 'invoice_expired')) {
        throw error;
      }
      invoiceCache.delete(key);
      return previewInvoice(amountSats);
    }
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

export function previewTransfer(
  api: ApiClient,
  request: ReviewRequest,
  invoiceCache: InvoiceCache,
): Promise<PreviewedTransfer> {
  const { walletId, destination, currency, amount, speed, sendAll, payRequest } = request;
  return payRequest
    ? previewLnurlPayment(api, request, payRequest, invoiceCache)
    : previewDestination(api, { walletId, destination, currency, amount, speed, sendAll });
}
