import { SATS_PER_BTC } from '@wallet/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database/create-database.ts';
import { INCOMING_TYPES, selectBalanceChange } from './balance-change.ts';

const MAX_VIOLATIONS_PER_INVARIANT = 20;

/** Each query selects the `id` of every record that has the described defect. */
const VIOLATION_QUERIES: Record<string, RawBuilder<unknown>> = {
  'journal entry is empty or does not sum to zero': sql`
    select journal_entries.id from journal_entries left join postings on entry_id = journal_entries.id
    group by journal_entries.id, currency having sum(amount) is distinct from 0`,

  'account balance is negative or differs from the sum of its postings': sql`
    select id from accounts
    left join (select account_id, sum(amount) as total from postings group by account_id) totals on account_id = id
    where balance < 0 or balance <> coalesce(total, 0)`,

  'reserved balance differs from the open reservations': sql`
    select id from accounts
    left join (
      select wallet_id, currency, sum(amount) as total from reservations where status = 'open' group by 1, 2
    ) totals using (wallet_id, currency)
    where kind = 'reserved' and balance <> coalesce(total, 0)`,

  'receivable account differs from the open receivables': sql`
    select id from accounts
    where kind = 'receivable'
      and (select coalesce(-sum(amount), 0) from postings where account_id = id)
        <> (select coalesce(sum(amount), 0) from receivables where receivables.currency = accounts.currency)`,

  'escrow account differs from the open reservations': sql`
    select id from accounts
    where kind = 'escrow'
      and (select coalesce(sum(amount), 0) from postings where account_id = id) <> (
        select coalesce(sum(escrow_amount), 0) from reservations
        where status = 'open' and reservations.currency <> accounts.currency
      )`,

  'converted payment or receipt has no rate or gains at its rate': sql`
    select id from transactions, lateral (
      select case currency
        when 'USD' then amount::numeric * ${SATS_PER_BTC} - counter_amount::numeric * cents_per_btc
        else amount::numeric * cents_per_btc - counter_amount::numeric * ${SATS_PER_BTC}
      end as surplus
    ) valuation
    where counter_amount is not null
      and (cents_per_btc is null or case when type = any(${INCOMING_TYPES}) then surplus > 0 else surplus < 0 end)`,

  'transaction status contradicts its reservation': sql`
    select id from reservations join transactions on id = transaction_id
    where (reservations.status = 'open') <> (transactions.status = 'pending')
      or (reservations.status = 'settled') <> (transactions.status = 'completed')`,

  'available balance differs from the transaction history': sql`
    select id from accounts
    left join (
      select wallet_id, sum(${selectBalanceChange('USD')}) as usd_cents, sum(${selectBalanceChange('BTC')}) as btc_sats
      from transactions as history group by wallet_id
    ) totals using (wallet_id)
    where kind = 'available' and balance <> coalesce(case currency when 'USD' then usd_cents else btc_sats end, 0)`,
};

/** Checks every ledger invariant on one snapshot, so it can run beside live traffic. Returns the violations. */
export function verifyLedger(database: Database): Promise<string[]> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(async (dbTransaction) => {
      const violations: string[] = [];
      for (const [description, query] of Object.entries(VIOLATION_QUERIES)) {
        // A limit on `query` itself makes the planner expect early matches and choose a quadratic nested loop.
        const { rows } = await sql<{ id: string }>`
          with violations as materialized (${query}) select id from violations limit ${MAX_VIOLATIONS_PER_INVARIANT}
        `.execute(dbTransaction);
        violations.push(...rows.map(({ id }) => `${description}: id=${id}`));
      }
      return violations;
    });
}
