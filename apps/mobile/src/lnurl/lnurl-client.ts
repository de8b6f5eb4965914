import {
  type BitcoinNetwork,
  type LightningAddressDestination,
  type LnurlDestination,
  MSAT_PER_SAT,
  parseDestination,
} from '@wallet/domain';
import { fetchServiceResponse } from './fetch-service-response.ts';
import { LnurlError } from './lnurl-error.ts';
import { parseServiceRequest, type PayRequest, type WithdrawRequest } from './parse-service-request.ts';
import { sanitizeText } from './sanitize-text.ts';

// The phone contacts LNURL services itself, so that the server never requests a user-supplied URL.
// Every function here rejects with `LnurlError`.

/** Asks the service of `destination` what it offers. */
export async function fetchServiceRequest(
  destination: LnurlDestination | LightningAddressDestination,
  network: BitcoinNetwork,
): Promise<PayRequest | WithdrawRequest> {
  const [, host] = destination.url.split(/[/?#]+/);
  const name = sanitizeText(destination.type === 'lightningAddress' ? destination.address : host?.toLowerCase());
  return parseServiceRequest(await fetchServiceResponse(destination.url), { name, network });
}

/** Returns a BOLT 11 invoice of the service, after checking that it is for the requested amount. */
export async function fetchPayInvoice(payRequest: PayRequest, amountSats: number, comment = ''): Promise<string> {
  const { callbackUrl, maximumMsat, maxCommentLength, network } = payRequest;
  const amountMsat = Math.min(amountSats * Number(MSAT_PER_SAT), maximumMsat);
  const { pr } = await fetchServiceResponse(callbackUrl, {
    amount: String(amountMsat),
    ...(comment !== '' && maxCommentLength > 0 && { comment }),
  });
  const invoice = typeof pr === 'string' ? parseDestination(pr, { network }) : null;
  if (invoice?.type !== 'lightningInvoice') {
    throw new LnurlError('lnurl_invalid_response', `field=pr is not a payable invoice on network=${network}`);
  }
  if (invoice.amountMsat !== BigInt(amountMsat)) {
    throw new LnurlError('lnurl_amount_mismatch', `amountMsat=${invoice.amountMsat}, expected ${amountMsat}`);
  }
  return invoice.paymentRequest;
}

/** Asks the service to pay `invoice`. The payment itself follows asynchronously. */
export async function submitWithdrawInvoice({ callbackUrl, k1 }: WithdrawRequest, invoice: string): Promise<void> {
  const { status } = await fetchServiceResponse(callbackUrl, { k1, pr: invoice });
  if (status !== 'OK') {
    throw new LnurlError('lnurl_invalid_response', `status=${sanitizeText(status)}, expected OK`);
  }
}
