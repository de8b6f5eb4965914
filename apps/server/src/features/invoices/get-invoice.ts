import type { Invoice, InvoiceQuery } from '@wallet/api';
import { differenceInMilliseconds } from 'date-fns';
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

export function readInvoice({ database, clock }: Context, session: Session, invoiceId: string): Promise<Invoice> {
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
      const invoice = toInvoice(row, transaction, clock.getNow());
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
    const invoice = await readInvoice(context, session, id);
    if (invoice.status !== 'open') {
      return invoice;
    }
    const isConfirming = invoice.transaction?.status === 'pending';
    const remainingMs = isConfirming ? Infinity : differenceInMilliseconds(invoice.expiresAt, context.clock.getNow());
    const timer = setTimeout(stopWaiting, Math.max(0, Math.min(timeoutSeconds * 1000, remainingMs)), undefined);
    await changeOrTimeout;
    clearTimeout(timer);
    return await readInvoice(context, session, id);
  } finally {
    unsubscribe();
  }
}
