import type { Balances } from '@wallet/domain';
import type { DbTransaction } from '../database/create-database.ts';
import { getSystemAccount } from './accounts.ts';
import { buildPostings, postEntries } from './post-entries.ts';

interface InventoryChange extends Balances {
  id: string;
  kind: 'treasuryTrade' | 'treasuryFunding';
  createdAt: Date;
}

/** Changes the treasury's inventory by signed amounts. Its dollars are held at the bank and its sats at the node. */
export async function recordInventoryChange(dbTransaction: DbTransaction, change: InventoryChange): Promise<void> {
  const postings = [
    ...buildPostings(getSystemAccount('bank', 'USD'), getSystemAccount('treasury', 'USD'), change.usdCents),
    ...buildPostings(getSystemAccount('node', 'BTC'), getSystemAccount('treasury', 'BTC'), change.btcSats),
  ];
  await postEntries(dbTransaction, [
    { operationId: change.id, kind: change.kind, createdAt: change.createdAt, postings },
  ]);
}
