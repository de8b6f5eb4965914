import type { FundingRequest, Inventory } from '@wallet/api';
import type { Context } from '../../context.ts';
import { getTreasuryBalances } from '../../ledger/accounts.ts';
import { executeOnce } from '../../ledger/idempotency.ts';
import { recordInventoryChange } from '../../ledger/record-inventory-change.ts';

/** Books money that the treasury has added to, or removed from, the bank account or the node. */
export async function recordFunding(context: Context, request: FundingRequest): Promise<Inventory> {
  const amount = request.type === 'deposit' ? request.amount : -request.amount;
  const change = request.currency === 'USD' ? { usdCents: amount, btcSats: 0 } : { usdCents: 0, btcSats: amount };
  const createdAt = context.clock.getNow();

  await executeOnce(context, { name: 'funding', callerId: 'treasury', request }, (dbTransaction) =>
    recordInventoryChange(dbTransaction, { ...change, id: request.id, kind: 'treasuryFunding', createdAt }),
  );
  return getTreasuryBalances(context.database);
}
