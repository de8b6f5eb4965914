import { randomBytes } from 'node:crypto';
import { assertDatabaseReachable } from '@wallet/server/database/assert-database-reachable.ts';
import { exitWithError } from '@wallet/server/exit-with-error.ts';
import pg from 'pg';
import { parse as parseConnectionString } from 'pg-connection-string';
import { getDatabaseUrl, replaceDatabaseName } from './database-url.ts';

const INSUFFICIENT_PRIVILEGE = '42501';

function getDatabaseName(databaseUrl: string): string {
  return (
    parseConnectionString(databaseUrl).database ?? exitWithError('Add a database name to the path of DATABASE_URL.')
  );
}

/** Runs `statement` in the maintenance database of the server at `databaseUrl`. */
async function queryServer(databaseUrl: string, statement: string, parameters: string[] = []): Promise<pg.QueryResult> {
  const connectionString = replaceDatabaseName(databaseUrl, 'postgres');
  await assertDatabaseReachable(connectionString);
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    return await client.query(statement, parameters);
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === INSUFFICIENT_PRIVILEGE) {
      exitWithError(`PostgreSQL reports "${error.message}". Give the role "${client.user}" the CREATEDB attribute.`);
    }
    throw error;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await queryServer(databaseUrl, 'select from pg_database where datname = $1', [name]);
  if (rowCount === 0) {
    await queryServer(databaseUrl, `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`);
  }
}

/** Creates a database with a random name, empty or as a copy of the one at `templateUrl`. Returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const name = `wallet_temporary_${randomBytes(8).toString('hex')}`;
  const templateName = templateUrl ? getDatabaseName(templateUrl) : 'template0';
  await queryServer(getDatabaseUrl(), `create database ${name} template ${templateName} encoding 'UTF8'`);
  return replaceDatabaseName(getDatabaseUrl(), name);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await queryServer(databaseUrl, `drop database ${pg.escapeIdentifier(getDatabaseName(databaseUrl))}`);
}
