import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    insert into accounts (id, kind, currency)
    values ('overdraft:USD', 'overdraft', 'USD'), ('overdraft:BTC', 'overdraft', 'BTC');
    create index postings_overdraft on postings (account_id) where account_id in ('overdraft:USD', 'overdraft:BTC');

    create index invoices_open_by_wallet on invoices (wallet_id) where status = 'open';

    -- The terms of a business's invoice, and the names that applied when it was created.
    create table charges (
      id uuid primary key references invoices,
      business_id uuid not null references businesses,
      terminal_id uuid references terminals,
      cashier_id uuid not null references users,
      cashier_name text,
      usd_cents bigint not null check (usd_cents > 0),
      cents_per_btc bigint check (cents_per_btc > 0),
      settlement_currency text not null check (settlement_currency in ('USD', 'BTC'))
    );

    -- A paid charge. It repeats the columns that the sales filters index.
    create table sales (
      id uuid primary key references charges,
      business_id uuid not null references businesses,
      terminal_id uuid,
      cashier_id uuid not null,
      transaction_id uuid not null references transactions,
      payer_wallet_id uuid references wallets,
      paid_sats bigint check (paid_sats > 0),
      paid_at timestamptz not null
    );
    create index on sales (business_id, paid_at, id);
    create index on sales (terminal_id, paid_at, id);
    create index on sales (business_id, cashier_id, paid_at, id);

    -- Updated with each sale, so that a summary reads no sale.
    create table hourly_sales (
      business_id uuid not null references businesses,
      hour_start timestamptz not null,
      terminal_id uuid,
      cashier_id uuid not null,
      cashier_name text,
      sale_count integer not null,
      gross_cents bigint not null
    );
    create unique index on hourly_sales (business_id, hour_start, coalesce(terminal_id, business_id), cashier_id);

    -- Its status and amount are those of its transaction.
    create table refunds (
      id uuid primary key references transactions deferrable initially deferred,
      sale_id uuid not null references sales,
      business_id uuid not null references businesses,
      usd_cents bigint not null check (usd_cents > 0),
      created_at timestamptz not null
    );
    create index on refunds (sale_id);
    create index on refunds (business_id, created_at);
  `.execute(database);
}
