import { MSAT_PER_SAT } from '@wallet/domain';
import type { NotNull } from 'kysely';
import type { Context } from '../../context.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import type { NodeInvoice } from '../../gateways/lnd/invoices.ts';
import { processEach } from '../../jobs/process-each.ts';
import { startInterval } from '../../jobs/start-interval.ts';
import { creditInvoice, findInvoiceBy, type InvoiceRow, lockInvoice, updateInvoice } from '../invoices/index.ts';
import { findActivePayment } from './lightning-payments.ts';

const RESUBSCRIBE_INTERVAL_MS = 2000;

/** Credits what arrived, whatever the invoice's amount and status. A fraction of a sat goes to the rounding account. */
export async function creditSettlement(
  context: Context,
  dbTransaction: DbTransaction,
  invoice: InvoiceRow,
  receivedMsat: bigint,
): Promise<void> {
  const amountSats = Number(receivedMsat / MSAT_PER_SAT);
  const remainderMsat = Number(receivedMsat % MSAT_PER_SAT);

  await updateInvoice(dbTransaction, invoice.id, { status: 'paid', nodeStatus: 'settled' });
  if (remainderMsat > 0) {
    await dbTransaction
      .insertInto('roundingEntries')
      .values({ invoiceId: invoice.id, amountMsat: remainderMsat })
      .execute();
  }
  if (amountSats > 0) {
    const payment = { currency: 'BTC', amount: amountSats, payer: null } as const;
    await creditInvoice(context, dbTransaction, invoice, payment, context.clock.getNow());
  }
}

/** Applies the final state of an invoice at the node, once. Invoices that the ledger did not issue are ignored. */
async function applyNodeInvoice(context: Context, nodeInvoice: NodeInvoice): Promise<void> {
  const { database, logger } = context;
  const { paymentHash, status, receivedMsat } = nodeInvoice;
  const invoice = await findInvoiceBy(database, 'paymentHash', paymentHash);
  if (!invoice) {
    return;
  }
  await database.transaction().execute(async (dbTransaction) => {
    if ((await lockInvoice(dbTransaction, invoice.id)).nodeStatus !== 'open') {
      return;
    }
    if (status === 'settled') {
      return creditSettlement(context, dbTransaction, invoice, receivedMsat);
    }
    if (receivedMsat > 0n) {
      logger.error(
        { alert: 'partialInvoice', invoiceId: invoice.id },
        `a canceled invoice has receivedMsat=${receivedMsat}`,
      );
    }
    // An in-app payment cancels the invoice at the node just before it marks the invoice as paid.
    const inAppPayment = await findActivePayment(dbTransaction, paymentHash);
    await updateInvoice(dbTransaction, invoice.id, {
      nodeStatus: receivedMsat > 0n ? 'needsReview' : 'canceled',
      status: inAppPayment ? undefined : 'expired',
    });
  });
}

export async function reconcileInvoice(context: Context, paymentHash: string): Promise<void> {
  const nodeInvoice = await context.gateways.lnd.findInvoice(paymentHash);
  if (!nodeInvoice) {
    context.logger.error({ alert: 'unknownInvoice', paymentHash }, 'the node has no record of an issued invoice');
  } else if (nodeInvoice.status !== 'open') {
    await applyNodeInvoice(context, nodeInvoice);
  }
}

/** Looks up every invoice that is not final at the node. Correctness depends on this, not on the subscription. */
export async function reconcileInvoices(context: Context): Promise<void> {
  // During an outage, this fails once instead of once per invoice.
  await context.gateways.lnd.requireSyncedNode();
  const invoices = await context.database
    .selectFrom('invoices')
    .select('paymentHash')
    .where('nodeStatus', '=', 'open')
    .$narrowType<{ paymentHash: NotNull }>()
    .execute();
  await processEach(invoices, ({ paymentHash }) => reconcileInvoice(context, paymentHash));
}

/** Catches up after each start and reconnection, then credits settlements as the node reports them. */
export function startInvoiceSubscription(context: Context): () => Promise<void> {
  const abortController = new AbortController();

  async function followSettlements(): Promise<void> {
    for await (const nodeInvoice of context.gateways.lnd.watchSettledInvoices(abortController.signal)) {
      await applyNodeInvoice(context, nodeInvoice);
    }
  }

  async function synchronizeInvoices(): Promise<void> {
    // Concurrent, so that the stream is open while the catch-up runs.
    for (const result of await Promise.allSettled([followSettlements(), reconcileInvoices(context)])) {
      if (result.status === 'rejected') {
        throw result.reason;
      }
    }
  }

  const stopInterval = startInterval(synchronizeInvoices, RESUBSCRIBE_INTERVAL_MS, context.logger, {
    initialDelayMs: 0,
  });
  return () => {
    abortController.abort();
    return stopInterval();
  };
}
