import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Every price from the treasury. The applied ones are the rate snapshots.
    create table rate_inputs (
      id bigint generated always as identity primary key,
      source text not null check (source in ('standingPrice', 'trade', 'confirmation')),
      trade_id uuid unique,
      cents_per_btc bigint not null check (cents_per_btc > 0),
      is_applied boolean not null,
      created_at timestamptz not null
    );
    create index on rate_inputs (created_at, id) where is_applied;

    -- One row per wallet: a new quote replaces the previous one.
    create table quotes (
      wallet_id uuid primary key references wallets,
      id uuid not null,
      direction text not null check (direction in ('usdToBtc', 'btcToUsd')),
      input_amount bigint not null check (input_amount > 0),
      output_amount bigint not null check (output_amount > 0),
      cents_per_btc bigint not null check (cents_per_btc > 0),
      status text not null check (status in ('open', 'used', 'expired')),
      expires_at timestamptz not null
    );
    create index on quotes (expires_at) where status = 'open';

    create table limit_usage (
      key text not null,
      period_start timestamptz not null,
      used_cents bigint not null,
      primary key (key, period_start)
    );
  `.execute(database);
}
