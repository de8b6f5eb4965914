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

interface LnurlPayment {
  api: ApiClient;
  request: ReviewRequest;
  payRequest: PayRequest;
  invoiceCache: InvoiceCache;
}

async function previewDestination(api: ApiClient, request: TransferPreviewRequest): Promise<PreviewedTransfer> {
  return { ...omitUnpayableSpeeds(await api.previewTransfer(request)), destination: request.destination };
}

async function previewServiceInvoice(payment: LnurlPayment, amountSats: number): Promise<PreviewedTransfer> {
  const { api, request, payRequest, invoiceCache } = payment;
  const { walletId, currency, initialNote: comment } = request;
  const key = `${amountSats}:${comment}`;
  const cachedInvoice = invoiceCache.get(key);
  const destination = cachedInvoice ?? (await fetchPayInvoice(payRequest, amountSats, comment));
  invoiceCache.set(key, destination);
  try {
    return await previewDestination(api, { walletId, currency, destination });
  } catch (error) {
    if (!cachedInvoice || !hasErrorCode(error, 'invoice_expired')) {
      throw error;
    }
    invoiceCache.delete(key);
    return previewServiceInvoice(payment, amountSats);
  }
}

/** Converts `amount`, in the currency of the paying balance, at the rate of the preview's quote if it has one. */
function convertToSats(amount: number, { rateUsdPerBtc }: TransferPreview): number {
  return rateUsdPerBtc ? convertRoundingDown(amount, 'USD', toCentsPerBtc(rateUsdPerBtc)) : amount;
}

/** The fee is known only from an invoice, so Send all requests a second one for the balance less that fee. */
function previewSendAll(payment: LnurlPayment, firstPreview: PreviewedTransfer): Promise<PreviewedTransfer> {
  const { amount: balance = 0 } = payment.request;
  const { minimumSats } = payment.payRequest;
  const spendableSats = convertToSats(balance - firstPreview.feeAmount, firstPreview);
  if (spendableSats < minimumSats) {
    throw new LnurlError('insufficient_balance', `spendableSats=${spendableSats} is below minimumSats=${minimumSats}`);
  }
  return previewServiceInvoice(payment, spendableSats);
}

/** Requests the sats that `fixedCents` buy at the quoted rate. Keeps `firstPreview` if the service cannot issue them. */
async function previewFixedCents(
  payment: LnurlPayment,
  firstPreview: PreviewedTransfer,
  fixedCents: number,
): Promise<PreviewedTransfer> {
  const { minimumSats, maximumSats } = payment.payRequest;
  const amountSats = convertToSats(fixedCents, firstPreview);
  if (amountSats < minimumSats || amountSats > maximumSats) {
    return firstPreview;
  }
  try {
    return await previewServiceInvoice(payment, amountSats);
  } catch (error) {
    if (error instanceof LnurlError) {
      return firstPreview;
    }
    throw error;
  }
}

async function previewLnurlPayment(payment: LnurlPayment): Promise<PreviewedTransfer> {
  const { currency, fixedSats = 0, fixedCents, sendAll } = payment.request;
  const preview = await previewServiceInvoice(payment, fixedSats);
  if (sendAll) {
    return previewSendAll(payment, preview);
  }
  const hasRateChanged = currency === 'USD' && fixedCents !== undefined && preview.amount !== fixedCents;
  return hasRateChanged ? previewFixedCents(payment, preview, fixedCents) : preview;
}

export function previewTransfer(
  api: ApiClient,
  request: ReviewRequest,
  invoiceCache: InvoiceCache,
): Promise<PreviewedTransfer> {
  const { walletId, destination, currency, amount, speed, sendAll, payRequest } = request;
  return payRequest
    ? previewLnurlPayment({ api, request, payRequest, invoiceCache })
    : previewDestination(api, { walletId, destination, currency, amount, speed, sendAll });
}
