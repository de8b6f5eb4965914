import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create index reservations_open_escrows on reservations (transaction_id)
      where status = 'open' and escrow_amount is not null
  `.execute(database);
}
