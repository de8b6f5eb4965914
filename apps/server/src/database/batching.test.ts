import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { testContext } from '../../test/test-server.ts';
import { batchReads, batchWrites } from './batching.ts';

function buildRange(length) {
  return Array.from({ length }, (_, index) => index);
}

describe('batchReads', () => {
  it('returns to each call the result of its key', async () => {
    const readDouble = batchReads(async (_database, keys) => keys.map((key) => key * 2));

    const results = await Promise.all([3, 1, 3].map((key) => readDouble(testContext.database, key)));

    expect(results).toEqual([6, 2, 6]);
  });

  it('splits concurrent calls into batches of at most 64', async () => {
    const batchSizes = [];
    const readKey = batchReads(async (_database, keys) => {
      batchSizes.push(keys.length);
      return keys;
    });

    await Promise.all(buildRange(150).map((key) => readKey(testContext.database, key)));

    expect(batchSizes).toEqual([64, 64, 22]);
  });

  it('caches no result', async () => {
    let readCount = 0;
    const readCounter = batchReads(async () => [++readCount]);
    await readCounter(testContext.database, 'key');

    expect(await readCounter(testContext.database, 'key')).toBe(2);
  });

  it('frees the slot of a failed batch', async () => {
    const readKey = batchReads(async (_database, [key]) => (key === 'valid' ? [key] : Promise.reject(new Error(key))));
    for (const key of ['first', 'second', 'third']) {
      await expect(readKey(testContext.database, key)).rejects.toThrow(key);
    }

    expect(await readKey(testContext.database, 'valid')).toBe('valid');
  });
});

describe('batchWrites', () => {
  const { executeInBatch } = batchWrites(async (_context, dbTransaction, items) => {
    if (items.includes('failing')) {
      throw new Error('the batch failed');
    }
    const { rows } = await sql`select txid_current() as id`.execute(dbTransaction);
    return items.map((item) => (item === 'rejected' ? new Error('the item is rejected') : rows[0].id));
  });

  async function getStatuses(items) {
    const results = await Promise.allSettled(items.map((item) => executeInBatch(testContext, item)));
    return results.map((result) => result.status);
  }

  it('runs concurrent calls in one database transaction', async () => {
    const transactionIds = await Promise.all(buildRange(10).map((item) => executeInBatch(testContext, item)));

    expect(new Set(transactionIds).size).toBe(1);
  });

  it('rejects only the item whose result is an error', async () => {
    expect(await getStatuses(['valid', 'rejected', 'valid'])).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  });

  it('retries a failed batch item by item', async () => {
    expect(await getStatuses(['valid', 'failing', 'valid'])).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  });
});
