import pg from 'pg';
import { exitWithError } from '../exit-with-error.ts';

const CONNECTION_TIMEOUT_MS = 5000;

/** Terminates the process with a one-line instruction unless `databaseUrl` accepts a connection. */
export async function assertDatabaseReachable(databaseUrl: string): Promise<void> {
  try {
    const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
    await client.connect();
    await client.end();
  } catch (error) {
    // A failure on both IPv4 and IPv6 is an AggregateError with a code and an empty message.
    const { message, code } = error as NodeJS.ErrnoException;
    exitWithError(
      `Cannot connect to PostgreSQL (${message || code}). Start it and create your role, or set DATABASE_URL; see README.md.`,
    );
  }
}
