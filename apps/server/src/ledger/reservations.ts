import type { ErrorCode, Transaction } from '@wallet/api';
import type { TransactionStatus } from '@wallet/domain';
import type { DbTransaction } from '../database/create-database.ts';
import type { Tables } from '../database/tables/index.ts';
import { type Account, getWalletAccount } from './accounts.ts';
import { buildEscrowPostings, spendEscrow, type Spending } from './escrow.ts';
import { insertTransaction } from './insert-transactions.ts';
import { buildPostings, lockWalletAndTreasury, postEntries } from './post-entries.ts';
import { type NewTransaction } from './transactions.ts';

interface Settlement {
  transactionId: string;
  clearingAccount: Account;
  /** What the rail paid out and charged, in the currency of `clearingAccount`. Their sum cannot exceed the reservation. */
  amount: number;
  feeAmount: number;
  externalRef?: string;
  settledAt: Date;
}

export interface Release {
  transactionId: string;
  status: Exclude<TransactionStatus, 'pending' | 'completed'>;
  failureReason?: ErrorCode;
  releasedAt: Date;
}

export interface NewReservation extends Omit<NewTransaction, 'status'> {
  /** For a payment that converts: its `counterAmount` and its fee limit, in the other currency. */
  escrowAmount?: number;
}

/** Starts an external payment: reserves its amount and fee, and adds the pending history row. */
export async function reserveFunds(
  dbTransaction: DbTransaction,
  { escrowAmount, ...payment }: NewReservation,
): Promise<Transaction> {
  const transaction = await insertTransaction(dbTransaction, { ...payment, status: 'pending' });
  const { id, walletId, currency } = transaction;
  const amount = transaction.amount + transaction.feeAmount;

  const reservation = await dbTransaction
    .insertInto('reservations')
    .values({ transactionId: id, walletId, currency, amount, escrowAmount, status: 'open' })
    .returningAll()
    .executeTakeFirstOrThrow();
  if (escrowAmount) {
    await lockWalletAndTreasury(dbTransaction, walletId);
  }
  const postings = [
    ...buildPostings(getWalletAccount(walletId, currency), getWalletAccount(walletId, currency, 'reserved'), amount),
    ...buildEscrowPostings(reservation, escrowAmount ?? 0),
  ];
  await postEntries(dbTransaction, [{ operationId: id, kind: 'reservation', createdAt: payment.createdAt, postings }]);
  return transaction;
}

/** The conditional update lets exactly one of any number of concurrent calls close a reservation. */
function closeReservation(
  dbTransaction: DbTransaction,
  transactionId: string,
  status: 'settled' | 'released',
): Promise<Tables['reservations'] | undefined> {
  return dbTransaction
    .updateTable('reservations')
    .set({ status })
    .where('transactionId', '=', transactionId)
    .where('status', '=', 'open')
    .returningAll()
    .executeTakeFirst();
}

async function spendReservation(
  dbTransaction: DbTransaction,
  reservation: Tables['reservations'],
  { transactionId, clearingAccount, amount, feeAmount }: Settlement,
): Promise<Spending> {
  const { escrowAmount } = reservation;
  const reservedAmount = escrowAmount ?? reservation.amount;
  const spentAmount = amount + feeAmount;
  if (spentAmount > reservedAmount) {
    throw new RangeError(
      `spentAmount=${spentAmount} exceeds reservedAmount=${reservedAmount} of transactionId=${transactionId}`,
    );
  }
  return escrowAmount
    ? await spendEscrow(dbTransaction, reservation, { escrowAmount, spentAmount, target: clearingAccount })
    : { amount, feeAmount, postings: [{ account: clearingAccount, amount: spentAmount }] };
}

/** Completes a reserved payment and returns the unused part to the wallet. Returns false if it was already closed. */
export async function settleReservation(dbTransaction: DbTransaction, settlement: Settlement): Promise<boolean> {
  const { transactionId, externalRef, settledAt } = settlement;
  const reservation = await closeReservation(dbTransaction, transactionId, 'settled');
  if (!reservation) {
    return false;
  }

  const { walletId, currency } = reservation;
  const {
    amount,
    feeAmount,
    postings: payoutPostings,
  } = await spendReservation(dbTransaction, reservation, settlement);
  const postings = [
    { account: getWalletAccount(walletId, currency, 'reserved'), amount: -reservation.amount },
    { account: getWalletAccount(walletId, currency), amount: reservation.amount - amount - feeAmount },
    ...payoutPostings,
  ];
  await postEntries(dbTransaction, [
    { operationId: transactionId, kind: 'settlement', createdAt: settledAt, postings },
  ]);
  await dbTransaction
    .updateTable('transactions')
    .set({ status: 'completed', amount, feeAmount, externalRef, updatedAt: settledAt })
    .where('id', '=', transactionId)
    .execute();
  return true;
}

/** Returns a whole reservation to the wallet, after a definite failure. Returns false if it was already closed. */
export async function releaseReservation(dbTransaction: DbTransaction, release: Release): Promise<boolean> {
  const { transactionId, status, failureReason, releasedAt } = release;
  const reservation = await closeReservation(dbTransaction, transactionId, 'released');
  if (!reservation) {
    return false;
  }

  const { walletId, currency, amount, escrowAmount } = reservation;
  const postings = [
    ...buildPostings(getWalletAccount(walletId, currency, 'reserved'), getWalletAccount(walletId, currency), amount),
    ...buildEscrowPostings(reservation, -(escrowAmount ?? 0)),
  ];
  await postEntries(dbTransaction, [{ operationId: transactionId, kind: 'release', createdAt: releasedAt, postings }]);
  await dbTransaction
    .updateTable('transactions')
    .set({ status, failureReason, updatedAt: releasedAt })
    .where('id', '=', transactionId)
    .execute();
  return true;
}
