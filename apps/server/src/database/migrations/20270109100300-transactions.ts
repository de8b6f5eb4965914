import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table transactions (
      id uuid primary key,
      -- Orders rows with equal created_at.
      sequence_number bigint generated always as identity,
      wallet_id uuid not null references wallets,
      type text not null,
      currency text not null check (currency in ('USD', 'BTC')),
      amount bigint not null check (amount > 0),
      fee_amount bigint not null default 0 check (fee_amount >= 0),
      output_amount bigint check (output_amount > 0),
      rail text not null,
      status text not null,
      counterparty text not null default '',
      counterparty_wallet_id uuid,
      counterparty_username text,
      note text not null default '' check (char_length(note) <= 140),
      cents_per_btc bigint check (cents_per_btc > 0),
      external_ref text,
      created_at timestamptz not null,
      updated_at timestamptz not null
    );
    create index transactions_history on transactions (wallet_id, type, currency, created_at, sequence_number);
    create index transactions_changes on transactions (wallet_id, updated_at);
    create index transactions_payees on transactions (wallet_id, counterparty_wallet_id) where type = 'send';

    create table reservations (
      transaction_id uuid primary key references transactions,
      wallet_id uuid not null references wallets,
      currency text not null check (currency in ('USD', 'BTC')),
      amount bigint not null check (amount > 0),
      status text not null check (status in ('open', 'settled', 'released'))
    );
  `.execute(database);
}
