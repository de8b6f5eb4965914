import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { processEach } from '../../jobs/process-each.ts';
import { collectReceivable } from '../../ledger/collect-receivable.ts';

/** Collects the debts that an unfreeze left open, from the money that their wallets have received since. */
export async function collectDebts({ database, clock }: Context): Promise<void> {
  // A frozen wallet awaits an operator's decision. The account id is that of `getWalletAccount`.
  const { rows: debts } = await sql<{ transactionId: string; walletId: string }>`
    select transaction_id, receivables.wallet_id from receivables
    join accounts on accounts.id = receivables.wallet_id || ':available:' || receivables.currency
    where balance > 0 and not exists (select from wallet_freezes where wallet_id = receivables.wallet_id)
  `.execute(database);
  await processEach(debts, (debt) =>
    database.transaction().execute((dbTransaction) => collectReceivable(dbTransaction, debt, clock.getNow())),
  );
}
