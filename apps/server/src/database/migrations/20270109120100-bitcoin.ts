import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table transactions
      add column preimage text,
      add column confirmation_count integer,
      add column required_confirmation_count integer;

    create table invoices (
      id uuid primary key,
      wallet_id uuid not null references wallets,
      rail text not null,
      payment_request text not null,
      payment_hash text unique,
      address text unique,
      amount_sats bigint check (amount_sats > 0),
      note text not null check (char_length(note) <= 140),
      status text not null,
      -- Lightning: the last known state at the node. The worker polls the node until it is not open.
      node_status text check (node_status in ('open', 'settled', 'canceled', 'needsReview')),
      -- The latest payment.
      transaction_id uuid references transactions deferrable initially deferred,
      created_at timestamptz not null,
      expires_at timestamptz not null
    );
    create index invoices_open on invoices (expires_at) where status = 'open';
    create index invoices_open_at_node on invoices (id) where node_status = 'open';

    -- The rounding account. The journal counts whole sats, so it cannot hold these fractions.
    create table rounding_entries (
      invoice_id uuid primary key references invoices,
      amount_msat integer not null check (amount_msat between 1 and 999)
    );

    -- What each payment to an outside wallet consumed of its wallet's daily limit.
    create table external_sends (
      transaction_id uuid primary key references transactions,
      used_cents bigint not null check (used_cents > 0)
    );

    create table lightning_payments (
      transaction_id uuid primary key references transactions deferrable initially deferred,
      payment_hash text not null,
      payment_request text not null,
      has_fixed_amount boolean not null,
      expires_at timestamptz not null,
      status text not null check (status in ('pending', 'succeeded', 'failed')),
      -- Committed before the only request to the node.
      dispatched_at timestamptz,
      -- The failed record that the node had for this hash before that request.
      previous_attempt_id text
    );
    create unique index lightning_payments_active_hash on lightning_payments (payment_hash) where status <> 'failed';
  `.execute(database);
}
