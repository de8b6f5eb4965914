import { addSeconds } from 'date-fns/addSeconds';
import { sql } from 'kysely';
import type { Context } from '../context.ts';
import type { Database, DbTransaction } from '../database/create-database.ts';

export const PAYMENT_TASK_NAME = 'processPayment';
/** Longer than any attempt: the deadlines of one attempt's network calls must sum to less than this. */
export const LEASE_SECONDS = 120;
const MAX_BACKOFF_SECONDS = 60;
const MAX_SCANNED_PAYMENT_COUNT = 1000;

export interface PaymentAttempt {
  transactionId: string;
  /** 1 for the first attempt. */
  attemptCount: number;
}

/** Advances the pending payments of one rail. */
export interface PaymentProcessor {
  /** Stored with each pending payment, so it can never change. */
  name: string;
  /** Called, with backoff and no attempt limit, until the transaction is no longer pending. Must be idempotent. */
  processPayment: (context: Context, attempt: PaymentAttempt) => Promise<void>;
}

async function enqueuePayment(database: Database, transactionId: string): Promise<void> {
  const payload = JSON.stringify({ transactionId });
  await sql`
    select graphile_worker.add_job(${PAYMENT_TASK_NAME}, ${payload}::json, job_key => ${transactionId}, max_attempts => 1)
  `.execute(database);
}

/** `addPendingPayment` with no job, for a caller that runs the first attempt itself. If it does not, the scan does. */
export async function insertPendingPayment(
  dbTransaction: DbTransaction,
  processor: PaymentProcessor,
  transactionId: string,
  now: Date,
): Promise<void> {
  await dbTransaction
    .insertInto('pendingPayments')
    .values({ transactionId, processorName: processor.name, leaseExpiresAt: now })
    .execute();
}

/** Schedules a pending transaction for `processor`, in the database transaction that creates it. */
export async function addPendingPayment(
  dbTransaction: DbTransaction,
  processor: PaymentProcessor,
  transactionId: string,
  now: Date,
): Promise<void> {
  await insertPendingPayment(dbTransaction, processor, transactionId, now);
  await enqueuePayment(dbTransaction, transactionId);
}

/** Returns the payments whose backoff has ended, or whose worker died and left its lease to expire. */
export async function listDuePaymentIds({ database, clock }: Context): Promise<string[]> {
  const rows = await database
    .selectFrom('pendingPayments')
    .select('transactionId')
    .where('leaseExpiresAt', '<=', clock.getNow())
    .orderBy('leaseExpiresAt')
    .limit(MAX_SCANNED_PAYMENT_COUNT)
    .execute();
  return rows.map((row) => row.transactionId);
}

/** graphile-worker keeps a killed worker's jobs locked for four hours, so retries come from the leases instead. */
export async function enqueueDuePayments(context: Context): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    select id from unnest(${await listDuePaymentIds(context)}::text[]) with ordinality as due (id)
    where not exists (select from graphile_worker.jobs where key = due.id and attempts = 0)
    order by ordinality
  `.execute(context.database);
  // A statement that locked several jobs could deadlock with the runner, which deletes several in another order.
  for (const { id } of rows) {
    await enqueuePayment(context.database, id);
  }
}

async function finishAttempt(
  { database, clock }: Context,
  { transactionId, attemptCount }: PaymentAttempt,
): Promise<void> {
  const { status } = await database
    .selectFrom('transactions')
    .select('status')
    .where('id', '=', transactionId)
    .executeTakeFirstOrThrow();
  if (status !== 'pending') {
    await database.deleteFrom('pendingPayments').where('transactionId', '=', transactionId).execute();
    return;
  }
  const backoffSeconds = Math.min(2 ** (attemptCount - 1), MAX_BACKOFF_SECONDS);
  // The attempt count keeps a worker that outlived its lease from shortening its successor's.
  await database
    .updateTable('pendingPayments')
    .set({ leaseExpiresAt: addSeconds(clock.getNow(), backoffSeconds) })
    .where('transactionId', '=', transactionId)
    .where('attemptCount', '=', attemptCount)
    .execute();
}

/** Takes the payment's lease, if it is free, and runs one attempt. A failed attempt is logged and retried later. */
export async function runPaymentAttempt(
  context: Context,
  processors: PaymentProcessor[],
  transactionId: string,
): Promise<void> {
  const now = context.clock.getNow();
  const attempt = await context.database
    .updateTable('pendingPayments')
    .set((builder) => ({
      attemptCount: builder('attemptCount', '+', 1),
      leaseExpiresAt: addSeconds(now, LEASE_SECONDS),
    }))
    .where('transactionId', '=', transactionId)
    .where('leaseExpiresAt', '<=', now)
    .returning(['transactionId', 'attemptCount', 'processorName'])
    .executeTakeFirst();
  if (!attempt) {
    return;
  }
  const processor = processors.find(({ name }) => name === attempt.processorName);
  if (!processor) {
    throw new Error(`processorName=${attempt.processorName} of transactionId=${transactionId} is not registered`);
  }

  try {
    await processor.processPayment(context, attempt);
  } catch (error) {
    context.logger.warn({ err: error, ...attempt }, 'a payment attempt ended with an unknown outcome');
  }
  await finishAttempt(context, attempt);
}
