import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Whether the node has ever reported this payment as in flight.
    alter table lightning_payments add column is_acknowledged boolean not null default false;

    -- True from the failure of a withdrawal until the node has ended the leases on its inputs.
    alter table onchain_withdrawals add column needs_input_release boolean not null default false;
    create index on onchain_withdrawals (transaction_id) where needs_input_release;
    create index onchain_withdrawals_unfinished on onchain_withdrawals (transaction_id) where status in ('unsigned', 'signed');
  `.execute(database);
}
