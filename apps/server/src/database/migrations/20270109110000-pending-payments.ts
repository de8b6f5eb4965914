import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table transactions add column failure_reason text;
    create index transactions_updates on transactions (wallet_id, updated_at) where updated_at > created_at;

    -- One row for each external payment whose outcome the worker still has to learn.
    create table pending_payments (
      transaction_id uuid primary key references transactions,
      processor_name text not null,
      attempt_count integer not null default 0,
      lease_expires_at timestamptz not null
    );
    create index on pending_payments (lease_expires_at);
  `.execute(database);
}
