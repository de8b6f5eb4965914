import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { processEach } from '../../jobs/process-each.ts';
import { collectWalletDebts } from '../../ledger/collect-wallet-debts.ts';

/** Collects the debts of every unfrozen wallet that has a balance in the currency of one. */
export async function collectDebts(context: Context): Promise<void> {
  // The account id is that of `getWalletAccount`.
  const { rows: debtors } = await sql<{ walletId: string }>`
    select distinct receivables.wallet_id from receivables
    join accounts on accounts.id = receivables.wallet_id || ':available:' || receivables.currency
    where balance > 0 and not exists (select from wallet_freezes where wallet_id = receivables.wallet_id)
  `.execute(context.database);
  await processEach(debtors, ({ walletId }) => collectWalletDebts(context, walletId));
}
