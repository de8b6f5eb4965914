import type { Invoice, InvoiceQuery } from '@wallet/api';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import type { Session } from '../../auth/sessions.ts';
import { selectWallet } from '../../auth/wallet-access.ts';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { findTransaction } from '../../ledger/transactions.ts';
import { requireSeller } from '../businesses/index.ts';
import { type ChargeRow, findCharge } from '../sales/index.ts';
import type { InvoiceListener } from './invoice-changes.ts';
import { findInvoiceBy, type InvoiceRow, toCharge, toInvoice } from './invoices.ts';

/** A user reaches the invoices of the user's wallets, and a cashier only the charges of its active terminal. */
async function assertAccess(
  database: Database,
  session: Session,
  invoice: InvoiceRow,
  charge?: ChargeRow,
): Promise<void> {
  if (session.role !== 'cashier') {
    await selectWallet(database, session, { walletId: invoice.walletId });
    return;
  }
  await requireSeller(database, session);
  if (charge?.terminalId !== session.terminalId) {
    throw new ApiError('not_found', `invoiceId=${invoice.id} is not a charge of terminalId=${session.terminalId}`);
  }
}

/** Waits for the commit of an in-app payment that locked the invoice just before its expiry. */
async function waitForLastPayment(database: Database, invoiceId: string, now: Date): Promise<void> {
  await database
    .selectFrom('invoices')
    .select('id')
    .where('id', '=', invoiceId)
    .where('status', '=', 'open')
    .where('expiresAt', '<=', now)
    .forShare()
    .execute();
}

/** Reports whether an in-app payment is reserved and waits for the node. It completes even after the invoice's expiry. */
async function hasPendingPayment(database: Database, { paymentHash }: InvoiceRow): Promise<boolean> {
  const payment = await database
    .selectFrom('lightningPayments')
    .select('transactionId')
    .where('paymentHash', '=', paymentHash)
    .where('status', '=', 'pending')
    .executeTakeFirst();
  return payment !== undefined;
}

export async function readInvoice({ database, clock }: Context, session: Session, invoiceId: string): Promise<Invoice> {
  const now = clock.getNow();
  await waitForLastPayment(database, invoiceId, now);
  // One snapshot keeps the invoice's status consistent with its transaction's.
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (dbTransaction) => {
      const row = await findInvoiceBy(dbTransaction, 'id', invoiceId);
      if (!row) {
        throw new ApiError('not_found', `invoiceId=${invoiceId} does not exist`);
      }
      const charge = await findCharge(dbTransaction, invoiceId);
      await assertAccess(dbTransaction, session, row, charge);
      const transaction = row.transactionId ? await findTransaction(dbTransaction, row.transactionId) : null;
      const invoice = toInvoice(row, transaction, now);
      if (invoice.status === 'expired' && (await hasPendingPayment(dbTransaction, row))) {
        invoice.status = 'open';
      }
      return charge ? toCharge(invoice, charge) : invoice;
    });
}

/** Returns the invoice. An open one is returned when it changes or expires, or after `timeoutSeconds`. */
export async function getInvoice(
  context: Context,
  listener: InvoiceListener,
  session: Session,
  { id, timeoutSeconds }: InvoiceQuery & { id: string },
): Promise<Invoice> {
  if (!timeoutSeconds) {
    return readInvoice(context, session, id);
  }

  const { promise: changeOrTimeout, resolve: stopWaiting } = Promise.withResolvers<undefined>();
  // Subscribing before the first read leaves no interval in which a change is missed.
  const unsubscribe = await listener.subscribe(id, () => stopWaiting(undefined));
  try {
    const readAt = context.clock.getNow();
    const invoice = await readInvoice(context, session, id);
    if (invoice.status !== 'open') {
      return invoice;
    }
    // An invoice that is open after its expiry has a payment in progress.
    const remainingMs = differenceInMilliseconds(invoice.expiresAt, readAt);
    const delayMs = Math.min(timeoutSeconds * 1000, remainingMs > 0 ? remainingMs : Infinity);
    const timer = setTimeout(stopWaiting, delayMs, undefined);
    await changeOrTimeout;
    clearTimeout(timer);
    return await readInvoice(context, session, id);
  } finally {
    unsubscribe();
  }
}
