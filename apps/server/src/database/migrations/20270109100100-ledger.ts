import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table wallets (
      id uuid primary key default gen_random_uuid(),
      owner_type text not null check (owner_type in ('user', 'business')),
      owner_id uuid not null unique,
      -- The user who controls the wallet.
      user_id uuid not null references users,
      username text not null,
      -- The name that other users see. Null while the wallet cannot receive payments.
      display_name text
    );

    -- Current and former usernames. A row is never reassigned.
    create table usernames (
      username text primary key check (username = lower(username)),
      wallet_id uuid not null references wallets deferrable initially deferred
    );

    create table accounts (
      id text collate "C" primary key,
      wallet_id uuid references wallets,
      kind text not null,
      currency text not null check (currency in ('USD', 'BTC')),
      -- Null for clearing and fee accounts, so that payments do not contend for their rows.
      balance bigint check (balance >= 0),
      check (wallet_id is null or balance is not null),
      unique (id, currency)
    ) with (fillfactor = 80);

    insert into accounts (id, kind, currency, balance)
    select kind || ':' || currency, kind, currency, balance
    from (values
      ('treasury', 'USD', 0), ('treasury', 'BTC', 0),
      ('node', 'BTC', null), ('bank', 'USD', null), ('atm', 'USD', null), ('tax', 'USD', null),
      ('fees', 'USD', null), ('fees', 'BTC', null)
    ) as system_accounts (kind, currency, balance);

    create table journal_entries (
      id uuid primary key,
      -- The id of the request or transaction that caused the entry.
      operation_id uuid not null,
      kind text not null,
      created_at timestamptz not null
    );

    create table postings (
      entry_id uuid not null references journal_entries,
      account_id text collate "C" not null,
      currency text not null,
      amount bigint not null check (amount <> 0),
      primary key (entry_id, account_id),
      foreign key (account_id, currency) references accounts (id, currency)
    );

    create table idempotency_records (
      id uuid primary key,
      caller_id text not null,
      -- Null for a void id.
      fingerprint bytea,
      created_at timestamptz not null
    );
  `.execute(database);
}
