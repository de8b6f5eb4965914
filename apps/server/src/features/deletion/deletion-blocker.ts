import type { DeletionEligibility } from '@wallet/api';
import { CURRENCIES } from '@wallet/domain';
import { sql } from 'kysely';
import type { Database, DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { getWalletAccount } from '../../ledger/accounts.ts';
import { lockBalances } from '../../ledger/post-entries.ts';

/** Returns the ids of the user's personal and business wallets. */
export async function listWalletIds(database: Database, userId: string): Promise<string[]> {
  const wallets = await database.selectFrom('wallets').select('id').where('userId', '=', userId).execute();
  return wallets.map((wallet) => wallet.id);
}

function listAccountIds(walletIds: string[]): string[] {
  return walletIds.flatMap((walletId) => CURRENCIES.map((currency) => getWalletAccount(walletId, currency).id));
}

export async function findDeletionBlocker(
  database: Database,
  walletIds: string[],
): Promise<DeletionEligibility['blocker']> {
  // One statement reads one snapshot, so a payment that finishes meanwhile shows as either pending or a balance.
  const { rows } = await sql<DeletionEligibility>`
    select case
      when exists (select from accounts where id = any(${listAccountIds(walletIds)}) and balance > 0)
        then 'deletion_has_balance'
      when exists (select from transactions where wallet_id = any(${walletIds}) and status = 'pending')
        or exists (select from receivables where wallet_id = any(${walletIds}))
        or exists (select from wallet_freezes where wallet_id = any(${walletIds}))
        or exists (
          select from invoices join lightning_payments using (payment_hash)
          where invoices.wallet_id = any(${walletIds}) and invoices.status = 'open' and lightning_payments.status = 'pending'
        )
        then 'deletion_has_pending_items'
    end as blocker
  `.execute(database);
  return rows[0]?.blocker ?? null;
}

/** Locks the wallets' balances until the commit, and throws if they have money, a pending payment or a freeze. */
export async function assertWalletsEmpty(dbTransaction: DbTransaction, walletIds: string[]): Promise<void> {
  await lockBalances(dbTransaction, listAccountIds(walletIds));
  const blocker = await findDeletionBlocker(dbTransaction, walletIds);
  if (blocker) {
    throw new ApiError(blocker, `walletIds=${walletIds.join()} are not empty`);
  }
}
