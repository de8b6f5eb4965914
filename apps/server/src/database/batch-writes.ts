import { sql } from 'kysely';
import pLimit from 'p-limit';
import type { Context } from '../context.ts';
import { batchCalls, type BatchResults, getOnlyResult } from './batching.ts';
import type { DbTransaction } from './create-database.ts';
import { isDatabaseOutage, isLockTimeout } from './errors.ts';

const MAX_CONCURRENT_BATCHES = 2;
const BATCH_LOCK_TIMEOUT_MS = 250;
const RETRY_LOCK_TIMEOUT_MS = 25;
const MAX_LOCK_WAIT_MS = 15_000;

// Each running retry occupies a pooled connection. Items that need a held lock have their own queue.
const limitRetries = pLimit(3);
const limitLockWaits = pLimit(3);

type WriteBatch<Item, Result> = (
  context: Context,
  dbTransaction: DbTransaction,
  items: readonly Item[],
) => Promise<BatchResults<Result>>;

/** Both functions resolve after the commit. */
interface BatchedWrite<Item, Result> {
  /** Concurrent calls share one database transaction. If it fails, each item is retried in its own. */
  executeInBatch: (context: Context, item: Item) => Promise<Result>;
  executeUnbatched: (context: Context, item: Item) => Promise<Result>;
}

async function retryItem<Result>(commitItem: (lockTimeoutMs: number) => Promise<Result>): Promise<Result> {
  try {
    return await limitRetries(() => commitItem(RETRY_LOCK_TIMEOUT_MS));
  } catch (error) {
    if (!isLockTimeout(error)) {
      throw error;
    }
    const deadline = performance.now() + MAX_LOCK_WAIT_MS;
    return limitLockWaits(() => commitItem(Math.max(RETRY_LOCK_TIMEOUT_MS, Math.round(deadline - performance.now()))));
  }
}

export function batchWrites<Item, Result>(writeBatch: WriteBatch<Item, Result>): BatchedWrite<Item, Result> {
  function commitBatch(context: Context, items: readonly Item[], lockTimeoutMs: number): Promise<BatchResults<Result>> {
    return context.database.transaction().execute(async (dbTransaction) => {
      await sql`set local lock_timeout = ${sql.lit(lockTimeoutMs)}`.execute(dbTransaction);
      return writeBatch(context, dbTransaction, items);
    });
  }

  async function commitItem(context: Context, item: Item, lockTimeoutMs: number): Promise<Result> {
    return getOnlyResult(await commitBatch(context, [item], lockTimeoutMs));
  }

  // A batch resolves to one function per item. A retry runs inside that function, where it delays no later batch.
  const addToBatch = batchCalls<Context, Item, () => Result | Promise<Result>>(async (context, items) => {
    try {
      const results = await commitBatch(context, items, BATCH_LOCK_TIMEOUT_MS);
      return results.map((result) => (result instanceof Error ? result : () => result));
    } catch (error) {
      if (isDatabaseOutage(error as Error) && !isLockTimeout(error)) {
        throw error;
      }
      context.logger.info({ err: error }, `retrying a batch of itemCount=${items.length} item by item`);
      return items.map((item) => () => retryItem((lockTimeoutMs) => commitItem(context, item, lockTimeoutMs)));
    }
  }, MAX_CONCURRENT_BATCHES);

  return {
    async executeInBatch(context, item) {
      const getResult = await addToBatch(context, item);
      return getResult();
    },
    executeUnbatched: (context, item) => commitItem(context, item, MAX_LOCK_WAIT_MS),
  };
}
