import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPool,
  type PostgresPoolClient,
  type Transaction,
} from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { isQueryTimeout } from './errors.ts';
import { getStatementName } from './prepared-statements.ts';
import type { Tables } from './tables/index.ts';

export type Database = Kysely<Tables>;
export type DbTransaction = Transaction<Tables>;

const POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;
/** On a large table, the planner would compile a query or start workers for it, which takes longer than the query. */
const PLANNER_SETTINGS = 'set jit = off; set max_parallel_workers_per_gather = 0';

function parseSafeInteger(text: string): number {
  const value = Number(text);
  if (!Number.isSafeInteger(value)) {
    throw new RangeError(`bigint value=${text} exceeds Number.MAX_SAFE_INTEGER`);
  }
  return value;
}

async function runQuery(client: pg.PoolClient, text: string, values: unknown[]): Promise<pg.QueryResult> {
  try {
    return await client.query({ name: getStatementName(text), text, values });
  } catch (error) {
    if (isQueryTimeout(error)) {
      // pg keeps the connection, and would queue every later query behind the unanswered one.
      await client.end();
    }
    throw error;
  }
}

/** Makes Kysely send its queries through `runQuery`. */
function adaptPool(pool: pg.Pool): PostgresPool {
  return {
    options: pool.options,
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      return {
        query: (text: string, values: unknown[]) => runQuery(client, text, values),
        release: (shouldDestroy?: boolean) => client.release(shouldDestroy),
      } as unknown as PostgresPoolClient;
    },
  };
}

/** Without `queryTimeoutMs`, a query that is sent to a server after it has lost power waits for many minutes. */
export function createDatabase(databaseUrl: string, logger: Logger, queryTimeoutMs?: number): Database {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, parseSafeInteger);
  // The default parser would shift a date by the process's time zone.
  types.setTypeParser(pg.types.builtins.DATE, String);

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    // PostgreSQL releases the locks of a process that hangs or loses its network.
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg awaits it, although its type says void.
    onConnect: (client) => client.query(PLANNER_SETTINGS),
    types,
  });
  // An error event with no listener terminates the process. The pool emits it for idle connections only.
  const logConnectionError = (err: Error): void => logger.warn({ err }, 'database connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: adaptPool(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
