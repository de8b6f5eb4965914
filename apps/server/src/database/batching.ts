import { setImmediate } from 'node:timers/promises';
import DataLoader from 'dataloader';
import pLimit from 'p-limit';
import type { Database } from './create-database.ts';

const MAX_BATCH_SIZE = 64;
const MAX_CONCURRENT_READ_BATCHES = 1;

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
export function batchCalls<Scope extends object, Item, Result>(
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
