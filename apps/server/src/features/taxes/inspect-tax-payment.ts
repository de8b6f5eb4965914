import type { Context } from '../../context.ts';
import { inspectOrderRecord, type RailInspection } from '../../jobs/rail-inspection.ts';
import { closeTaxPayment, isSameOrder, loadOrder } from './tax-orders.ts';

export async function inspectTaxPayment(context: Context, transactionId: string): Promise<RailInspection> {
  const order = await loadOrder(context, transactionId);
  const payment = await context.gateways.tax.findPayment(order.id);
  const reference = payment?.status === 'completed' ? payment.reference : undefined;
  const hasSameDestination = payment !== null && isSameOrder({ ...payment, amountCents: order.amountCents }, order);
  // The business pays what the authority took for that form, but never more than was reserved.
  const amountCents = hasSameDestination ? Math.min(payment.amountCents, order.amountCents) : order.amountCents;
  return inspectOrderRecord(payment && { status: payment.status, hasSameDestination }, {
    settle: (dbTransaction, closedAt) =>
      closeTaxPayment(dbTransaction, { ...order, amountCents }, { status: 'completed', reference }, closedAt),
    release: (dbTransaction, closedAt) =>
      closeTaxPayment(dbTransaction, order, { status: 'failed', failureReason: 'canceled_by_support' }, closedAt),
  });
}
