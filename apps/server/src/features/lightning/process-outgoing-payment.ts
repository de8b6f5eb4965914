import { addSeconds } from 'date-fns/addSeconds';
import type { Context } from '../../context.ts';
import type { PaymentProcessor } from '../../jobs/pending-payments.ts';
import { MAX_TRANSIT_SECONDS } from '../../jobs/rail-inspection.ts';
import { dispatchPayment } from './dispatch-payment.ts';
import { getLightningPayment } from './lightning-payments.ts';
import { trackPayment } from './track-payment.ts';

/** Advances a payment to an outside wallet. Concurrent calls are safe. */
export async function processOutgoingPayment(
  context: Context,
  { transactionId }: { transactionId: string },
): Promise<void> {
  const payment = await getLightningPayment(context.database, transactionId);
  if (payment.dispatchedAt) {
    const canBeInTransit = context.clock.getNow() < addSeconds(payment.dispatchedAt, MAX_TRANSIT_SECONDS);
    await trackPayment(context, payment, canBeInTransit);
  } else {
    await dispatchPayment(context, payment);
  }
}

export const OUTGOING_PAYMENT_PROCESSOR: PaymentProcessor = {
  name: 'lightning',
  processPayment: processOutgoingPayment,
};
