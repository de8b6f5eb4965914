import type { Transaction } from '@wallet/api';
import { toUsdPerBtc } from '@wallet/domain';
import type { Insertable, Selectable } from 'kysely';
import type { Database, DbTransaction } from '../database/create-database.ts';
import type { Tables } from '../database/tables/index.ts';

export type TransactionRow = Selectable<Tables['transactions']>;
export type NewTransaction = Omit<Insertable<Tables['transactions']>, 'updatedAt'>;

/** The fields that turn the row of received sats into a dollar row, or that explain why it stays in bitcoin. */
export type ReceiptConversion = Partial<
  Pick<TransactionRow, 'currency' | 'amount' | 'counterAmount' | 'centsPerBtc' | 'unconvertedReason'>
>;

export function toTransaction(row: Omit<TransactionRow, 'sequenceNumber'>): Transaction {
  return {
    id: row.id,
    walletId: row.walletId,
    type: row.type,
    currency: row.currency,
    amount: row.amount,
    feeAmount: row.feeAmount,
    outputAmount: row.outputAmount,
    counterAmount: row.counterAmount ?? undefined,
    returnedSats: row.returnedSats ?? undefined,
    unconvertedReason: row.unconvertedReason ?? undefined,
    rail: row.rail,
    status: row.status,
    counterparty: row.counterparty,
    counterpartyUsername: row.counterpartyUsername,
    note: row.note,
    rateUsdPerBtc: row.centsPerBtc === null ? null : toUsdPerBtc(row.centsPerBtc),
    externalRef: row.externalRef,
    preimage: row.preimage ?? undefined,
    txid: row.rail === 'onchain' ? (row.externalRef ?? undefined) : undefined,
    confirmationCount: row.confirmationCount ?? undefined,
    requiredConfirmationCount: row.requiredConfirmationCount ?? undefined,
    failureReason: row.failureReason,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}

export async function findTransaction(database: Database, transactionId: string): Promise<Transaction | null> {
  const row = await database.selectFrom('transactions').selectAll().where('id', '=', transactionId).executeTakeFirst();
  return row ? toTransaction(row) : null;
}

export async function requireTransaction(database: Database, transactionId: string): Promise<Transaction> {
  const transaction = await findTransaction(database, transactionId);
  if (!transaction) {
    throw new Error(`transactionId=${transactionId} does not exist`);
  }
  return transaction;
}

/** Changes the fields of a history row that describe its progress on a rail and affect no balance. */
export async function updateRailDetails(
  dbTransaction: DbTransaction,
  transactionId: string,
  details: Partial<
    Pick<TransactionRow, 'externalRef' | 'preimage' | 'confirmationCount' | 'returnedSats' | 'unconvertedReason'>
  >,
  updatedAt: Date,
): Promise<void> {
  await dbTransaction
    .updateTable('transactions')
    .set({ ...details, updatedAt })
    .where('id', '=', transactionId)
    .execute();
}
