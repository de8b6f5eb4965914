import type { Transaction } from '@wallet/api';
import type { Currency, TransactionType } from '@wallet/domain';
import { v7 as generateUuidV7 } from 'uuid';
import type { DbTransaction } from '../database/create-database.ts';
import { getWalletAccount } from './accounts.ts';
import { insertTransactions } from './insert-transactions.ts';
import { type JournalEntry, postEntries } from './post-entries.ts';
import { type NewTransaction, type ReceiptConversion, toTransaction } from './transactions.ts';
import { buildCreditPostings } from './treasury-postings.ts';

/** A wallet, as the other party's history shows it. */
export interface Party {
  walletId: string;
  username: string;
  displayName: string;
}

export interface Transfer {
  id: string;
  sender: Party;
  recipient: Party;
  currency: Currency;
  amount: number;
  note: string;
  centsPerBtc: number | null;
  /** Applies to the recipient's side. */
  conversion?: ReceiptConversion;
  createdAt: Date;
}

interface HistoryTypes {
  senderType: TransactionType;
  recipientType: TransactionType;
}

function buildHistoryRow(transfer: Transfer, owner: Party, counterparty: Party): Omit<NewTransaction, 'id' | 'type'> {
  return {
    walletId: owner.walletId,
    currency: transfer.currency,
    amount: transfer.amount,
    rail: 'internal',
    status: 'completed',
    counterparty: counterparty.displayName,
    counterpartyWalletId: counterparty.walletId,
    counterpartyUsername: counterparty.username,
    note: transfer.note,
    centsPerBtc: transfer.centsPerBtc,
    createdAt: transfer.createdAt,
  };
}

/** Moves money between wallets and adds a row to both histories, for each of `transfers`. Returns the senders' rows. */
export async function recordTransfers(
  dbTransaction: DbTransaction,
  transfers: Transfer[],
  { senderType, recipientType }: HistoryTypes = { senderType: 'send', recipientType: 'receive' },
): Promise<Transaction[]> {
  const rowPairs = transfers.map((transfer): [NewTransaction, NewTransaction] => {
    const { id, sender, recipient, conversion } = transfer;
    return [
      { id, type: senderType, ...buildHistoryRow(transfer, sender, recipient) },
      { id: generateUuidV7(), type: recipientType, ...buildHistoryRow(transfer, recipient, sender), ...conversion },
    ];
  });
  const rows = await insertTransactions(dbTransaction, rowPairs.flat());

  // Posting last minimizes the time for which the account rows stay locked.
  const entries: JournalEntry[] = [];
  for (const [{ id, walletId, currency, createdAt }, receipt] of rowPairs) {
    const postings = await buildCreditPostings(dbTransaction, getWalletAccount(walletId, currency), receipt);
    entries.push({ operationId: id, kind: 'transfer', createdAt, postings });
  }
  await postEntries(dbTransaction, entries);
  return rows.filter((row) => row.type === senderType).map(toTransaction);
}

export async function recordTransfer(
  dbTransaction: DbTransaction,
  transfer: Transfer,
  historyTypes?: HistoryTypes,
): Promise<Transaction> {
  const [transaction] = await recordTransfers(dbTransaction, [transfer], historyTypes);
  return transaction as Transaction;
}
