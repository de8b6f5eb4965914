import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Orders restores, corrections and the starts of reconciliations, independently of any process's clock.
    create sequence reconciliation_positions;

    -- One row for each feature that is paused now.
    create table pauses (
      feature text primary key,
      reason jsonb not null,
      paused_at timestamptz not null,
      -- Set by a database restore. Resuming then needs a reconciliation with a later position.
      restore_position bigint
    );
  `.execute(database);
}
