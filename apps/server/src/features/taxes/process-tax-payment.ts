import type { ErrorCode } from '@wallet/api';
import type { Context } from '../../context.ts';
import type { PaymentAttempt, PaymentProcessor } from '../../jobs/pending-payments.ts';
import { findOrSubmitOrder } from '../../jobs/submit-order.ts';
import { closeTaxPayment, isSameOrder, loadOrder, type TaxOutcome } from './tax-orders.ts';

const FAILURE_CODES = new Map<unknown, ErrorCode>([
  ['formNotFound', 'tax_form_not_found'],
  ['alreadyPaid', 'tax_form_already_paid'],
  ['amountChanged', 'tax_amount_changed'],
]);

/** Submits a payment, or queries one that may have been submitted, and books the result if it is final. */
async function processTaxPayment(context: Context, attempt: PaymentAttempt): Promise<void> {
  const { transactionId } = attempt;
  const { database, gateways, clock, logger } = context;
  const order = await loadOrder(context, transactionId);
  const payment = await findOrSubmitOrder(database, attempt, {
    feature: 'tax',
    findRecord: () => gateways.tax.findPayment(order.id),
    submitOrder: () => gateways.tax.submitPayment(order),
  });
  if (!payment) {
    return;
  }

  if (!isSameOrder(payment, order)) {
    logger.error({ transactionId }, 'the tax authority reported another form or amount; the payment stays pending');
    return;
  }
  if (payment.status === 'pending') {
    return;
  }
  const outcome: TaxOutcome =
    payment.status === 'completed'
      ? payment
      : { status: 'failed', failureReason: FAILURE_CODES.get(payment.reason) ?? 'tax_payment_rejected' };
  await database
    .transaction()
    .execute((dbTransaction) => closeTaxPayment(dbTransaction, order, outcome, clock.getNow()));
}

export const TAX_PAYMENT_PROCESSOR: PaymentProcessor = { name: 'taxPayment', processPayment: processTaxPayment };
