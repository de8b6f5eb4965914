import fs from 'node:fs/promises';
import path from 'node:path';
import { runMigrations } from 'graphile-worker';
import { FileMigrationProvider, Migrator } from 'kysely/migration';
import type { Logger } from 'pino';
import { createDatabase } from './create-database.ts';
import { createWorkerLogger } from './worker-logger.ts';

/** Applies the pending migrations of the application and of the job queue. Concurrent calls are safe. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const database = createDatabase(databaseUrl, logger);
  const provider = new FileMigrationProvider({
    fs,
    path,
    migrationFolder: path.join(import.meta.dirname, 'migrations'),
  });
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  await database.destroy();
  if (error) {
    throw new Error('database migration failed', { cause: error });
  }
  await runMigrations({ connectionString: databaseUrl, logger: createWorkerLogger(logger) });
}
