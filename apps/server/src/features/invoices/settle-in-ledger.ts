import type { DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { getWalletAccount } from '../../ledger/accounts.ts';
import { settleReservation } from '../../ledger/reservations.ts';
import { insertTransaction } from '../../ledger/transactions.ts';
import { buildReceiptRow, type InvoiceRow, updateInvoice } from './invoices.ts';

interface ReservedPayment {
  transactionId: string;
  walletId: string;
  amount: number;
}

export function assertOtherWallet(invoice: InvoiceRow, payerWalletId: string): void {
  if (invoice.walletId === payerWalletId) {
    throw new ApiError('self_transfer', `invoiceId=${invoice.id} belongs to the payer's walletId=${payerWalletId}`);
  }
}

/** Pays a locked invoice from another wallet's open reservation, with no fee. Neither party sees the other's name. */
export async function settleInLedger(
  dbTransaction: DbTransaction,
  invoice: InvoiceRow,
  { transactionId, walletId, amount }: ReservedPayment,
  now: Date,
): Promise<void> {
  const receipt = await buildReceiptRow(dbTransaction, invoice, amount, now);
  await insertTransaction(dbTransaction, { ...receipt, status: 'completed', counterpartyWalletId: walletId });
  await updateInvoice(dbTransaction, invoice.id, { status: 'paid', transactionId: receipt.id });

  const clearingAccount = getWalletAccount(invoice.walletId, 'BTC');
  const settlement = { transactionId, clearingAccount, amount, feeAmount: 0, settledAt: now };
  if (!(await settleReservation(dbTransaction, settlement))) {
    throw new Error(`transactionId=${transactionId} has no open reservation`);
  }
}
