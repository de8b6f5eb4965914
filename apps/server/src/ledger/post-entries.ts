import { v7 as generateUuidV7 } from 'uuid';
import type { DbTransaction } from '../database/create-database.ts';
import { preparedSql } from '../database/prepared-statements.ts';
import { ApiError } from '../http/api-error.ts';
import { type Account, listWalletAccountIds, TREASURY_ACCOUNT_IDS } from './accounts.ts';

export interface Posting {
  account: Account;
  /** Positive credits the account and negative debits it. A zero posting is omitted. */
  amount: number;
}

export interface JournalEntry {
  /** The id of the request or transaction that causes the entry. */
  operationId: string;
  kind: string;
  createdAt: Date;
  /** At most one per account. They must sum to zero per currency. */
  postings: Posting[];
}

export class InsufficientBalanceError extends ApiError {
  readonly accountId: string;

  constructor(accountId: string, balance: number, change: number) {
    super('insufficient_balance', `accountId=${accountId} with balance=${balance} cannot cover change=${change}`);
    this.accountId = accountId;
  }
}

export function assertBalanceCovers(account: Account, balance: number, change: number): void {
  if (balance + change < 0) {
    throw new InsufficientBalanceError(account.id, balance, change);
  }
}

/** Builds the two postings that move `amount` from `source` to `target`. */
export function buildPostings(source: Account, target: Account, amount: number): Posting[] {
  return [
    { account: source, amount: -amount },
    { account: target, amount },
  ];
}

/** Locks those of `accountIds` that store a balance and returns their balances. The id order prevents deadlocks. */
export async function lockBalances(dbTransaction: DbTransaction, accountIds: string[]): Promise<Map<string, number>> {
  const { rows } = await preparedSql<{ id: string; balance: number }>`
    select id, balance from accounts
    where id = any(${accountIds}) and balance is not null
    order by id
    for no key update
  `.execute(dbTransaction);
  return new Map(rows.map((row) => [row.id, row.balance]));
}

/** Locks every account of `wallets`. An operation that posts several entries does so first, to keep the id order. */
export async function lockWallets(dbTransaction: DbTransaction, wallets: { walletId: string }[]): Promise<void> {
  const accountIds = wallets.flatMap(({ walletId }) => listWalletAccountIds(walletId));
  await lockBalances(dbTransaction, accountIds);
}

/** `lockWallets` for an operation that trades with the treasury. */
export async function lockWalletAndTreasury(dbTransaction: DbTransaction, walletId: string): Promise<void> {
  await lockBalances(dbTransaction, [...listWalletAccountIds(walletId), ...TREASURY_ACCOUNT_IDS]);
}

/**
 * Appends `entries` to the journal and updates the stored balances, in two statements for any number of entries.
 * Throws `InsufficientBalanceError`, before any write, if the entries, in order, would make a balance negative.
 */
export async function postEntries(dbTransaction: DbTransaction, entries: JournalEntry[]): Promise<void> {
  const entryIds = entries.map(() => generateUuidV7());
  const postings = entries.flatMap((entry, index) =>
    entry.postings.filter(({ amount }) => amount !== 0).map((posting) => ({ ...posting, entryId: entryIds[index] })),
  );
  const accountIds = postings.map((posting) => posting.account.id);

  const balances = await lockBalances(dbTransaction, accountIds);
  const changes = new Map<string, number>();
  for (const { account, amount } of postings) {
    const balance = balances.get(account.id);
    const change = (changes.get(account.id) ?? 0) + amount;
    if (balance !== undefined) {
      assertBalanceCovers(account, balance, change);
    }
    changes.set(account.id, change);
  }

  await preparedSql`
    with new_entries as (
      insert into journal_entries (id, operation_id, kind, created_at)
      select * from unnest(
        ${entryIds}::uuid[],
        ${entries.map((entry) => entry.operationId)}::uuid[],
        ${entries.map((entry) => entry.kind)}::text[],
        ${entries.map((entry) => entry.createdAt)}::timestamptz[]
      )
    ), new_postings as (
      insert into postings (entry_id, account_id, currency, amount)
      select * from unnest(
        ${postings.map((posting) => posting.entryId)}::uuid[],
        ${accountIds}::text[],
        ${postings.map((posting) => posting.account.currency)}::text[],
        ${postings.map((posting) => posting.amount)}::bigint[]
      )
    )
    update accounts set balance = balance + changes.amount
    from unnest(${[...changes.keys()]}::text[], ${[...changes.values()]}::bigint[]) as changes (account_id, amount)
    where accounts.id = changes.account_id and accounts.balance is not null
  `.execute(dbTransaction);
}
