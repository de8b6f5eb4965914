import { isDeepStrictEqual } from 'node:util';
import type { ErrorCode } from '@wallet/api';
import { findPause } from '../../auth/pauses.ts';
import type { Context } from '../../context.ts';
import { type TaxOrder, taxOrderSchema } from '../../gateways/tax/tax-gateway.ts';
import type { PaymentAttempt, PaymentProcessor } from '../../jobs/pending-payments.ts';
import { getSystemAccount } from '../../ledger/accounts.ts';
import { releaseReservation, settleReservation } from '../../ledger/reservations.ts';
import { readTaxId } from '../businesses/index.ts';

const FAILURE_CODES = new Map<unknown, ErrorCode>([
  ['formNotFound', 'tax_form_not_found'],
  ['alreadyPaid', 'tax_form_already_paid'],
  ['amountChanged', 'tax_amount_changed'],
]);

async function loadOrder({ database, config }: Context, id: string): Promise<TaxOrder> {
  const row = await database.selectFrom('taxPayments').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  const { formNumber, period, amountDueCents } = row;
  return { id, taxId: readTaxId(config, row), formNumber, period, amountCents: amountDueCents };
}

/** Submits a payment, or queries one that may have been submitted, and books the result if it is final. */
async function processTaxPayment(context: Context, { transactionId, attemptCount }: PaymentAttempt): Promise<void> {
  const { tax } = context.gateways;
  const order = await loadOrder(context, transactionId);
  const knownPayment = attemptCount > 1 ? await tax.findPayment(order.id) : null;
  if (!knownPayment && (await findPause(context.database, 'tax'))) {
    return;
  }
  const payment = knownPayment ?? (await tax.submitPayment(order));

  if (!isDeepStrictEqual(taxOrderSchema.parse(payment), order)) {
    context.logger.error(
      { transactionId },
      'the tax authority reported another form or amount; the payment stays pending',
    );
    return;
  }
  if (payment.status === 'pending') {
    return;
  }
  await context.database.transaction().execute(async (dbTransaction) => {
    const now = context.clock.getNow();
    const isClosed =
      payment.status === 'completed'
        ? await settleReservation(dbTransaction, {
            transactionId,
            clearingAccount: getSystemAccount('tax', 'USD'),
            amount: order.amountCents,
            feeAmount: 0,
            externalRef: payment.reference,
            settledAt: now,
          })
        : await releaseReservation(dbTransaction, {
            transactionId,
            status: 'failed',
            failureReason: FAILURE_CODES.get(payment.reason) ?? 'tax_payment_rejected',
            releasedAt: now,
          });
    if (isClosed) {
      await dbTransaction
        .updateTable('taxPayments')
        .set({ status: payment.status })
        .where('id', '=', order.id)
        .execute();
    }
  });
}

export const TAX_PAYMENT_PROCESSOR: PaymentProcessor = { name: 'taxPayment', processPayment: processTaxPayment };
