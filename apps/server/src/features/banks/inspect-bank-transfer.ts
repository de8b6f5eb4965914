import type { Context } from '../../context.ts';
import { inspectOrderRecord, type RailInspection } from '../../jobs/rail-inspection.ts';
import { abandonDollarTransfer, completeDollarTransfer } from '../dollar-transfers/index.ts';
import { isSameOrder, loadOrder } from './process-bank-transfer.ts';

export async function inspectBankTransfer(context: Context, transactionId: string): Promise<RailInspection> {
  const order = await loadOrder(context, transactionId);
  const transfer = await context.gateways.bank.findTransfer(order.id);
  const completion = {
    rail: 'bank',
    movedCents: order.usdCents,
    externalRef: transfer?.reference ?? undefined,
  } as const;
  const failure = { status: 'failed', failureReason: 'canceled_by_support' } as const;
  return inspectOrderRecord(transfer && { status: transfer.status, isSameOrder: isSameOrder(transfer, order) }, {
    settle: (dbTransaction, completedAt) =>
      completeDollarTransfer(dbTransaction, order, { ...completion, completedAt }),
    release: (dbTransaction, abandonedAt) => abandonDollarTransfer(dbTransaction, order, { ...failure, abandonedAt }),
  });
}
