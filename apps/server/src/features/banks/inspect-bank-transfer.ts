import type { Context } from '../../context.ts';
import { inspectOrderRecord, type RailInspection } from '../../jobs/rail-inspection.ts';
import { abandonDollarTransfer, completeDollarTransfer } from '../dollar-transfers/index.ts';
import { isSameOrder, loadOrder } from './process-bank-transfer.ts';

export async function inspectBankTransfer(context: Context, transactionId: string): Promise<RailInspection> {
  const order = await loadOrder(context, transactionId);
  const transfer = await context.gateways.bank.findTransfer(order.id);
  const hasSameDestination = transfer !== null && isSameOrder({ ...transfer, usdCents: order.usdCents }, order);
  // The user pays or receives what the bank moved for that account, but never pays more than was reserved.
  const reportedCents = hasSameDestination ? transfer.usdCents : order.usdCents;
  const movedCents = order.type === 'withdraw' ? Math.min(reportedCents, order.usdCents) : reportedCents;
  const completion = { rail: 'bank', movedCents, externalRef: transfer?.reference ?? undefined } as const;
  const failure = { status: 'failed', failureReason: 'canceled_by_support' } as const;
  const inspection = inspectOrderRecord(transfer && { status: transfer.status, hasSameDestination }, {
    settle: (dbTransaction, completedAt) =>
      completeDollarTransfer(dbTransaction, order, { ...completion, completedAt }),
    release: (dbTransaction, abandonedAt) => abandonDollarTransfer(dbTransaction, order, { ...failure, abandonedAt }),
  });
  return { ...inspection, movedCents };
}
