import type { Transaction } from '@wallet/api';
import { type Currency, getOtherCurrency } from '@wallet/domain';
import type { DbTransaction } from '../database/create-database.ts';
import { ApiError } from '../http/api-error.ts';
import { getSystemAccount, getWalletAccount } from './accounts.ts';
import { insertTransaction } from './insert-transactions.ts';
import { buildPostings, InsufficientBalanceError, postEntries } from './post-entries.ts';

interface Conversion {
  id: string;
  walletId: string;
  /** The currency of `amount`, the input. */
  currency: Currency;
  amount: number;
  outputAmount: number;
  centsPerBtc: number;
  createdAt: Date;
}

/** Trades between a wallet and the treasury, as one journal entry and one history row. */
export async function recordConversion(dbTransaction: DbTransaction, conversion: Conversion): Promise<Transaction> {
  const { id, walletId, currency, amount, outputAmount, createdAt } = conversion;
  const outputCurrency = getOtherCurrency(currency);
  const inventoryAccount = getSystemAccount('treasury', outputCurrency);
  const postings = [
    ...buildPostings(getWalletAccount(walletId, currency), getSystemAccount('treasury', currency), amount),
    ...buildPostings(inventoryAccount, getWalletAccount(walletId, outputCurrency), outputAmount),
  ];

  try {
    await postEntries(dbTransaction, [{ operationId: id, kind: 'conversion', createdAt, postings }]);
  } catch (error) {
    if (error instanceof InsufficientBalanceError && error.accountId === inventoryAccount.id) {
      throw new ApiError('conversion_capacity_exceeded', error.message);
    }
    throw error;
  }
  return insertTransaction(dbTransaction, { ...conversion, type: 'convert', rail: 'internal', status: 'completed' });
}
