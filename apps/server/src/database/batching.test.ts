import { describe, expect, it } from 'vitest';
import { batchReads } from './batching.ts';

const database = {};

function buildRange(length) {
  return Array.from({ length }, (_, index) => index);
}

describe('batchReads', () => {
  it('returns to each call the result of its key', async () => {
    const readDouble = batchReads(async (_database, keys) => keys.map((key) => key * 2));

    const results = await Promise.all([3, 1, 3].map((key) => readDouble(database, key)));

    expect(results).toEqual([6, 2, 6]);
  });

  it('splits concurrent calls into batches of at most 64', async () => {
    const batchSizes = [];
    const readKey = batchReads(async (_database, keys) => {
      batchSizes.push(keys.length);
      return keys;
    });

    await Promise.all(buildRange(150).map((key) => readKey(database, key)));

    expect(batchSizes).toEqual([64, 64, 22]);
  });

  it('caches no result', async () => {
    let readCount = 0;
    const readCounter = batchReads(async () => [++readCount]);
    await readCounter(database, 'key');

    expect(await readCounter(database, 'key')).toBe(2);
  });

  it('frees the slot of a failed batch', async () => {
    const readKey = batchReads(async (_database, [key]) => (key === 'valid' ? [key] : Promise.reject(new Error(key))));
    for (const key of ['first', 'second', 'third']) {
      await expect(readKey(database, key)).rejects.toThrow(key);
    }

    expect(await readKey(database, 'valid')).toBe('valid');
  });
});
