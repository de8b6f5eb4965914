import type { Context } from '../../context.ts';
import type { PaymentAttempt, PaymentProcessor } from '../../jobs/pending-payments.ts';
import { findInvoiceBy, lockInvoice, settleInvoiceInLedger } from '../invoices/index.ts';
import { closePayment, failPayment, getLightningPayment } from './lightning-payments.ts';

/** Pays one of this ledger's invoices. The node cancels it first, so that no outside wallet can pay it as well. */
async function processOwnInvoicePayment(context: Context, { transactionId }: PaymentAttempt): Promise<void> {
  const { database, gateways } = context;
  const payment = await getLightningPayment(database, transactionId);
  const invoice = await findInvoiceBy(database, 'paymentHash', payment.paymentHash);
  if (!invoice) {
    throw new Error(`no invoice has paymentHash=${payment.paymentHash}`);
  }

  if ((await gateways.lnd.cancelInvoice(payment.paymentHash)) === 'alreadySettled') {
    return failPayment(context, payment, 'invoice_already_paid');
  }
  await database.transaction().execute(async (dbTransaction) => {
    await lockInvoice(dbTransaction, invoice.id);
    if (await closePayment(dbTransaction, payment, 'succeeded')) {
      await settleInvoiceInLedger(context, dbTransaction, invoice, payment, context.clock.getNow());
    }
  });
}

export const OWN_INVOICE_PROCESSOR: PaymentProcessor = { name: 'ownInvoice', processPayment: processOwnInvoicePayment };
