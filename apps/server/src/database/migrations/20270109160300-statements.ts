import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`create index sales_for_statements on sales (transaction_id)`.execute(database);
}
