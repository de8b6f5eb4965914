import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create index users_erased_queue on users (deletion_requested_at, id) where erased_at is not null;
  `.execute(database);
}
