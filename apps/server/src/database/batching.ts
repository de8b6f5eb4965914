import { setImmediate } from 'node:timers/promises';
import DataLoader from 'dataloader';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import type { Context } from '../context.ts';
import type { Database, DbTransaction } from './create-database.ts';
import { isDatabaseOutage, isLockTimeout } from './errors.ts';

const MAX_BATCH_SIZE = 64;
const MAX_CONCURRENT_READ_BATCHES = 1;
const MAX_CONCURRENT_WRITE_BATCHES = 2;
const LOCK_TIMEOUT_MS = 250;
/** Each item that waits for a lock occupies a pooled connection. */
const MAX_CONCURRENT_LOCK_WAITS = 3;

/** One element per item, in the order of the items. An `Error` rejects only its own item. */
export type BatchResults<Result> = (Result | Error)[];

type ProcessBatch<Scope, Item, Result> = (scope: Scope, items: readonly Item[]) => Promise<BatchResults<Result>>;
type ProcessItem<Scope, Item, Result> = (scope: Scope, item: Item) => Promise<Result>;

/** Returns the result of a batch of one item, or throws its error. */
export function getOnlyResult<Result>([result]: BatchResults<Result>): Result {
  if (result instanceof Error) {
    throw result;
  }
  return result as Result;
}

/** Returns the row of each of `keys`. `keyIndex` is the index of a row's key. */
export function matchRowsToKeys<Row extends { keyIndex: number }>(
  rows: Row[],
  keys: readonly unknown[],
): (Row | undefined)[] {
  const rowsByIndex = new Map(rows.map((row) => [row.keyIndex, row]));
  return keys.map((_, index) => rowsByIndex.get(index));
}

function createLoader<Item, Result>(
  processBatch: (items: readonly Item[]) => Promise<BatchResults<Result>>,
  concurrency: number,
): DataLoader<Item, Result> {
  const limitConcurrency = pLimit(concurrency);
  let latestBatch: Promise<BatchResults<Result>>;
  return new DataLoader((items) => (latestBatch = processBatch(items)), {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    // A batch accepts items until it is dispatched, so its size follows the load and an idle server adds no delay.
    batchScheduleFn: (dispatchBatch) =>
      void limitConcurrency(async () => {
        await setImmediate();
        dispatchBatch();
        await Promise.allSettled([latestBatch]);
      }),
  });
}

/** Only calls with the same `scope` share a batch. */
function batchCalls<Scope extends object, Item, Result>(
  processBatch: ProcessBatch<Scope, Item, Result>,
  concurrency: number,
): ProcessItem<Scope, Item, Result> {
  const loaders = new WeakMap<Scope, DataLoader<Item, Result>>();
  return (scope, item) => {
    const loader = loaders.get(scope) ?? createLoader((items) => processBatch(scope, items), concurrency);
    loaders.set(scope, loader);
    return loader.load(item);
  };
}

/** Returns a function of one key whose concurrent calls share a call of `readBatch`. Nothing is cached. */
export function batchReads<Key, Result>(
  readBatch: ProcessBatch<Database, Key, Result>,
): ProcessItem<Database, Key, Result> {
  return batchCalls(readBatch, MAX_CONCURRENT_READ_BATCHES);
}

/**
 * Returns two functions of one item that resolve after the commit. Concurrent calls of `executeInBatch` share a call of
 * `writeBatch` and its database transaction; if that fails, each item is retried in its own.
 */
export function batchWrites<Item, Result>(
  writeBatch: (context: Context, dbTransaction: DbTransaction, items: readonly Item[]) => Promise<BatchResults<Result>>,
): Record<'executeInBatch' | 'executeUnbatched', ProcessItem<Context, Item, Result>> {
  function commitBatch(
    context: Context,
    items: readonly Item[],
    lockTimeoutMs?: number,
  ): Promise<BatchResults<Result>> {
    return context.database.transaction().execute(async (dbTransaction) => {
      if (lockTimeoutMs) {
        await sql`set local lock_timeout = ${sql.lit(lockTimeoutMs)}`.execute(dbTransaction);
      }
      return writeBatch(context, dbTransaction, items);
    });
  }

  async function commitItem(context: Context, item: Item, lockTimeoutMs?: number): Promise<Result> {
    return getOnlyResult(await commitBatch(context, [item], lockTimeoutMs));
  }

  const limitLockWaits = pLimit(MAX_CONCURRENT_LOCK_WAITS);
  /** The first attempt has the timeout too, so that only the items that need a held lock join the queue. */
  async function retryItem(context: Context, item: Item): Promise<Result> {
    try {
      return await commitItem(context, item, LOCK_TIMEOUT_MS);
    } catch (error) {
      if (!isLockTimeout(error)) {
        throw error;
      }
      return limitLockWaits(() => commitItem(context, item));
    }
  }

  // A batch resolves to one function per item. A retry runs inside that function, where it delays no later batch.
  const addToBatch = batchCalls<Context, Item, () => Result | Promise<Result>>(async (context, items) => {
    try {
      const results = await commitBatch(context, items, LOCK_TIMEOUT_MS);
      return results.map((result) => (result instanceof Error ? result : () => result));
    } catch (error) {
      if (isDatabaseOutage(error as Error)) {
        throw error;
      }
      context.logger.info({ err: error }, `retrying a batch of itemCount=${items.length} item by item`);
      return items.map((item) => () => retryItem(context, item));
    }
  }, MAX_CONCURRENT_WRITE_BATCHES);

  return {
    async executeInBatch(context, item) {
      const getResult = await addToBatch(context, item);
      return getResult();
    },
    executeUnbatched: commitItem,
  };
}
