import type { FundingRequest, Inventory } from '@wallet/api';
import type { Context } from '../../context.ts';
import { getTreasuryBalances } from '../../ledger/accounts.ts';
import { executeOnce } from '../../ledger/idempotency.ts';
import { recordInventoryChange } from '../../ledger/record-inventory-change.ts';
import { type Actor, recordAuditEvent } from '../audit/index.ts';

/**
 * Books money that the treasury has added to, or removed from, the bank account or the node.
 * A request of the treasury API has no `operator` and no `reason`.
 */
export async function recordFunding(
  context: Context,
  request: FundingRequest & { reason?: string },
  operator?: Actor,
): Promise<Inventory> {
  const { id, ...details } = request;
  const amount = request.type === 'deposit' ? request.amount : -request.amount;
  const change = request.currency === 'USD' ? { usdCents: amount, btcSats: 0 } : { usdCents: 0, btcSats: amount };
  const createdAt = context.clock.getNow();
  const operatorId = operator?.operatorId;

  await executeOnce(
    context,
    { name: 'funding', callerId: operatorId ?? 'treasury', request },
    async (dbTransaction) => {
      await recordInventoryChange(dbTransaction, { ...change, id, kind: 'treasuryFunding', createdAt });
      await dbTransaction
        .insertInto('treasuryFundings')
        .values({ ...request, operatorId, createdAt })
        .execute();
      if (operator) {
        await recordAuditEvent(dbTransaction, operator, { action: 'treasury.fund', targetId: id, details, createdAt });
      }
    },
  );
  return getTreasuryBalances(context.database);
}
