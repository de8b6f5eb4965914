import type { DbTransaction } from '../database/create-database.ts';
import { type Account, getSystemAccount, getWalletAccount, TREASURY_ACCOUNT_IDS } from './accounts.ts';
import { buildPostings, lockBalances, type Posting } from './post-entries.ts';
import type { NewTransaction } from './transactions.ts';

/**
 * Builds the postings with which the treasury pays `amount` to `target`. What its inventory lacks becomes an overdraft.
 * It locks the treasury's accounts, which are last in id order, so lock the wallet accounts of the entry first.
 */
export async function buildTreasuryPayout(
  dbTransaction: DbTransaction,
  target: Account,
  amount: number,
): Promise<Posting[]> {
  const inventoryAccount = getSystemAccount('treasury', target.currency);
  const balances = await lockBalances(dbTransaction, TREASURY_ACCOUNT_IDS);
  const coveredAmount = Math.min(amount, balances.get(inventoryAccount.id) ?? 0);
  return [
    { account: inventoryAccount, amount: -coveredAmount },
    { account: getSystemAccount('overdraft', target.currency), amount: coveredAmount - amount },
    { account: target, amount },
  ];
}

/** Builds the postings that credit a history row from `source`, through the treasury if the row has a `counterAmount`. */
export async function buildCreditPostings(
  dbTransaction: DbTransaction,
  source: Account,
  {
    walletId,
    currency,
    amount,
    counterAmount,
  }: Pick<NewTransaction, 'walletId' | 'currency' | 'amount' | 'counterAmount'>,
): Promise<Posting[]> {
  const target = getWalletAccount(walletId, currency);
  if (!counterAmount) {
    return buildPostings(source, target, amount);
  }
  await lockBalances(dbTransaction, [source.id, target.id]);
  return [
    ...buildPostings(source, getSystemAccount('treasury', source.currency), counterAmount),
    ...(await buildTreasuryPayout(dbTransaction, target, amount)),
  ];
}
