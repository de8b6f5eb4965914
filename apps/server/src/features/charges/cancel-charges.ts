import type { Invoice, Terminal } from '@wallet/api';
import type { Session } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { lockInvoice, readInvoice, updateInvoice } from '../invoices/index.ts';
import { findActivePayment, reconcileInvoice } from '../lightning/index.ts';

/** Expires the open ones of `invoiceIds` and returns their payment hashes. One that is being paid in the app stays. */
async function expireCharges(dbTransaction: DbTransaction, invoiceIds: string[]): Promise<string[]> {
  const paymentHashes: string[] = [];
  for (const invoiceId of invoiceIds) {
    const { status, paymentHash } = await lockInvoice(dbTransaction, invoiceId);
    if (status !== 'open' || (paymentHash && (await findActivePayment(dbTransaction, paymentHash)))) {
      continue;
    }
    await updateInvoice(dbTransaction, invoiceId, { status: 'expired' });
    if (paymentHash) {
      paymentHashes.push(paymentHash);
    }
  }
  return paymentHashes;
}

/** Expires the open charges of a locked terminal. Pass the result to `cancelNodeInvoices` after the commit. */
export async function expireTerminalCharges(dbTransaction: DbTransaction, terminal: Terminal): Promise<string[]> {
  const invoices = await dbTransaction
    .selectFrom('invoices')
    .innerJoin('charges', 'charges.id', 'invoices.id')
    .select('invoices.id')
    .where(
      'walletId',
      '=',
      dbTransaction.selectFrom('businesses').select('walletId').where('id', '=', terminal.businessId),
    )
    .where('status', '=', 'open')
    .where('terminalId', '=', terminal.id)
    .execute();
  return expireCharges(
    dbTransaction,
    invoices.map((invoice) => invoice.id),
  );
}

/**
 * Makes expired Lightning charges unpayable from outside wallets. One that the node has already settled is credited.
 * After a failure, `retryCancellations` finishes the work.
 */
export async function cancelNodeInvoices(context: Context, paymentHashes: string[]): Promise<void> {
  await Promise.all(
    paymentHashes.map(async (paymentHash) => {
      try {
        await context.gateways.lnd.cancelInvoice(paymentHash);
        await reconcileInvoice(context, paymentHash);
      } catch (error) {
        context.logger.warn({ err: error, paymentHash }, 'the node did not cancel an expired charge');
      }
    }),
  );
}

/** The retry queue is the set of charges that are expired in the ledger and still open at the node. */
export async function retryCancellations(context: Context): Promise<void> {
  const invoices = await context.database
    .selectFrom('invoices')
    .innerJoin('charges', 'charges.id', 'invoices.id')
    .select('paymentHash')
    .where('nodeStatus', '=', 'open')
    .where('status', '=', 'expired')
    .where('expiresAt', '>', context.clock.getNow())
    .execute();
  await cancelNodeInvoices(
    context,
    invoices.flatMap((invoice) => invoice.paymentHash ?? []),
  );
}

/** Cancels a charge and returns its final state, which is `paid` if a payment came first. */
export async function cancelCharge(context: Context, session: Session, invoiceId: string): Promise<Invoice> {
  const { usdCents } = await readInvoice(context, session, invoiceId);
  if (usdCents === null) {
    throw new ApiError('not_found', `invoiceId=${invoiceId} is not a charge`);
  }
  const paymentHashes = await context.database
    .transaction()
    .execute((dbTransaction) => expireCharges(dbTransaction, [invoiceId]));
  await cancelNodeInvoices(context, paymentHashes);
  return readInvoice(context, session, invoiceId);
}
