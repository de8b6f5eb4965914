import { findPause } from '../auth/pauses.ts';
import type { Database } from '../database/create-database.ts';
import type { PaymentAttempt } from './pending-payments.ts';

/** The calls for one order to a service that deduplicates orders by id. */
interface OrderCalls<OrderRecord> {
  feature: 'bank' | 'tax';
  findRecord: () => Promise<OrderRecord | null>;
  submitOrder: () => Promise<OrderRecord>;
}

async function isReleaseProposed(database: Database, transactionId: string): Promise<boolean> {
  const resolution = await database
    .selectFrom('manualResolutions')
    .select('id')
    .where('transactionId', '=', transactionId)
    .where('action', '=', 'release')
    .where('status', '<>', 'rejected')
    .executeTakeFirst();
  return resolution !== undefined;
}

/**
 * Returns the service's record of an order, and submits the order if it has none. Returns null instead of submitting
 * while `feature` is paused or once an operator has proposed a release.
 */
export async function findOrSubmitOrder<OrderRecord>(
  database: Database,
  { transactionId, attemptCount }: PaymentAttempt,
  { feature, findRecord, submitOrder }: OrderCalls<OrderRecord>,
): Promise<OrderRecord | null> {
  const record = attemptCount > 1 ? await findRecord() : null;
  if (record) {
    return record;
  }
  if ((await findPause(database, feature)) || (await isReleaseProposed(database, transactionId))) {
    return null;
  }
  return submitOrder();
}
