import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table businesses (
      id uuid primary key,
      owner_user_id uuid not null unique references users,
      wallet_id uuid not null unique references wallets,
      legal_name text not null,
      trade_name text,
      tax_id_hash bytea not null,
      encrypted_tax_id bytea not null,
      settlement_currency text not null check (settlement_currency in ('USD', 'BTC')),
      created_at timestamptz not null,
      verified_at timestamptz
    );
    -- An unverified claim does not block the real holder of a tax ID.
    create unique index businesses_verified_tax_id on businesses (tax_id_hash) where verified_at is not null;

    -- A removed terminal keeps its row for its sales.
    create table terminals (
      id uuid primary key,
      business_id uuid not null references businesses,
      name text not null,
      employee_phone text,
      employee_name text,
      is_accepted boolean not null default false,
      status text not null check (status in ('unassigned', 'invited', 'active', 'suspended', 'removed'))
    );
    create index on terminals (business_id, id) where status <> 'removed';
    create index on terminals (employee_phone);

    alter table sessions
      add column is_cashier boolean not null default false,
      add column terminal_id uuid references terminals;
  `.execute(database);
}
