import type { Invoice, InvoiceQuery } from '@wallet/api';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { sql } from 'kysely';
import type { Session } from '../../auth/sessions.ts';
import { selectWallet } from '../../auth/wallet-access.ts';
import type { Context } from '../../context.ts';
import { batchReads } from '../../database/batching.ts';
import type { Database } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { findTransaction } from '../../ledger/transactions.ts';
import { requireActiveTerminal } from '../businesses/index.ts';
import type { InvoiceListener } from './invoice-changes.ts';
import { type ChargeTerms, type InvoiceRow, toCharge, toInvoice } from './invoices.ts';

/** An invoice, with its terms if it is a charge and with the status of its latest payment. */
type InvoiceDetailRow = InvoiceRow & { charge: ChargeTerms | null; transactionStatus: string | null };

/** A user reaches the invoices of the user's wallets, and a cashier only the charges of its active terminal. */
async function assertAccess(
  database: Database,
  session: Session,
  invoice: InvoiceRow,
  charge: ChargeTerms | null,
): Promise<void> {
  if (session.role !== 'cashier') {
    await selectWallet(database, session, { walletId: invoice.walletId });
    return;
  }
  await requireActiveTerminal(database, session);
  if (charge?.terminalId !== session.terminalId) {
    throw new ApiError('not_found', `invoiceId=${invoice.id} is not a charge of terminalId=${session.terminalId}`);
  }
}

/** Waits for the commit of an in-app payment that locked the invoice just before its expiry. */
async function waitForLastPayment(database: Database, invoiceId: string): Promise<void> {
  await database
    .selectFrom('invoices')
    .select('id')
    .where('id', '=', invoiceId)
    .where('status', '=', 'open')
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

const getInvoiceRow = batchReads<string, InvoiceDetailRow>(async (database, invoiceIds) => {
  const { rows } = await sql<InvoiceDetailRow>`
    select invoices.*,
      (select status from transactions where id = invoices.transaction_id) as transaction_status,
      (
        select json_build_object('usdCents', usd_cents, 'terminalId', terminal_id, 'centsPerBtc', cents_per_btc)
        from charges where id = invoices.id
      ) as charge
    from invoices
    where id = any(${invoiceIds})
  `.execute(database);
  return invoiceIds.map(
    (id) => rows.find((row) => row.id === id) ?? new ApiError('not_found', `invoiceId=${id} does not exist`),
  );
});

export async function readInvoice(context: Context, session: Session, invoiceId: string): Promise<Invoice> {
  const { database, clock } = context;
  const now = clock.getNow();
  let row = await getInvoiceRow(database, invoiceId);
  await assertAccess(database, session, row, row.charge);

  let isBeingPaid = false;
  if (row.status === 'expired' || (row.status === 'open' && row.expiresAt <= now)) {
    await waitForLastPayment(database, invoiceId);
    // In this order, a payment that completes between the two reads appears in at least one of them.
    isBeingPaid = await hasPendingPayment(database, row);
    row = await getInvoiceRow(database, invoiceId);
  }

  const transaction = row.transactionId ? await findTransaction(database, row.transactionId) : null;
  if (transaction && transaction.status !== row.transactionStatus) {
    // The payment ended between the reads, so `row` is outdated.
    return readInvoice(context, session, invoiceId);
  }
  const invoice = toInvoice(row, transaction, now);
  if (invoice.status === 'expired' && isBeingPaid) {
    invoice.status = 'open';
  }
  return row.charge ? toCharge(invoice, row.charge) : invoice;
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

  const { promise: changeOrTimeout, resolve: stopWaiting } = Promise.withResolvers<'change' | 'timeout'>();
  // Subscribing before the first read leaves no interval in which a change is missed.
  const unsubscribe = await listener.subscribe(id, () => stopWaiting('change'));
  try {
    const readAt = context.clock.getNow();
    const invoice = await readInvoice(context, session, id);
    if (invoice.status !== 'open') {
      return invoice;
    }
    // An invoice that is open after its expiry has a payment in progress.
    const remainingMs = differenceInMilliseconds(invoice.expiresAt, readAt);
    const delayMs = Math.min(timeoutSeconds * 1000, remainingMs > 0 ? remainingMs : Infinity);
    const timer = setTimeout(stopWaiting, delayMs, 'timeout');
    const cause = await changeOrTimeout;
    clearTimeout(timer);
    // Neither the expiry nor a confirmation of a pending payment sends a notification.
    const isUnchanged =
      cause === 'timeout' && !invoice.transaction && new Date(invoice.expiresAt) > context.clock.getNow();
    return isUnchanged ? invoice : await readInvoice(context, session, id);
  } finally {
    unsubscribe();
  }
}
