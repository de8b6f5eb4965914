import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table refused_atm_reports (
      atm_id uuid not null references atms,
      claim_id uuid not null,
      usd_cents bigint not null,
      error_code text not null,
      received_at timestamptz not null,
      primary key (atm_id, claim_id, usd_cents)
    );
    create index on refused_atm_reports (received_at);
  `.execute(database);
}
