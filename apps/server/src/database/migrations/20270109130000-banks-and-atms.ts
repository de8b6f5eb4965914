import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- The limit_usage row that each withdrawal counted against, and to which its unpaid part returns.
    create table withdrawals (
      transaction_id uuid primary key references transactions,
      limit_key text not null,
      period_start timestamptz not null
    );

    create table bank_accounts (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users,
      wallet_id uuid not null references wallets,
      bank_name text not null,
      account_type text not null check (account_type in ('savings', 'checking')),
      masked_account_number text not null,
      account_number_hash bytea not null,
      encrypted_account_number bytea not null,
      created_at timestamptz not null,
      -- A removed account keeps its row for its transfers.
      removed_at timestamptz,
      unique (wallet_id, bank_name, account_type, account_number_hash)
    );

    create table bank_transfers (
      id uuid primary key references transactions,
      bank_account_id uuid not null references bank_accounts,
      type text not null check (type in ('deposit', 'withdraw')),
      usd_cents bigint not null check (usd_cents > 0)
    );

    create table atms (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      address text not null,
      lat double precision not null,
      lng double precision not null,
      hours text not null,
      -- Null before the first credential is issued and after a revocation.
      credential_hash bytea unique,
      cash_available boolean not null default false,
      last_heartbeat_at timestamptz
    );

    create table cash_codes (
      id uuid primary key references transactions,
      user_id uuid not null references users,
      atm_id uuid not null references atms,
      type text not null check (type in ('deposit', 'withdraw')),
      usd_cents bigint not null check (usd_cents > 0),
      status text not null check (status in ('active', 'claimed', 'used', 'failed', 'canceled', 'expired')),
      code_hash bytea not null,
      encrypted_code bytea check ((encrypted_code is not null) = (status = 'active')),
      expires_at timestamptz not null,
      claim_id uuid,
      claimed_at timestamptz,
      reported_cents bigint check (reported_cents >= 0),
      unique (atm_id, claim_id)
    );
    create unique index on cash_codes (code_hash) where status = 'active';
    create index on cash_codes (expires_at) where status = 'active';
    create index on cash_codes (claimed_at) where status = 'claimed';
    create index on cash_codes (user_id, expires_at) where status in ('active', 'claimed');
  `.execute(database);
}
