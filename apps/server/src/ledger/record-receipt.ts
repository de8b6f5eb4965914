import type { Currency } from '@wallet/domain';
import type { DbTransaction } from '../database/create-database.ts';
import { type Account, getSystemAccount, getWalletAccount } from './accounts.ts';
import { buildPostings, lockBalances, postEntries } from './post-entries.ts';
import { settleReservation } from './reservations.ts';
import { insertTransaction, type NewTransaction } from './transactions.ts';

export interface IncomingPayment {
  currency: Currency;
  amount: number;
  /** The in-app payer, whose transaction has an open reservation. Null for sats that have arrived at the node. */
  payer: { walletId: string; transactionId: string } | null;
}

type Receipt = Omit<NewTransaction, 'status'>;

async function collectPayment(
  dbTransaction: DbTransaction,
  { amount, payer }: IncomingPayment,
  target: Account,
  { id, createdAt }: Receipt,
): Promise<void> {
  if (!payer) {
    const postings = buildPostings(getSystemAccount('node', 'BTC'), target, amount);
    return postEntries(dbTransaction, [{ operationId: id, kind: 'deposit', createdAt, postings }]);
  }
  const { transactionId } = payer;
  const settlement = { transactionId, clearingAccount: target, amount, feeAmount: 0, settledAt: createdAt };
  if (!(await settleReservation(dbTransaction, settlement))) {
    throw new Error(`transactionId=${transactionId} has no open reservation`);
  }
}

/**
 * Credits `receipt` in exchange for `payment`, and adds the completed history row. If their currencies differ, the
 * treasury takes the payment and pays the receipt. That never fails: what its inventory lacks becomes an overdraft.
 */
export async function recordReceipt(
  dbTransaction: DbTransaction,
  payment: IncomingPayment,
  receipt: Receipt,
): Promise<void> {
  const { currency, payer } = payment;
  const isConverted = currency !== receipt.currency;
  const recipientAccount = getWalletAccount(receipt.walletId, receipt.currency);
  const inventoryAccount = getSystemAccount('treasury', receipt.currency);
  const collectingAccount = isConverted ? getSystemAccount('treasury', currency) : recipientAccount;

  // Locking the accounts of both entries together keeps the id order, which prevents deadlocks.
  const accounts = [
    recipientAccount,
    ...(isConverted ? [collectingAccount, inventoryAccount] : []),
    ...(payer
      ? [getWalletAccount(payer.walletId, currency), getWalletAccount(payer.walletId, currency, 'reserved')]
      : []),
  ];
  const balances = await lockBalances(
    dbTransaction,
    accounts.map((account) => account.id),
  );

  await collectPayment(dbTransaction, payment, collectingAccount, receipt);
  if (isConverted) {
    const coveredAmount = Math.min(receipt.amount, balances.get(inventoryAccount.id) ?? 0);
    const postings = [
      { account: inventoryAccount, amount: -coveredAmount },
      { account: getSystemAccount('overdraft', receipt.currency), amount: coveredAmount - receipt.amount },
      { account: recipientAccount, amount: receipt.amount },
    ];
    await postEntries(dbTransaction, [
      { operationId: receipt.id, kind: 'conversion', createdAt: receipt.createdAt, postings },
    ]);
  }
  await insertTransaction(dbTransaction, { ...receipt, status: 'completed' });
}
