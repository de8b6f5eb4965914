import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table onchain_deposits (
      txid text not null,
      output_index integer not null,
      transaction_id uuid not null unique references transactions deferrable initially deferred,
      invoice_id uuid not null references invoices,
      status text not null check (status in ('pending', 'credited', 'dropped', 'reversed')),
      block_hash text,
      block_height integer,
      primary key (txid, output_index)
    );
    create index on onchain_deposits (status, block_height);

    create table onchain_withdrawals (
      transaction_id uuid primary key references transactions,
      address text not null,
      sats_per_kw integer not null check (sats_per_kw > 0),
      target_block_count integer not null,
      status text not null check (status in ('unsigned', 'signed', 'confirmed', 'failed')),
      txid text unique,
      raw_transaction bytea,
      inputs text[] not null default '{}',
      change_outpoint text unique,
      miner_fee_sats bigint not null default 0,
      signed_height integer,
      bumped_at timestamptz
    );
    create index on onchain_withdrawals (status) where status = 'signed';

    -- Confirmed child transactions of fee bumps, whose fees the journal has recorded.
    create table fee_bumps (txid text primary key, fee_sats bigint not null);

    -- One row: the chain height at the start of the last complete scan.
    create table chain_cursor (block_height integer not null);
    insert into chain_cursor values (0);
  `.execute(database);
}
