import type { Invoice, InvoiceQuery } from '@wallet/api';
import { differenceInMilliseconds } from 'date-fns';
import type { Session } from '../../auth/sessions.ts';
import { selectWallet } from '../../auth/wallet-access.ts';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { findTransaction } from '../../ledger/transactions.ts';
import type { InvoiceListener } from './invoice-changes.ts';
import { findInvoiceBy, toInvoice } from './invoices.ts';

function readInvoice({ database, clock }: Context, session: Session, invoiceId: string): Promise<Invoice> {
  // One snapshot keeps the invoice's status consistent with its transaction's.
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (dbTransaction) => {
      const row = await findInvoiceBy(dbTransaction, 'id', invoiceId);
      if (!row) {
        throw new ApiError('not_found', `invoiceId=${invoiceId} does not exist`);
      }
      await selectWallet(dbTransaction, session, { walletId: row.walletId });
      const transaction = row.transactionId ? await findTransaction(dbTransaction, row.transactionId) : null;
      return toInvoice(row, transaction, clock.getNow());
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
