import type { PaymentRequest, Transaction } from '@wallet/api';
import { sql } from 'kysely';
import type { Context } from '../context.ts';
import { computeHash } from '../crypto/secrets.ts';
import { batchReads, type BatchResults, getOnlyResult } from '../database/batching.ts';
import type { Database, DbTransaction } from '../database/create-database.ts';
import { isUniqueViolation } from '../database/errors.ts';
import { buildBulkInsert, preparedSql } from '../database/prepared-statements.ts';
import type { Tables } from '../database/tables/index.ts';
import { ApiError } from '../http/api-error.ts';
import { requireTransaction } from './transactions.ts';

type IdempotencyRecord = Tables['idempotencyRecords'];

const COLUMN_TYPES = { id: 'uuid', callerId: 'text', fingerprint: 'bytea', createdAt: 'timestamptz' };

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
 * Inserts `records`. Returns, for each, null if it was inserted or else the record that has its id.
 * If a concurrent database transaction has inserted an id, this waits for its commit or rollback.
 */
async function claimIds(database: Database, records: IdempotencyRecord[]): Promise<(IdempotencyRecord | null)[]> {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  // The id order prevents deadlocks.
  const sortedRecords = [...recordsById.values()].sort((first, second) => (first.id < second.id ? -1 : 1));
  const { rows: insertedRows } = await preparedSql<{ id: string }>`
    ${buildBulkInsert('idempotencyRecords', COLUMN_TYPES, sortedRecords)} on conflict do nothing returning id
  `.execute(database);

  const usedIds = new Set(recordsById.keys()).difference(new Set(insertedRows.map((row) => row.id)));
  if (usedIds.size > 0) {
    const existingRecords = await database
      .selectFrom('idempotencyRecords')
      .selectAll()
      .where('id', 'in', [...usedIds])
      .execute();
    for (const record of existingRecords) {
      recordsById.set(record.id, record);
    }
  }
  return records.map((record) => {
    const storedRecord = recordsById.get(record.id) as IdempotencyRecord;
    return storedRecord === record ? null : storedRecord;
  });
}

/** Returns the error for `record`, or null if it repeats the request of `existingRecord`. */
function getConflictError(record: IdempotencyRecord, existingRecord: IdempotencyRecord): ApiError | null {
  if (!existingRecord.fingerprint) {
    return new ApiError('transaction_void', `id=${record.id} is void`);
  }
  if (existingRecord.callerId !== record.callerId || !record.fingerprint?.equals(existingRecord.fingerprint)) {
    return new ApiError('idempotency_conflict', `id=${record.id} was used with another caller or other parameters`);
  }
  return null;
}

/**
 * Consumes the request ids of `operations`, and passes those whose id was unused to `execute`.
 * Returns, for each operation, its result, null if the same caller has executed the same request, or a conflict error.
 */
export async function executeEachOnce<Operation extends IdempotentOperation<{ id: string }>, Result>(
  { clock }: Context,
  dbTransaction: DbTransaction,
  operations: readonly Operation[],
  execute: (newOperations: Operation[]) => Promise<Result[]>,
): Promise<BatchResults<Result | null>> {
  const createdAt = clock.getNow();
  const records = operations.map((operation) => ({
    id: operation.request.id,
    callerId: operation.callerId,
    fingerprint: computeFingerprint(operation),
    createdAt,
  }));
  const existingRecords = await claimIds(dbTransaction, records);

  const newOperations = operations.filter((_, index) => !existingRecords[index]);
  const results = newOperations.length > 0 ? await execute(newOperations) : [];
  return records.map((record, index) => {
    const existingRecord = existingRecords[index];
    return existingRecord ? getConflictError(record, existingRecord) : (results.shift() as Result);
  });
}

/**
 * Runs `execute` in the database transaction that consumes `operation.request.id`, so a rejection leaves the id unused.
 * Returns null, without running it, if the same caller has already executed the same request.
 */
export function executeOnce<Result>(
  context: Context,
  operation: IdempotentOperation<{ id: string }>,
  execute: (dbTransaction: DbTransaction) => Promise<Result>,
): Promise<Result | null> {
  return context.database.transaction().execute(async (dbTransaction) => {
    const results = await executeEachOnce(context, dbTransaction, [operation], async () => [
      await execute(dbTransaction),
    ]);
    return getOnlyResult(results);
  });
}

/** Awaits the payment whose request id is `id`. A null result is a repeat, which gets the transaction's current state. */
export async function getPaymentResult(
  { database }: Context,
  id: string,
  execution: Promise<Transaction | null>,
): Promise<Transaction> {
  try {
    return (await execution) ?? (await requireTransaction(database, id));
  } catch (error) {
    // The server generates the ids of incoming transactions, which therefore have no idempotency record.
    if (isUniqueViolation(error, 'transactions_pkey')) {
      throw new ApiError('idempotency_conflict', `id=${id} belongs to an incoming transaction`);
    }
    throw error;
  }
}

/** `executeOnce` for a request whose id becomes a transaction id. */
export function executePaymentOnce(
  context: Context,
  operation: IdempotentOperation<PaymentRequest>,
  execute: (dbTransaction: DbTransaction) => Promise<Transaction>,
): Promise<Transaction> {
  return getPaymentResult(context, operation.request.id, executeOnce(context, operation, execute));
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

/** Throws if a transaction has the id. Call it inside `replayOnError`, which gives a repeat its result. */
export const assertTransactionIdUnused = batchReads<string, null>(async (database, ids) => {
  const { rows } = await sql<{ id: string }>`select id from transactions where id = any(${ids})`.execute(database);
  const usedIds = new Set(rows.map((row) => row.id));
  return ids.map((id) =>
    usedIds.has(id) ? new ApiError('idempotency_conflict', `id=${id} belongs to a transaction`) : null,
  );
});

/** Voids `id` unless a request has consumed it, and returns the id of the caller who consumed or voided it. */
export async function voidUnusedId({ database, clock }: Context, id: string, callerId: string): Promise<string> {
  const [existingRecord] = await claimIds(database, [{ id, callerId, fingerprint: null, createdAt: clock.getNow() }]);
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
