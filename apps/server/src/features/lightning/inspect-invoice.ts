import type { LightningInvoiceDestination } from '@wallet/domain';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { assertPayableBy, findInvoiceBy, type InvoiceRow } from '../invoices/index.ts';
import { findActivePayment } from './lightning-payments.ts';

export interface PayableInvoice {
  paymentRequest: string;
  paymentHash: string;
  amountMsat: bigint | null;
  expiresAt: Date;
  /** Present if another wallet of this ledger issued the invoice. */
  ownInvoice: InvoiceRow | undefined;
}

export function assertInvoiceOpen({ id, rail, status, nodeStatus, expiresAt }: InvoiceRow, now: Date): void {
  if (status === 'paid') {
    throw new ApiError('invoice_already_paid', `invoiceId=${id} has status=paid`);
  }
  if (status !== 'open' || (rail === 'lightning' && nodeStatus !== 'open') || expiresAt <= now) {
    throw new ApiError('invoice_expired', `invoiceId=${id} has expired or was canceled`);
  }
}

/** Throws if the ledger knows of a pending or successful payment of `paymentHash`, in either direction. */
export async function assertInvoiceUnpaid(database: Database, paymentHash: string): Promise<void> {
  const activePayment = await findActivePayment(database, paymentHash);
  if (activePayment) {
    const code = activePayment.status === 'pending' ? 'invoice_payment_pending' : 'invoice_already_paid';
    throw new ApiError(code, `paymentHash=${paymentHash} has a payment with status=${activePayment.status}`);
  }
  if ((await findInvoiceBy(database, 'paymentHash', paymentHash))?.status === 'paid') {
    throw new ApiError('invoice_already_paid', `an outside wallet has paid paymentHash=${paymentHash}`);
  }
}

/** Checks that `walletId` can pay `destination`. Hash and amount come from the node, so ledger and node cannot disagree. */
export async function inspectInvoice(
  { database, clock, gateways: { lnd } }: Context,
  walletId: string,
  { paymentRequest, expiresAt }: LightningInvoiceDestination,
): Promise<PayableInvoice> {
  const node = await lnd.requireSyncedNode();
  const decoded = await lnd.decodePaymentRequest(paymentRequest);
  if (!decoded) {
    throw new ApiError('invoice_not_payable', 'the node cannot decode field=destination');
  }
  const { paymentHash, amountMsat, payeePublicKey } = decoded;

  await assertInvoiceUnpaid(database, paymentHash);

  const ownInvoice = await findInvoiceBy(database, 'paymentHash', paymentHash);
  // Anyone can sign an invoice that has the hash of one of ours and another amount, so the whole string must match.
  const isRelatedToNode = ownInvoice !== undefined || payeePublicKey === node.publicKey;
  if (isRelatedToNode && ownInvoice?.paymentRequest !== paymentRequest) {
    throw new ApiError('invoice_not_payable', `the ledger did not issue this invoice for paymentHash=${paymentHash}`);
  }
  if (ownInvoice) {
    await assertPayableBy(database, ownInvoice, walletId);
    assertInvoiceOpen(ownInvoice, clock.getNow());
  }
  return { paymentRequest, paymentHash, amountMsat, expiresAt, ownInvoice };
}
