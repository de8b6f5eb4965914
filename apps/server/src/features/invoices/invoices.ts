import type { Charge, Invoice, Transaction } from '@wallet/api';
import { type Currency, toUsdPerBtc } from '@wallet/domain';
import { v7 as generateUuidV7 } from 'uuid';
import type { Context } from '../../context.ts';
import type { Database, DbTransaction } from '../../database/create-database.ts';
import type { Tables } from '../../database/tables/index.ts';
import type { NewTransaction } from '../../ledger/transactions.ts';
import { findFreshCentsPerBtc } from '../rates/index.ts';
import type { ChargeRow } from '../sales/index.ts';
import { notifyInvoiceChange } from './invoice-changes.ts';

export type InvoiceRow = Tables['invoices'];
export type ChargeTerms = Pick<ChargeRow, 'usdCents' | 'terminalId' | 'centsPerBtc'>;

function getStatus(row: InvoiceRow, transaction: Transaction | null, now: Date): Invoice['status'] {
  if (row.status === 'paid') {
    return 'paid';
  }
  if (transaction?.status === 'pending') {
    return 'open';
  }
  return row.expiresAt <= now ? 'expired' : row.status;
}

export function toInvoice(row: InvoiceRow, transaction: Transaction | null, now: Date): Invoice {
  return {
    id: row.id,
    walletId: row.walletId,
    rail: row.rail,
    paymentRequest: row.paymentRequest,
    address: row.address,
    bolt11: row.rail === 'lightning' ? row.paymentRequest : null,
    amountSats: row.amountSats,
    usdCents: null,
    terminalId: null,
    rateUsdPerBtc: null,
    receiveAs: row.receiveAs,
    note: row.note,
    status: getStatus(row, transaction, now),
    transaction,
    expiresAt: row.expiresAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
  };
}

export function toCharge(invoice: Invoice, { usdCents, terminalId, centsPerBtc }: ChargeTerms): Charge {
  return centsPerBtc === null
    ? { ...invoice, usdCents, terminalId, rail: 'internal' }
    : { ...invoice, usdCents, terminalId, rail: 'lightning', rateUsdPerBtc: toUsdPerBtc(centsPerBtc) };
}

export function findInvoiceBy(
  database: Database,
  column: 'id' | 'paymentHash' | 'address',
  value: string,
): Promise<InvoiceRow | undefined> {
  return database.selectFrom('invoices').selectAll().where(column, '=', value).executeTakeFirst();
}

/** Serializes the payments of one invoice. To prevent deadlocks, take this lock before any other. */
export function lockInvoice(dbTransaction: DbTransaction, invoiceId: string): Promise<InvoiceRow> {
  return dbTransaction
    .selectFrom('invoices')
    .selectAll()
    .where('id', '=', invoiceId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

/** Applies `changes` and, at the commit, ends the requests that wait for this invoice. */
export async function updateInvoice(
  dbTransaction: DbTransaction,
  invoiceId: string,
  changes: Partial<Pick<InvoiceRow, 'status' | 'nodeStatus' | 'transactionId'>>,
): Promise<void> {
  await dbTransaction.updateTable('invoices').set(changes).where('id', '=', invoiceId).execute();
  await notifyInvoiceChange(dbTransaction, invoiceId);
}

/** Returns the currency in which the owner of `invoice` now receives bitcoin. An outside wallet has no `invoice`. */
export async function getReceiveCurrency(database: Database, invoice: InvoiceRow | undefined): Promise<Currency> {
  if (!invoice) {
    return 'BTC';
  }
  const walletQuery = database.selectFrom('wallets').select('receiveAs').where('id', '=', invoice.walletId);
  return invoice.receiveAs ?? (await walletQuery.executeTakeFirstOrThrow()).receiveAs;
}

/** Builds the recipient's history row for a payment to `invoice`. */
export async function buildReceiptRow(
  database: Database,
  invoice: InvoiceRow,
  { currency, amount }: { currency: Currency; amount: number },
  createdAt: Date,
): Promise<Omit<NewTransaction, 'status'>> {
  return {
    id: generateUuidV7(),
    walletId: invoice.walletId,
    type: 'receive',
    currency,
    amount,
    rail: invoice.rail,
    note: invoice.note,
    externalRef: invoice.paymentHash,
    centsPerBtc: currency === 'BTC' ? await findFreshCentsPerBtc(database, createdAt) : null,
    createdAt,
  };
}

export async function expireInvoices({ database, clock }: Context): Promise<void> {
  await database
    .updateTable('invoices')
    .set({ status: 'expired' })
    .where('status', '=', 'open')
    .where('expiresAt', '<=', clock.getNow())
    .execute();
}
