import { isIncomingType } from '@wallet/domain';
import type { DbTransaction } from '../database/create-database.ts';
import { type Account, getSystemAccount, getWalletAccount } from './accounts.ts';
import { insertTransaction } from './insert-transactions.ts';
import { lockBalances, postEntries } from './post-entries.ts';
import type { NewTransaction } from './transactions.ts';
import { freezeWallet } from './wallet-freezes.ts';

/**
 * Books money that moved through `clearingAccount` after the payment `operationId` was closed with another amount.
 * The part of a debit that the balance cannot cover becomes a receivable and freezes the wallet for review.
 */
export async function correctPayment(
  dbTransaction: DbTransaction,
  operationId: string,
  clearingAccount: Account,
  correction: Omit<NewTransaction, 'status'>,
): Promise<void> {
  const { id, walletId, currency, createdAt } = correction;
  const balanceChange = isIncomingType(correction.type) ? correction.amount : -correction.amount;
  const walletAccount = getWalletAccount(walletId, currency);
  const balances = await lockBalances(dbTransaction, [walletAccount.id]);
  const shortfall = Math.max(0, -balanceChange - (balances.get(walletAccount.id) ?? 0));

  const postings = [
    { account: walletAccount, amount: balanceChange + shortfall },
    { account: getSystemAccount('receivable', currency), amount: -shortfall },
    { account: clearingAccount, amount: -balanceChange },
  ];
  await postEntries(dbTransaction, [{ operationId, kind: 'paymentCorrection', createdAt, postings }]);
  await insertTransaction(dbTransaction, { ...correction, externalRef: operationId, status: 'completed' });
  if (shortfall > 0) {
    await dbTransaction
      .insertInto('receivables')
      .values({ transactionId: id, walletId, currency, amount: shortfall })
      .execute();
    await freezeWallet(dbTransaction, { walletId, operationId: id, createdAt });
  }
}
