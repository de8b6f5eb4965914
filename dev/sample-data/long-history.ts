import type { Context } from '@wallet/server/context.ts';
import { sql } from 'kysely';

/** Adds `rowCount` history rows with the notes `Order 1` and up. They are failed, so the ledger stays consistent. */
export async function insertFailedPayments(
  { database, clock }: Pick<Context, 'database' | 'clock'>,
  walletId: string,
  rowCount: number,
): Promise<void> {
  const now = clock.getNow();
  await sql`
    insert into transactions (id, wallet_id, type, currency, amount, rail, status, note, created_at, updated_at)
    select gen_random_uuid(), ${walletId}, 'send', 'BTC', 1000, 'lightning', 'failed', 'Order ' || number, ${now}, ${now}
    from generate_series(1, ${rowCount}::integer) as number
  `.execute(database);
}
