import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    insert into accounts (id, kind, currency)
    values ('receivable:USD', 'receivable', 'USD'), ('receivable:BTC', 'receivable', 'BTC');

    -- The part of a reversed deposit that the wallet had already spent, and still owes.
    create table receivables (
      transaction_id uuid primary key references transactions,
      wallet_id uuid not null references wallets,
      currency text not null check (currency in ('USD', 'BTC')),
      amount bigint not null check (amount > 0)
    );

    -- A wallet with any row here cannot pay.
    create table wallet_freezes (
      wallet_id uuid not null references wallets,
      -- The id of the request or transaction that caused the freeze.
      operation_id uuid not null,
      created_at timestamptz not null,
      primary key (wallet_id, operation_id)
    );
  `.execute(database);
}
