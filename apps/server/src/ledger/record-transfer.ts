import type { Transaction } from '@wallet/api';
import type { Currency, TransactionType } from '@wallet/domain';
import { v7 as generateUuidV7 } from 'uuid';
import type { DbTransaction } from '../database/create-database.ts';
import { getWalletAccount } from './accounts.ts';
import { buildPostings, postEntries } from './post-entries.ts';
import { insertTransaction, type NewTransaction } from './transactions.ts';

/** A wallet, as the other party's history shows it. */
export interface Party {
  walletId: string;
  username: string;
  displayName: string;
}

interface Transfer {
  id: string;
  sender: Party;
  recipient: Party;
  currency: Currency;
  amount: number;
  note: string;
  centsPerBtc: number | null;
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

/** Moves money between two wallets, adds a row to each history and returns the sender's. */
export async function recordTransfer(
  dbTransaction: DbTransaction,
  transfer: Transfer,
  { senderType, recipientType }: HistoryTypes = { senderType: 'send', recipientType: 'receive' },
): Promise<Transaction> {
  const { id, sender, recipient, currency, amount, createdAt } = transfer;
  const transaction = await insertTransaction(
    dbTransaction,
    { ...buildHistoryRow(transfer, sender, recipient), id, type: senderType },
    { ...buildHistoryRow(transfer, recipient, sender), id: generateUuidV7(), type: recipientType },
  );
  // Posting last minimizes the time for which the account rows stay locked.
  const postings = buildPostings(
    getWalletAccount(sender.walletId, currency),
    getWalletAccount(recipient.walletId, currency),
    amount,
  );
  await postEntries(dbTransaction, [{ operationId: id, kind: 'transfer', createdAt, postings }]);
  return transaction;
}
