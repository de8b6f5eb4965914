import type { CorrectionRequest, Difference } from '@wallet/api/console';
import type { DollarRail } from '@wallet/domain';
import { sql } from 'kysely';
import type { OperatorSession } from '../../auth/operator-sessions.ts';
import type { Context } from '../../context.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { getSystemAccount } from '../../ledger/accounts.ts';
import { executeOnce } from '../../ledger/idempotency.ts';
import { recordCorrection } from '../../ledger/record-correction.ts';
import { findTransaction } from '../../ledger/transactions.ts';
import { markReportClosed } from '../atms/index.ts';
import { recordAuditEvent } from '../audit/index.ts';
import { findLatestReconciliation } from './reconciliations.ts';
import { lockSource, SOURCE_CURRENCIES } from './sources.ts';

/** Returns the requested difference of the latest reconciliation, unless it has been corrected since. */
async function requireDifference(
  dbTransaction: DbTransaction,
  { source, differenceId }: CorrectionRequest,
): Promise<Difference> {
  const reconciliation = await findLatestReconciliation(dbTransaction);
  const difference = reconciliation?.sources
    .flatMap((result) => (result.source === source && result.status === 'different' ? result.differences : []))
    .find(({ id }) => id === differenceId);
  if (!reconciliation || !difference) {
    throw new ApiError('difference_changed', `field=differenceId is not in the latest result of source=${source}`);
  }
  const laterCorrection = await dbTransaction
    .selectFrom('corrections')
    .select('id')
    .where('position', '>', reconciliation.position)
    .where((builder) => builder.and({ source, differenceId }))
    .executeTakeFirst();
  if (laterCorrection) {
    throw new ApiError('difference_changed', `correctionId=${laterCorrection.id} has cleared the difference`);
  }
  return difference;
}

/** Throws if support can still book the difference to a user, which a correction would prevent or duplicate. */
async function assertNotUserPayment(dbTransaction: DbTransaction, { kind, transactionId }: Difference): Promise<void> {
  const transaction = transactionId === null ? null : await findTransaction(dbTransaction, transactionId);
  if (transaction && (kind === 'refusedReport' || transaction.status === 'pending')) {
    throw new ApiError('difference_needs_support', `transactionId=${transactionId} is pending or has an open report`);
  }
}

/** A count of the machine's cash can show that only part of a refused report was true, or that it was a deposit. */
function assertCorrectionAmount(difference: Difference, amount: number): void {
  const isValid =
    difference.kind === 'refusedReport'
      ? Math.abs(amount) <= Math.abs(difference.amount)
      : amount === difference.amount;
  if (!isValid || amount === 0) {
    throw new ApiError('correction_amount_mismatch', `amount=${amount} does not clear difference=${difference.amount}`);
  }
}

/** Closes a refused report, and records `amount` as what its machine moved. */
async function closeUnclaimedReport(
  dbTransaction: DbTransaction,
  { differenceId, amount }: CorrectionRequest,
  now: Date,
): Promise<void> {
  if (!(await markReportClosed(dbTransaction, differenceId, now))) {
    throw new ApiError('difference_changed', `reportId=${differenceId} is closed`);
  }
  await dbTransaction
    .insertInto('unmatchedMovements')
    .values({ source: 'atm', reference: differenceId, sourceCents: amount, occurredAt: now })
    .execute();
}

/** Gives the correction's posting the reference of its difference. Throws unless the two sides then agree. */
async function assignPosting(
  dbTransaction: DbTransaction,
  source: DollarRail,
  { id, differenceId }: CorrectionRequest,
): Promise<void> {
  await dbTransaction
    .updateTable('unmatchedMovements')
    .set({ reference: differenceId })
    .where('reference', '=', id)
    .execute();
  const { remainingCents } = await dbTransaction
    .selectFrom('unmatchedMovements')
    .select(sql<number>`sum(source_cents - ledger_cents)::bigint`.as('remainingCents'))
    .where((builder) => builder.and({ source, reference: differenceId }))
    .executeTakeFirstOrThrow();
  if (remainingCents !== 0) {
    throw new ApiError('difference_changed', `the correction would leave remainingCents=${remainingCents}`);
  }
}

/** Books an explained difference as the treasury's gain or loss, once. It never changes a user's balance. */
export async function bookCorrection(
  context: Context,
  operator: OperatorSession,
  request: CorrectionRequest,
): Promise<void> {
  const { id, ...details } = request;
  const { source, amount } = request;
  const { operatorId } = operator;
  await executeOnce(context, { name: 'correction', callerId: operatorId, request }, async (dbTransaction) => {
    await lockSource(dbTransaction, source);
    const difference = await requireDifference(dbTransaction, request);
    await assertNotUserPayment(dbTransaction, difference);
    assertCorrectionAmount(difference, amount);

    const createdAt = context.clock.getNow();
    const clearingAccount = getSystemAccount(source, SOURCE_CURRENCIES[source]);
    await recordCorrection(dbTransaction, { id, clearingAccount, amount, createdAt });
    if (difference.kind === 'refusedReport') {
      await closeUnclaimedReport(dbTransaction, request, createdAt);
    }
    if (source !== 'node') {
      await assignPosting(dbTransaction, source, request);
    }
    await dbTransaction
      .insertInto('corrections')
      .values({ ...request, operatorId, createdAt })
      .execute();
    await recordAuditEvent(dbTransaction, operator, {
      action: 'reconciliation.correct',
      targetId: id,
      details,
      createdAt,
    });
  });
}
