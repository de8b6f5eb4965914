import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table wallets add column receive_as text not null default 'BTC' check (receive_as in ('USD', 'BTC'));
    -- Null follows the wallet's setting at settlement.
    alter table invoices add column receive_as text check (receive_as in ('USD', 'BTC'));

    alter table transactions
      -- The amount on the rail, if the rail's currency is not the row's.
      add column counter_amount bigint check (counter_amount > 0),
      add column returned_sats bigint check (returned_sats > 0),
      add column unconverted_reason text;

    -- What the treasury has put in escrow, in the other currency, for a payment that converts.
    alter table reservations add column escrow_amount bigint check (escrow_amount > 0);
    insert into accounts (id, kind, currency) values ('escrow:USD', 'escrow', 'USD'), ('escrow:BTC', 'escrow', 'BTC');

    alter table onchain_withdrawals add column signed_at timestamptz;
  `.execute(database);
}
