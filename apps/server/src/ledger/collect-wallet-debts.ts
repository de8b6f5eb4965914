import type { Context } from '../context.ts';
import { batchReads } from '../database/batching.ts';
import { preparedSql } from '../database/prepared-statements.ts';
import { collectReceivable } from './collect-receivable.ts';
import { lockWallets } from './post-entries.ts';
import { findFreeze } from './wallet-freezes.ts';

const listReceivables = batchReads(async (database, walletIds: readonly string[]) => {
  const { rows: receivables } = await preparedSql<{ walletId: string; transactionId: string }>`
    select wallet_id, transaction_id from receivables where wallet_id = any(${walletIds})
  `.execute(database);
  return walletIds.map((walletId) => receivables.filter((receivable) => receivable.walletId === walletId));
});

/** Collects each debt that an unfreeze left open, from the wallet's available balance in the same currency. */
export async function collectWalletDebts({ database, clock }: Context, walletId: string): Promise<void> {
  for (const receivable of await listReceivables(database, walletId)) {
    await database.transaction().execute(async (dbTransaction) => {
      await lockWallets(dbTransaction, [receivable]);
      // A frozen wallet awaits an operator's decision.
      if (!(await findFreeze(dbTransaction, walletId))) {
        await collectReceivable(dbTransaction, receivable, clock.getNow());
      }
    });
  }
}
