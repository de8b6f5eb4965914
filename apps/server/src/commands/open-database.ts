import { createLogger } from '../create-logger.ts';
import { assertDatabaseReachable } from '../database/assert-database-reachable.ts';
import { createDatabase, type Database } from '../database/create-database.ts';
import { exitWithError } from '../exit-with-error.ts';

/** Connects a command to `DATABASE_URL`, or exits with the cause. */
export async function openDatabase(): Promise<Database> {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) {
    exitWithError('Set DATABASE_URL. `npm run dev` prints the URL of the development database.');
  }
  await assertDatabaseReachable(databaseUrl);
  return createDatabase(databaseUrl, createLogger('error'));
}
