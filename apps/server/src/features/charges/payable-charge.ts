import type { ChargePreview, TransferPreview, TransferPreviewRequest } from '@wallet/api';
import type { InternalInvoiceDestination, LightningInvoiceDestination } from '@wallet/domain';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { assertOtherWallet, findInvoiceBy, type InvoiceRow } from '../invoices/index.ts';
import { assertInvoiceOpen, inspectInvoice, type PayableInvoice } from '../lightning/index.ts';
import { type ChargeRow, findCharge } from '../sales/index.ts';
import { getParty, toRecipient, type WalletParty } from '../wallets/index.ts';

type PaymentOption = ChargePreview['paymentOptions'][number];

export interface PayableCharge {
  invoice: InvoiceRow;
  charge: ChargeRow;
  business: WalletParty;
  /** Null for a dollar charge. */
  lightning: { destination: LightningInvoiceDestination; invoice: PayableInvoice } | null;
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
  assertOtherWallet(invoice, walletId);
  assertInvoiceOpen(invoice, clock.getNow());
  return { invoice, charge, business: await getParty(database, invoice.walletId), lightning: null };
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
  const lightning = { destination, invoice: await inspectInvoice(context, walletId, destination) };
  return { invoice, charge, business: await getParty(database, invoice.walletId), lightning };
}

function listPaymentOptions({ invoice, charge }: PayableCharge): PaymentOption[] {
  const dollarOption: PaymentOption = { currency: 'USD', amount: charge.usdCents };
  return invoice.amountSats === null ? [dollarOption] : [dollarOption, { currency: 'BTC', amount: invoice.amountSats }];
}

/** Returns the exact debit from the requested balance. The request may repeat that amount, but not change it. */
export function selectPaymentOption(payable: PayableCharge, request: TransferPreviewRequest): PaymentOption {
  const option = listPaymentOptions(payable).find(({ currency }) => currency === request.currency);
  if (!option) {
    throw new ApiError('dollar_balance_required', `currency=${request.currency} cannot pay a dollar charge`);
  }
  if (request.amount !== undefined && request.amount !== option.amount) {
    throw new ApiError(
      'invoice_amount_mismatch',
      `amount=${request.amount} differs from chargedAmount=${option.amount}`,
    );
  }
  return option;
}

export function previewChargePayment(payable: PayableCharge, request: TransferPreviewRequest): TransferPreview {
  const { note } = payable.invoice;
  const expiresAt = payable.invoice.expiresAt.toISOString();
  const preview = {
    amount: selectPaymentOption(payable, request).amount,
    feeAmount: 0,
    charge: {
      businessName: payable.business.displayName,
      usdCents: payable.charge.usdCents,
      note,
      expiresAt,
      paymentOptions: listPaymentOptions(payable),
    },
  };
  return payable.lightning
    ? { ...preview, rail: 'lightning', isInApp: true, description: note, expiresAt }
    : { ...preview, rail: 'internal', recipient: toRecipient(payable.business, { isFirstPayment: false }) };
}
