import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // One row per node, so that scans of another node do not skip its blocks. A node with no row starts from that of ''.
  await sql`alter table chain_cursor add column node_public_key text primary key default ''`.execute(database);
}
