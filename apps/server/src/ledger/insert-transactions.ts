import type { Transaction } from '@wallet/api';
import type { DbTransaction } from '../database/create-database.ts';
import { buildBulkInsert, preparedSql } from '../database/prepared-statements.ts';
import { type NewTransaction, toTransaction, type TransactionRow } from './transactions.ts';

type InsertedRow = Omit<TransactionRow, 'sequenceNumber'>;

const COLUMN_TYPES: Record<keyof InsertedRow, string> = {
  id: 'uuid',
  walletId: 'uuid',
  type: 'text',
  currency: 'text',
  amount: 'bigint',
  feeAmount: 'bigint',
  outputAmount: 'bigint',
  counterAmount: 'bigint',
  returnedSats: 'bigint',
  unconvertedReason: 'text',
  rail: 'text',
  status: 'text',
  counterparty: 'text',
  counterpartyWalletId: 'uuid',
  counterpartyUsername: 'text',
  note: 'text',
  centsPerBtc: 'bigint',
  externalRef: 'text',
  preimage: 'text',
  confirmationCount: 'integer',
  requiredConfirmationCount: 'integer',
  failureReason: 'text',
  createdAt: 'timestamptz',
  updatedAt: 'timestamptz',
};

function applyDefaults(row: NewTransaction): InsertedRow {
  return {
    id: row.id,
    walletId: row.walletId,
    type: row.type,
    currency: row.currency,
    amount: row.amount,
    feeAmount: row.feeAmount ?? 0,
    outputAmount: row.outputAmount ?? null,
    counterAmount: row.counterAmount ?? null,
    returnedSats: row.returnedSats ?? null,
    unconvertedReason: row.unconvertedReason ?? null,
    rail: row.rail,
    status: row.status,
    counterparty: row.counterparty ?? '',
    counterpartyWalletId: row.counterpartyWalletId ?? null,
    counterpartyUsername: row.counterpartyUsername ?? null,
    note: row.note ?? '',
    centsPerBtc: row.centsPerBtc ?? null,
    externalRef: row.externalRef ?? null,
    preimage: row.preimage ?? null,
    confirmationCount: row.confirmationCount ?? null,
    requiredConfirmationCount: row.requiredConfirmationCount ?? null,
    failureReason: row.failureReason ?? null,
    createdAt: row.createdAt,
    updatedAt: row.createdAt,
  };
}

/** Inserts any number of history rows in one statement. */
export async function insertTransactions(
  dbTransaction: DbTransaction,
  newRows: NewTransaction[],
): Promise<InsertedRow[]> {
  const rows = newRows.map(applyDefaults);
  await preparedSql`${buildBulkInsert('transactions', COLUMN_TYPES, rows)}`.execute(dbTransaction);
  return rows;
}

export async function insertTransaction(dbTransaction: DbTransaction, newRow: NewTransaction): Promise<Transaction> {
  const [row] = await insertTransactions(dbTransaction, [newRow]);
  return toTransaction(row as InsertedRow);
}
