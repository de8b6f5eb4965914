import { EventEmitter } from 'node:events';
import { sql } from 'kysely';
import pg from 'pg';
import type { Context } from '../../context.ts';
import type { DbTransaction } from '../../database/create-database.ts';

const CHANNEL = 'invoice_changes';
const CONNECTION_TIMEOUT_MS = 5000;

export interface InvoiceListener {
  /** Calls `onChange` when any process commits a change to the invoice. Resolves to the function that unsubscribes. */
  subscribe: (invoiceId: string, onChange: () => void) => Promise<() => void>;
  /** Calls every present and later subscriber at once, so that no request waits during a shutdown. */
  close: () => Promise<void>;
}

export async function notifyInvoiceChange(dbTransaction: DbTransaction, invoiceId: string): Promise<void> {
  await sql`select pg_notify(${CHANNEL}, ${invoiceId})`.execute(dbTransaction);
}

/** All subscribers share one database connection, which the first opens and the next one after a failure reopens. */
export function createInvoiceListener({ databaseUrl, logger }: Context): InvoiceListener {
  const changes = new EventEmitter().setMaxListeners(0);
  let connection: { client: pg.Client; listening: Promise<unknown> } | null = null;
  let isClosed = false;

  function notifyAllSubscribers(): void {
    for (const invoiceId of changes.eventNames()) {
      changes.emit(invoiceId);
    }
  }

  function openConnection(): NonNullable<typeof connection> {
    const client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
    });
    client.on('notification', ({ payload = '' }) => changes.emit(payload));
    client.on('error', (error) => logger.warn({ err: error }, `the connection for channel=${CHANNEL} failed`));
    client.once('end', () => {
      connection = null;
      // Changes from now on would be missed.
      notifyAllSubscribers();
    });
    return { client, listening: client.connect().then(() => client.query(`listen ${CHANNEL}`)) };
  }

  return {
    async subscribe(invoiceId, onChange) {
      if (isClosed) {
        onChange();
      } else {
        connection ??= openConnection();
        await connection.listening;
        changes.on(invoiceId, onChange);
      }
      return () => changes.off(invoiceId, onChange);
    },
    async close() {
      isClosed = true;
      // Ending a connection that is still opening would fail the requests that wait for it.
      await Promise.allSettled([connection?.listening]);
      notifyAllSubscribers();
      await connection?.client.end();
    },
  };
}
