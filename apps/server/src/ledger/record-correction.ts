import type { DbTransaction } from '../database/create-database.ts';
import { type Account, getSystemAccount } from './accounts.ts';
import { buildPostings, postEntries } from './post-entries.ts';
import { buildTreasuryPayout } from './treasury-postings.ts';

interface Correction {
  id: string;
  clearingAccount: Account;
  /** Positive for money that has arrived, and negative for money that has left. */
  amount: number;
  createdAt: Date;
}

/** Books an outside movement as the treasury's gain or loss. A loss beyond its inventory becomes an overdraft. */
export async function recordCorrection(dbTransaction: DbTransaction, correction: Correction): Promise<void> {
  const { id, clearingAccount, amount, createdAt } = correction;
  const postings =
    amount > 0
      ? buildPostings(clearingAccount, getSystemAccount('treasury', clearingAccount.currency), amount)
      : await buildTreasuryPayout(dbTransaction, clearingAccount, -amount);
  await postEntries(dbTransaction, [{ operationId: id, kind: 'correction', createdAt, postings }]);
}
