import type { Transaction } from '@wallet/api';
import { type Currency, getOtherCurrency } from '@wallet/domain';
import { assertNotPaused } from '../../auth/pauses.ts';
import type { Context } from '../../context.ts';
import type { Database, DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { lockWallets } from '../../ledger/post-entries.ts';
import { type IncomingPayment, recordReceipt } from '../../ledger/record-receipt.ts';
import { reserveFunds } from '../../ledger/reservations.ts';
import { requireTransaction } from '../../ledger/transactions.ts';
import type { SendRow } from '../bitcoin/index.ts';
import { convertReceipt, lockConversionLimits } from '../conversions/index.ts';
import { findCharge, recordSale } from '../sales/index.ts';
import { getParty } from '../wallets/index.ts';
import { buildReceiptRow, getReceiveCurrency, type InvoiceRow, updateInvoice } from './invoices.ts';

/** `currency` and `amount` are what the reservation delivers, whichever balance it debits. */
interface ReservedPayment {
  transactionId: string;
  walletId: string;
  currency: Currency;
  amount: number;
}

/** Throws if in-app payments are paused, or the invoice belongs to the payer or to a wallet that receives none. */
export async function assertPayableBy(database: Database, invoice: InvoiceRow, payerWalletId: string): Promise<void> {
  await assertNotPaused(database, 'internal');
  const recipient = await getParty(database, invoice.walletId);
  if (recipient.walletId === payerWalletId) {
    throw new ApiError('self_transfer', `invoiceId=${invoice.id} belongs to the payer's walletId=${payerWalletId}`);
  }
}

/** Credits a payment that is not a sale, and returns the id of the history row. It does not name an in-app payer. */
async function creditReceipt(
  context: Context,
  dbTransaction: DbTransaction,
  invoice: InvoiceRow,
  payment: IncomingPayment,
  paidAt: Date,
): Promise<string> {
  const receipt = await buildReceiptRow(dbTransaction, invoice, payment, paidAt);
  const isConverted = payment.currency === 'BTC' && (await getReceiveCurrency(dbTransaction, invoice)) === 'USD';
  await recordReceipt(dbTransaction, payment, {
    ...receipt,
    ...(isConverted && (await convertReceipt(context, dbTransaction, invoice.walletId, payment.amount, paidAt))),
    counterpartyWalletId: payment.payer?.walletId,
  });
  return receipt.id;
}

/** Credits `payment` to a locked invoice and marks it as paid. A charge's rate applies only to the charge's amount. */
export async function creditInvoice(
  context: Context,
  dbTransaction: DbTransaction,
  invoice: InvoiceRow,
  payment: IncomingPayment,
  paidAt: Date,
): Promise<void> {
  const charge = await findCharge(dbTransaction, invoice.id);
  const excessSats = payment.currency === 'BTC' ? payment.amount - (invoice.amountSats ?? 0) : 0;
  if (!charge || excessSats < 0) {
    const transactionId = await creditReceipt(context, dbTransaction, invoice, payment, paidAt);
    return updateInvoice(dbTransaction, invoice.id, { status: 'paid', transactionId });
  }

  const salePayment = { ...payment, amount: payment.amount - excessSats };
  const transactionId = await recordSale(dbTransaction, { invoice, charge, payment: salePayment, paidAt });
  if (excessSats > 0) {
    const excessPayment = { ...payment, amount: excessSats };
    await creditReceipt(context, dbTransaction, { ...invoice, receiveAs: 'BTC' }, excessPayment, paidAt);
  }
  await updateInvoice(dbTransaction, invoice.id, { status: 'paid', transactionId });
}

/** Pays a locked invoice from another wallet's open reservation, with no fee. */
export function settleInvoiceInLedger(
  context: Context,
  dbTransaction: DbTransaction,
  invoice: InvoiceRow,
  { transactionId, walletId, currency, amount }: ReservedPayment,
  paidAt: Date,
): Promise<void> {
  const payment = { currency, amount, payer: { walletId, transactionId } };
  return creditInvoice(context, dbTransaction, invoice, payment, paidAt);
}

/** Reserves and settles `send` at once, for a locked invoice that needs no cancellation at the node. */
export async function payInvoiceInLedger(
  context: Context,
  dbTransaction: DbTransaction,
  invoice: InvoiceRow,
  send: SendRow,
): Promise<Transaction> {
  const payment = {
    ...send,
    ...(send.counterAmount && { currency: getOtherCurrency(send.currency), amount: send.counterAmount }),
    transactionId: send.id,
  };
  const receiveAs = await getReceiveCurrency(dbTransaction, invoice);
  // Taking the locks of the credit before the reservation keeps their order, which prevents deadlocks.
  // The credit uses `send.createdAt` too, because a later time could lock the counter of the next hour.
  if (payment.currency === 'BTC' && receiveAs === 'USD') {
    await lockConversionLimits(dbTransaction, invoice.walletId, send.createdAt);
  }
  await lockWallets(dbTransaction, [send, invoice]);
  await reserveFunds(dbTransaction, send);
  await settleInvoiceInLedger(context, dbTransaction, { ...invoice, receiveAs }, payment, send.createdAt);
  return requireTransaction(dbTransaction, send.id);
}
