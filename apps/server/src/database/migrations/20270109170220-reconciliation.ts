import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table reconciliations (
      id uuid primary key default gen_random_uuid(),
      position bigint not null unique,
      -- Null for a scheduled run.
      operator_id uuid references operators,
      sources jsonb not null,
      started_at timestamptz not null,
      finished_at timestamptz not null
    );

    create table corrections (
      id uuid primary key,
      position bigint not null unique default nextval('reconciliation_positions'),
      source text not null,
      difference_id text not null,
      amount bigint not null check (amount <> 0),
      reason text not null,
      operator_id uuid not null references operators,
      created_at timestamptz not null
    );

    create table treasury_fundings (
      id uuid primary key,
      sequence_number bigint generated always as identity unique,
      type text not null check (type in ('deposit', 'withdraw')),
      currency text not null,
      amount bigint not null check (amount > 0),
      -- Both are null for an entry of the treasury API.
      reason text,
      operator_id uuid references operators,
      created_at timestamptz not null
    );
    insert into treasury_fundings (id, type, currency, amount, created_at)
    select operation_id, case when amount > 0 then 'deposit' else 'withdraw' end, currency, abs(amount), created_at
    from journal_entries join postings on entry_id = id
    where kind = 'treasuryFunding' and account_id in ('treasury:USD', 'treasury:BTC')
    order by created_at, id;

    -- One row: the copy of the database that a server last ran on. Null before the first start.
    create table database_identity (object_ids text, timeline text);
    insert into database_identity default values;

    create index invoices_in_review on invoices (created_at) where node_status = 'needsReview';
  `.execute(database);
}
