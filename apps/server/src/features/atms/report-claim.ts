import type { AtmClaim, AtmReport } from '@wallet/api';
import { MAX_CASH_CENTS } from '@wallet/domain';
import type { Context } from '../../context.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { abandonDollarTransfer, completeDollarTransfer } from '../dollar-transfers/index.ts';
import { type CashCodeRow, lockClaim, toClaim } from './cash-codes.ts';

/** A claim without a report goes to the operators after this time. */
export const REPORT_TIMEOUT_MINUTES = 10;

type ClaimReport = AtmReport & { atmId: string; claimId: string };

export function getMaxReportCents({ type, usdCents }: CashCodeRow): number {
  return type === 'withdraw' ? usdCents : MAX_CASH_CENTS;
}

/** Books what was dispensed or counted for a claimed code, whose row lock the caller holds. */
export async function recordReport(
  dbTransaction: DbTransaction,
  cashCode: CashCodeRow,
  reportedCents: number,
  now: Date,
): Promise<CashCodeRow> {
  if (reportedCents > 0) {
    await completeDollarTransfer(dbTransaction, cashCode, { rail: 'atm', movedCents: reportedCents, completedAt: now });
  } else {
    const failureReason = cashCode.type === 'withdraw' ? 'atm_withdrawal_failed' : 'atm_deposit_failed';
    await abandonDollarTransfer(dbTransaction, cashCode, { status: 'failed', failureReason, abandonedAt: now });
  }
  return dbTransaction
    .updateTable('cashCodes')
    .set({ status: reportedCents > 0 ? 'used' : 'failed', reportedCents })
    .where('id', '=', cashCode.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Books the report, or returns the reason for refusing it. The same report again is a no-op. */
async function evaluateReport(
  dbTransaction: DbTransaction,
  { atmId, claimId, usdCents }: ClaimReport,
  now: Date,
): Promise<AtmClaim | ApiError> {
  const cashCode = await lockClaim(dbTransaction, atmId, claimId);
  if (!cashCode) {
    return new ApiError('not_found', `atmId=${atmId} has no claimId=${claimId}`);
  }
  if (cashCode.status !== 'claimed') {
    return cashCode.reportedCents === usdCents
      ? toClaim(claimId, cashCode)
      : new ApiError('atm_report_conflict', `claimId=${claimId} has reportedCents=${cashCode.reportedCents}`);
  }
  const maxCents = getMaxReportCents(cashCode);
  if (usdCents > maxCents) {
    return new ApiError('atm_report_too_large', `usdCents=${usdCents} exceeds maxCents=${maxCents}`);
  }
  return toClaim(claimId, await recordReport(dbTransaction, cashCode, usdCents, now));
}

/**
 * Books what a machine dispensed or counted for a claim. A refused report is stored: it can be the only evidence that
 * cash moved, and it voids a claim that has not arrived yet.
 */
export async function reportClaim(
  { database, clock, logger }: Pick<Context, 'database' | 'clock' | 'logger'>,
  report: ClaimReport,
): Promise<AtmClaim> {
  const receivedAt = clock.getNow();
  const result = await database.transaction().execute(async (dbTransaction) => {
    const evaluation = await evaluateReport(dbTransaction, report, receivedAt);
    if (evaluation instanceof ApiError) {
      await dbTransaction
        .insertInto('refusedAtmReports')
        .values({ ...report, errorCode: evaluation.code, receivedAt })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
    return evaluation;
  });
  if (result instanceof ApiError) {
    if (report.usdCents > 0 || result.code !== 'not_found') {
      logger.error({ alert: 'refusedAtmReport', ...report }, result.message);
    }
    throw result;
  }
  return result;
}
