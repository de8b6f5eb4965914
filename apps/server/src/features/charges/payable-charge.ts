import type { InternalInvoiceDestination, LightningInvoiceDestination } from '@wallet/domain';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { assertPayableBy, findInvoiceBy, type InvoiceRow } from '../invoices/index.ts';
import { assertInvoiceOpen, inspectInvoice, type PayableInvoice } from '../lightning/index.ts';
import { type ChargeRow, findCharge } from '../sales/index.ts';
import { getParty, type WalletParty } from '../wallets/index.ts';

export interface PayableCharge {
  invoice: InvoiceRow;
  charge: ChargeRow;
  business: WalletParty;
  /** Null for a dollar charge. */
  lightningInvoice: PayableInvoice | null;
}

/** Returns the charge of a charge link. Throws if `walletId` cannot pay it. */
export async function requireDollarCharge(
  { database, clock }: Context,
  walletId: string,
  { invoiceId }: InternalInvoiceDestination,
): Promise<PayableCharge> {
  const invoice = await findInvoiceBy(database, 'id', invoiceId);
  const charge = await findCharge(database, invoiceId);
  // A Lightning charge must be canceled at the node before it is paid, so a link cannot refer to one.
  if (invoice?.rail !== 'internal' || !charge) {
    throw new ApiError('charge_not_found', `invoiceId=${invoiceId} is not a dollar charge`);
  }
  await assertPayableBy(database, invoice, walletId);
  assertInvoiceOpen(invoice, clock.getNow());
  return { invoice, charge, business: await getParty(database, invoice.walletId), lightningInvoice: null };
}

/** Returns the charge of a Lightning invoice, or null if the invoice is not one. Throws if `walletId` cannot pay it. */
export async function findLightningCharge(
  context: Context,
  walletId: string,
  destination: LightningInvoiceDestination,
): Promise<PayableCharge | null> {
  const { database } = context;
  const invoice = await findInvoiceBy(database, 'paymentHash', destination.paymentHash);
  const charge = invoice && (await findCharge(database, invoice.id));
  if (!invoice || !charge) {
    return null;
  }
  const lightningInvoice = await inspectInvoice(context, walletId, destination);
  return { invoice, charge, business: await getParty(database, invoice.walletId), lightningInvoice };
}
