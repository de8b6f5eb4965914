import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- A proposal stays open if the rail ends the payment first. It must not block a later correction.
    drop index manual_resolutions_proposed;
    create unique index manual_resolutions_proposed on manual_resolutions (coalesce(refused_report_id, transaction_id))
      where status = 'proposed';
    create index on manual_resolutions (refused_report_id) where refused_report_id is not null;

    create index on receivables (wallet_id);
  `.execute(database);
}
