import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, it, vi } from 'vitest';
import { advanceTime, createTestUser, testContext } from '../../test/test-server.ts';
import { waitUntil } from '../../test/wait-until.ts';
import { releaseReservation, reserveFunds } from '../ledger/reservations.ts';
import { addPendingPayment, enqueueDuePayments, listDuePaymentIds, runPaymentAttempt } from './pending-payments.ts';

const { database, clock } = testContext;

async function createPendingPayment(processPayment = async () => {}) {
  const { walletId } = await createTestUser({ usdCents: 100 });
  const processor = { name: 'test', processPayment: vi.fn(processPayment) };
  const payment = { id: randomUUID(), walletId, type: 'bankOut', rail: 'bank', currency: 'USD', amount: 100 };
  await database.transaction().execute(async (dbTransaction) => {
    await reserveFunds(dbTransaction, { ...payment, createdAt: clock.getNow() });
    await addPendingPayment(dbTransaction, processor, payment.id, clock.getNow());
  });
  return { id: payment.id, processor, runAttempt: () => runPaymentAttempt(testContext, [processor], payment.id) };
}

it('lets one of several concurrent jobs take the lease', async () => {
  const { processor, runAttempt } = await createPendingPayment();

  await Promise.all([runAttempt(), runAttempt(), runAttempt()]);

  expect(processor.processPayment).toHaveBeenCalledOnce();
});

it('retries a failed attempt after its backoff', async () => {
  const { id, runAttempt } = await createPendingPayment(() => Promise.reject(new Error('timeout')));
  await runAttempt();

  await advanceTime({ seconds: 1 });

  expect(await listDuePaymentIds(testContext)).toContain(id);
});

it('retries an attempt that never ends when its lease expires', async () => {
  const attemptStart = Promise.withResolvers();
  const { id, runAttempt } = await createPendingPayment(() => new Promise(() => attemptStart.resolve()));
  void runAttempt();
  await attemptStart.promise;

  await advanceTime({ minutes: 2 });

  expect(await listDuePaymentIds(testContext)).toContain(id);
});

it('stops once the transaction is no longer pending', async () => {
  const { id, runAttempt } = await createPendingPayment((_context, { transactionId }) =>
    database
      .transaction()
      .execute((dbTransaction) =>
        releaseReservation(dbTransaction, { transactionId, status: 'failed', releasedAt: clock.getNow() }),
      ),
  );
  await runAttempt();

  await advanceTime({ hours: 1 });

  expect(await listDuePaymentIds(testContext)).not.toContain(id);
});

/** Creates a due payment whose job was taken by a worker that has died. */
async function createAbandonedPayment() {
  const { id } = await createPendingPayment();
  await sql`update graphile_worker._private_jobs set attempts = 1, locked_at = now() where key = ${id}`.execute(
    database,
  );
  await advanceTime({ seconds: 1 });
  return id;
}

async function countWaitingJobs(id) {
  const { rows } = await sql`select from graphile_worker.jobs where key = ${id} and attempts = 0`.execute(database);
  return rows.length;
}

it('enqueues a payment again after its worker has died', async () => {
  const id = await createAbandonedPayment();

  await enqueueDuePayments(testContext);

  expect(await countWaitingJobs(id)).toBe(1);
});

it('commits each job before it waits for the lock of the next', async () => {
  const [firstId, secondId] = [await createAbandonedPayment(), await createAbandonedPayment()];
  let scan;

  await database.transaction().execute(async (dbTransaction) => {
    await sql`select from graphile_worker._private_jobs where key = ${secondId} for update`.execute(dbTransaction);
    scan = enqueueDuePayments(testContext);

    await waitUntil(async () => expect(await countWaitingJobs(firstId)).toBe(1));
  });
  await scan;
});
