import { type Balances, CURRENCIES, type Currency } from '@wallet/domain';
import { batchReads } from '../database/batching.ts';
import type { Database, DbTransaction } from '../database/create-database.ts';
import { preparedSql } from '../database/prepared-statements.ts';

const WALLET_ACCOUNT_KINDS = ['available', 'reserved'] as const;
type WalletAccountKind = (typeof WALLET_ACCOUNT_KINDS)[number];

/** `treasury` stores a balance, the conversion inventory. The other system accounts store none. */
type SystemAccountKind = 'treasury' | 'node' | 'bank' | 'atm' | 'tax' | 'fees' | 'receivable' | 'overdraft' | 'escrow';

/** An account's id derives from its owner, kind and currency, so no query is needed to find it. */
export interface Account {
  id: string;
  currency: Currency;
}

export function getWalletAccount(walletId: string, currency: Currency, kind: WalletAccountKind = 'available'): Account {
  return { id: `${walletId}:${kind}:${currency}`, currency };
}

export function getSystemAccount(kind: SystemAccountKind, currency: Currency): Account {
  return { id: `${kind}:${currency}`, currency };
}

export const TREASURY_ACCOUNT_IDS = CURRENCIES.map((currency) => getSystemAccount('treasury', currency).id);

export function listWalletAccountIds(walletId: string): string[] {
  return WALLET_ACCOUNT_KINDS.flatMap((kind) =>
    CURRENCIES.map((currency) => getWalletAccount(walletId, currency, kind).id),
  );
}

export async function createWalletAccounts(dbTransaction: DbTransaction, walletIds: string[]): Promise<void> {
  const rows = walletIds.flatMap((walletId) =>
    WALLET_ACCOUNT_KINDS.flatMap((kind) =>
      CURRENCIES.map((currency) => ({ ...getWalletAccount(walletId, currency, kind), walletId, kind, balance: 0 })),
    ),
  );
  await dbTransaction.insertInto('accounts').values(rows).execute();
}

type GetAccount = (currency: Currency) => Account;

const getBalances = batchReads(async (database, accountGetters: readonly GetAccount[]): Promise<Balances[]> => {
  const accountIds = accountGetters.map((getAccount) => [getAccount('USD').id, getAccount('BTC').id] as const);
  const { rows } = await preparedSql<{ id: string; balance: number }>`
    select id, balance from accounts where id = any(${accountIds.flat()})
  `.execute(database);
  const balances = new Map(rows.map((row) => [row.id, row.balance]));
  return accountIds.map(([usdId, btcId]) => ({
    usdCents: balances.get(usdId) ?? 0,
    btcSats: balances.get(btcId) ?? 0,
  }));
});

/** Returns the available balances, which exclude reservations. */
export function getWalletBalances(database: Database, walletId: string): Promise<Balances> {
  return getBalances(database, (currency) => getWalletAccount(walletId, currency));
}

export function getTreasuryBalances(database: Database): Promise<Balances> {
  return getBalances(database, (currency) => getSystemAccount('treasury', currency));
}
