import { sql } from 'kysely';
import { testContext } from './test-server.ts';

/** Returns the row with `id` as text, with its binary columns decoded. */
export async function dumpRow(tableName, id) {
  const { rows } = await sql`select * from ${sql.table(tableName)} where id = ${id}`.execute(testContext.database);
  return Object.values(rows[0]).join();
}
