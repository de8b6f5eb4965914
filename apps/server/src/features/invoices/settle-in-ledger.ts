import type { Transaction } from '@wallet/api';
import type { Currency } from '@wallet/domain';
import type { DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { getWalletAccount } from '../../ledger/accounts.ts';
import { lockBalances } from '../../ledger/post-entries.ts';
import { type IncomingPayment, recordReceipt } from '../../ledger/record-receipt.ts';
import { reserveFunds } from '../../ledger/reservations.ts';
import { requireTransaction } from '../../ledger/transactions.ts';
import type { SendRow } from '../bitcoin/index.ts';
import { findCharge, recordSale } from '../sales/index.ts';
import { buildReceiptRow, type InvoiceRow, updateInvoice } from './invoices.ts';

interface ReservedPayment {
  transactionId: string;
  walletId: string;
  currency: Currency;
  amount: number;
}

export function assertOtherWallet(invoice: InvoiceRow, payerWalletId: string): void {
  if (invoice.walletId === payerWalletId) {
    throw new ApiError('self_transfer', `invoiceId=${invoice.id} belongs to the payer's walletId=${payerWalletId}`);
  }
}

/** Credits sats that are not a sale, and returns the id of the history row. It does not name an in-app payer. */
async function creditSats(
  dbTransaction: DbTransaction,
  invoice: InvoiceRow,
  payment: IncomingPayment,
  now: Date,
): Promise<string> {
  const receipt = await buildReceiptRow(dbTransaction, invoice, payment.amount, now);
  await recordReceipt(dbTransaction, payment, { ...receipt, counterpartyWalletId: payment.payer?.walletId });
  return receipt.id;
}

/** Credits `payment` to a locked invoice and marks it as paid. A charge's rate applies only to the charge's amount. */
export async function creditInvoice(
  dbTransaction: DbTransaction,
  invoice: InvoiceRow,
  payment: IncomingPayment,
  now: Date,
): Promise<void> {
  const charge = await findCharge(dbTransaction, invoice.id);
  const excessSats = payment.currency === 'BTC' ? payment.amount - (invoice.amountSats ?? 0) : 0;
  if (!charge || excessSats < 0) {
    const transactionId = await creditSats(dbTransaction, invoice, payment, now);
    return updateInvoice(dbTransaction, invoice.id, { status: 'paid', transactionId });
  }

  const salePayment = { ...payment, amount: payment.amount - excessSats };
  const transactionId = await recordSale(dbTransaction, { invoice, charge, payment: salePayment, paidAt: now });
  if (excessSats > 0) {
    await creditSats(dbTransaction, invoice, { ...payment, amount: excessSats }, now);
  }
  await updateInvoice(dbTransaction, invoice.id, { status: 'paid', transactionId });
}

/** Pays a locked invoice from another wallet's open reservation, with no fee. */
export function settleInLedger(
  dbTransaction: DbTransaction,
  invoice: InvoiceRow,
  { transactionId, walletId, currency, amount }: ReservedPayment,
  now: Date,
): Promise<void> {
  return creditInvoice(dbTransaction, invoice, { currency, amount, payer: { walletId, transactionId } }, now);
}

/** Reserves and settles `send` at once, for a locked invoice that needs no cancellation at the node and no conversion. */
export async function payInLedger(
  dbTransaction: DbTransaction,
  invoice: InvoiceRow,
  send: SendRow,
): Promise<Transaction> {
  // Locking both wallets before the reservation keeps the id order, which prevents deadlocks.
  await lockBalances(
    dbTransaction,
    [send, invoice].map(({ walletId }) => getWalletAccount(walletId, send.currency).id),
  );
  await reserveFunds(dbTransaction, send);
  await settleInLedger(dbTransaction, invoice, { ...send, transactionId: send.id }, send.createdAt);
  return requireTransaction(dbTransaction, send.id);
}
