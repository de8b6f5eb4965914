import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { processEach } from '../../jobs/process-each.ts';
import { collectReceivable } from '../../ledger/collect-receivable.ts';
import { lockWallets } from '../../ledger/post-entries.ts';
import { findFreeze } from '../../ledger/wallet-freezes.ts';

interface Debt {
  transactionId: string;
  walletId: string;
}

async function collectDebt({ database, clock }: Context, debt: Debt): Promise<void> {
  await database.transaction().execute(async (dbTransaction) => {
    await lockWallets(dbTransaction, [debt]);
    // A freeze can have been added since the debt was listed.
    if (!(await findFreeze(dbTransaction, debt.walletId))) {
      await collectReceivable(dbTransaction, debt, clock.getNow());
    }
  });
}

/** Collects each debt that an unfreeze left open, from its wallet's available balance in the same currency. */
export async function collectDebts(context: Context): Promise<void> {
  // A frozen wallet awaits an operator's decision. The account id is that of `getWalletAccount`.
  const { rows: debts } = await sql<Debt>`
    select transaction_id, receivables.wallet_id from receivables
    join accounts on accounts.id = receivables.wallet_id || ':available:' || receivables.currency
    where balance > 0 and not exists (select from wallet_freezes where wallet_id = receivables.wallet_id)
  `.execute(context.database);
  await processEach(debts, (debt) => collectDebt(context, debt));
}
