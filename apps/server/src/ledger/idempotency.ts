import type { PaymentRequest, Transaction } from '@wallet/api';
import type { Context } from '../context.ts';
import { computeHash } from '../crypto/secrets.ts';
import type { Database, DbTransaction } from '../database/create-database.ts';
import { isUniqueViolation } from '../database/errors.ts';
import type { Tables } from '../database/tables/index.ts';
import { ApiError } from '../http/api-error.ts';
import { requireTransaction } from './transactions.ts';

type IdempotencyRecord = Tables['idempotencyRecords'];

export interface IdempotentOperation<Request extends { id: string }> {
  /** Distinguishes routes whose requests could have equal fields. */
  name: string;
  callerId: string;
  request: Request;
}

/** Excludes `authorization`: a hash that included the PIN could be used to test PINs. */
function computeFingerprint({ name, request }: IdempotentOperation<{ id: string }>): Buffer {
  const fields = Object.entries(request).filter(([fieldName]) => fieldName !== 'authorization');
  // Sorting keeps stored fingerprints valid when a schema changes the order of its fields.
  return computeHash(JSON.stringify([name, fields.sort(([first], [second]) => (first < second ? -1 : 1))]));
}

/**
 * Inserts `record` and returns null, or returns the existing record with that id.
 * If a concurrent database transaction has inserted the id, this waits for its commit or rollback.
 */
async function claimId(database: Database, record: IdempotencyRecord): Promise<IdempotencyRecord | null> {
  const insertedRow = await database
    .insertInto('idempotencyRecords')
    .values(record)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (insertedRow) {
    return null;
  }
  return database.selectFrom('idempotencyRecords').selectAll().where('id', '=', record.id).executeTakeFirstOrThrow();
}

/**
 * Runs `execute` in the database transaction that consumes `operation.request.id`, so a rejection leaves the id unused.
 * Returns null, without running it, if the same caller has already executed the same request.
 */
export function executeOnce<Result>(
  { database, clock }: Context,
  operation: IdempotentOperation<{ id: string }>,
  execute: (dbTransaction: DbTransaction) => Promise<Result>,
): Promise<Result | null> {
  const { callerId, request } = operation;
  const fingerprint = computeFingerprint(operation);
  return database.transaction().execute(async (dbTransaction) => {
    const existingRecord = await claimId(dbTransaction, {
      id: request.id,
      callerId,
      fingerprint,
      createdAt: clock.getNow(),
    });
    if (!existingRecord) {
      return execute(dbTransaction);
    }
    if (!existingRecord.fingerprint) {
      throw new ApiError('transaction_void', `id=${request.id} is void`);
    }
    if (existingRecord.callerId !== callerId || !existingRecord.fingerprint.equals(fingerprint)) {
      throw new ApiError('idempotency_conflict', `id=${request.id} was used with another caller or other parameters`);
    }
    return null;
  });
}

/** `executeOnce` for a request whose id becomes a transaction id. A repeat returns that transaction's current state. */
export async function executePaymentOnce(
  context: Context,
  operation: IdempotentOperation<PaymentRequest>,
  execute: (dbTransaction: DbTransaction) => Promise<Transaction>,
): Promise<Transaction> {
  const { id } = operation.request;
  try {
    return (await executeOnce(context, operation, execute)) ?? (await requireTransaction(context.database, id));
  } catch (error) {
    // The server generates the ids of incoming transactions, which therefore have no idempotency record.
    if (isUniqueViolation(error, 'transactions_pkey')) {
      throw new ApiError('idempotency_conflict', `id=${id} belongs to an incoming transaction`);
    }
    throw error;
  }
}

/**
 * Runs `sendPayment`, whose checks precede its `executePaymentOnce`. A repeat of an accepted request can fail them,
 * because its invoice is now paid, for example. It gets the transaction of that request; a new request gets the error.
 */
export async function replayOnError(
  context: Context,
  operation: IdempotentOperation<PaymentRequest>,
  sendPayment: () => Promise<Transaction>,
): Promise<Transaction> {
  try {
    return await sendPayment();
  } catch (error) {
    return executePaymentOnce(context, operation, () => {
      throw error;
    });
  }
}

/** Voids `id` unless a request has consumed it, and returns the id of the caller who consumed or voided it. */
export async function voidUnusedId({ database, clock }: Context, id: string, callerId: string): Promise<string> {
  const existingRecord = await claimId(database, { id, callerId, fingerprint: null, createdAt: clock.getNow() });
  return existingRecord?.callerId ?? callerId;
}

/** Reports whether `callerId` has consumed or voided `id`. `executeOnce` then runs nothing for that id. */
export async function isIdUsed(database: Database, id: string, callerId: string): Promise<boolean> {
  const record = await database
    .selectFrom('idempotencyRecords')
    .select('id')
    .where('id', '=', id)
    .where('callerId', '=', callerId)
    .executeTakeFirst();
  return record !== undefined;
}
