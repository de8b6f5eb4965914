import type { Database } from '@wallet/server/database/create-database.ts';
import type { TransactionRow } from '@wallet/server/ledger/transactions.ts';
import { type RawBuilder, sql } from 'kysely';

const ROW_COLUMNS = [
  'id',
  'walletId',
  'type',
  'status',
  'currency',
  'amount',
  'counterAmount',
  'returnedSats',
  'centsPerBtc',
  'note',
] as const;
const RECEIPT_TYPES = ['receive', 'charge', 'refundIn'];

/** Each query selects the `id` of the records that must not exist after recovery. */
const DEFECT_QUERIES: Record<string, RawBuilder<{ id: string }>> = {
  'a transaction is still pending': sql`
    select concat_ws(' ', id, type, rail) as id from transactions where status = 'pending'`,
  'a reservation is still open': sql`select transaction_id as id from reservations where status = 'open'`,
  'a payment is still scheduled': sql`select transaction_id as id from pending_payments`,
  'a cash code is still open': sql`select id from cash_codes where status in ('active', 'claimed')`,
  'a journal entry does not sum to zero': sql`
    select entry_id as id from postings group by entry_id, currency having sum(amount) <> 0`,
  'a daily withdrawal total is wrong or above $1,000': sql`
    select concat_ws(' ', key, period_start) as id from limit_usage
    left join (
      select limit_key as key, period_start, sum(amount) as total
      from withdrawals join transactions on id = transaction_id where status = 'completed' group by 1, 2
    ) totals using (key, period_start)
    where key like 'withdrawal:%' and (used_cents <> coalesce(total, 0) or total > 100000)`,
  'PostgreSQL has resolved a deadlock': sql`
    select datname as id from pg_stat_database where datname = current_database() and deadlocks > 0`,
};

export type HistoryRow = Pick<TransactionRow, (typeof ROW_COLUMNS)[number]>;

interface AccountRow {
  id: string;
  kind: string;
  /** Null for an account that stores no balance. */
  balance: number | null;
  postingTotal: number;
  /** What the wallet owes in this currency for reversed deposits that it had already spent. */
  owedAmount: number;
}

export interface LedgerSnapshot {
  accountsById: Map<string, AccountRow>;
  rowsById: Map<string, HistoryRow>;
  /** The completed history rows of recipients. */
  receiptsByNote: Map<string, HistoryRow[]>;
  defects: string[];
}

async function listAccounts(database: Database): Promise<AccountRow[]> {
  const { rows } = await sql<AccountRow>`
    select id, kind, balance, coalesce(posted, 0)::bigint as posting_total, coalesce(owed, 0)::bigint as owed_amount
    from accounts
    left join (select account_id as id, sum(amount) as posted from postings group by 1) totals using (id)
    left join (select wallet_id, currency, sum(amount) as owed from receivables group by 1, 2) debts
      using (wallet_id, currency)
  `.execute(database);
  return rows;
}

async function listDefects(database: Database): Promise<string[]> {
  const defects: string[] = [];
  for (const [description, query] of Object.entries(DEFECT_QUERIES)) {
    const { rows } = await query.execute(database);
    defects.push(...rows.map(({ id }) => `${description}: id=${id}`));
  }
  return defects;
}

/** Reads the tables directly, in one snapshot and with none of the server's queries. */
export function readLedger(database: Database): Promise<LedgerSnapshot> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (dbTransaction) => {
      const accounts = await listAccounts(dbTransaction);
      const rows = await dbTransaction.selectFrom('transactions').select(ROW_COLUMNS).execute();
      const receipts = rows.filter(({ type, status }) => RECEIPT_TYPES.includes(type) && status === 'completed');
      return {
        accountsById: new Map(accounts.map((account) => [account.id, account])),
        rowsById: new Map(rows.map((row) => [row.id, row])),
        receiptsByNote: Map.groupBy(receipts, (row) => row.note),
        defects: await listDefects(dbTransaction),
      };
    });
}
