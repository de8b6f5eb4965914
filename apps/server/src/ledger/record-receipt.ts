import type { Currency } from '@wallet/domain';
import type { DbTransaction } from '../database/create-database.ts';
import { type Account, getSystemAccount, getWalletAccount } from './accounts.ts';
import { insertTransaction } from './insert-transactions.ts';
import { buildPostings, lockWallets, postEntries } from './post-entries.ts';
import { settleReservation } from './reservations.ts';
import { type NewTransaction } from './transactions.ts';
import { buildTreasuryPayout } from './treasury-postings.ts';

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
  const recipientAccount = getWalletAccount(receipt.walletId, receipt.currency);
  await lockWallets(dbTransaction, payer ? [payer, receipt] : [receipt]);

  if (currency === receipt.currency) {
    await collectPayment(dbTransaction, payment, recipientAccount, receipt);
  } else {
    const postings = await buildTreasuryPayout(dbTransaction, recipientAccount, receipt.amount);
    await collectPayment(dbTransaction, payment, getSystemAccount('treasury', currency), receipt);
    await postEntries(dbTransaction, [
      { operationId: receipt.id, kind: 'conversion', createdAt: receipt.createdAt, postings },
    ]);
  }
  await insertTransaction(dbTransaction, { ...receipt, status: 'completed' });
}
