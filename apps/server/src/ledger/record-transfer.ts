import type { Transaction } from '@wallet/api';
import type { Currency, TransactionType } from '@wallet/domain';
import { v7 as generateUuidV7 } from 'uuid';
import type { DbTransaction } from '../database/create-database.ts';
import { getWalletAccount } from './accounts.ts';
import { postEntries } from './post-entries.ts';
import { insertTransaction, type NewTransaction, type ReceiptConversion } from './transactions.ts';
import { buildCreditPostings } from './treasury-postings.ts';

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

/** Moves money between two wallets, adds a row to each history and returns the sender's. */
export async function recordTransfer(
  dbTransaction: DbTransaction,
  transfer: Transfer,
  { senderType, recipientType }: HistoryTypes = { senderType: 'send', recipientType: 'receive' },
): Promise<Transaction> {
  const { id, sender, recipient, currency, conversion, createdAt } = transfer;
  const receipt = { ...buildHistoryRow(transfer, recipient, sender), ...conversion };
  const transaction = await insertTransaction(
    dbTransaction,
    { ...buildHistoryRow(transfer, sender, recipient), id, type: senderType },
    { ...receipt, id: generateUuidV7(), type: recipientType },
  );
  // Posting last minimizes the time for which the account rows stay locked.
  const postings = await buildCreditPostings(dbTransaction, getWalletAccount(sender.walletId, currency), receipt);
  await postEntries(dbTransaction, [{ operationId: id, kind: 'transfer', createdAt, postings }]);
  return transaction;
}
