import type { Transaction } from '@wallet/api';
import type { Database } from '../../database/create-database.ts';
import { preparedSql } from '../../database/prepared-statements.ts';

/** Sets `isCounterpartyBusiness` on each of `transactions` whose other party is a business's wallet. */
export async function flagBusinessCounterparties(
  database: Database,
  transactions: Transaction[],
): Promise<Transaction[]> {
  const usernames = transactions.flatMap(({ counterpartyUsername }) => counterpartyUsername ?? []);
  if (usernames.length === 0) {
    return transactions;
  }
  // A username is never reassigned, so it identifies its wallet even after a change.
  const { rows: businesses } = await preparedSql<{ username: string }>`
    select usernames.username from usernames join wallets on wallets.id = usernames.wallet_id
    where usernames.username = any(${usernames}) and owner_type = 'business'
  `.execute(database);
  return transactions.map((transaction) =>
    businesses.some(({ username }) => username === transaction.counterpartyUsername)
      ? { ...transaction, isCounterpartyBusiness: true }
      : transaction,
  );
}
