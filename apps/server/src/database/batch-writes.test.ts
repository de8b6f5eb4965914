import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { testContext } from '../../test/test-server.ts';
import { batchWrites } from './batch-writes.ts';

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
    const transactionIds = await Promise.all(
      ['first', 'second', 'third'].map((item) => executeInBatch(testContext, item)),
    );

    expect(new Set(transactionIds).size).toBe(1);
  });

  it('rejects only the item whose result is an error', async () => {
    expect(await getStatuses(['valid', 'rejected', 'valid'])).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  });

  it('retries a failed batch item by item', async () => {
    expect(await getStatuses(['valid', 'failing', 'valid'])).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  });

  it('waits for a lock after the batch and the first retry have timed out', async () => {
    const lockTimeouts = [];
    const blockedWrite = batchWrites(async (_context, dbTransaction) => {
      const { rows } = await sql`show lock_timeout`.execute(dbTransaction);
      if (lockTimeouts.push(rows[0].lockTimeout) <= 2) {
        await sql`do 'begin raise lock_not_available; end'`.execute(dbTransaction);
      }
      return ['written'];
    });

    await blockedWrite.executeInBatch(testContext, 'item');

    expect(lockTimeouts).toEqual(['250ms', '25ms', expect.any(String)]);
  });
});
