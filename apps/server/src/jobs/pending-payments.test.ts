import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import { advanceTime, createTestUser, testContext } from '../../test/test-server.ts';
import { releaseReservation, reserveFunds } from '../ledger/reservations.ts';
import { addPendingPayment, listDuePaymentIds, runPaymentAttempt } from './pending-payments.ts';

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
