import type { AtmClaim, AtmReport } from '@wallet/api';
import { MAX_CASH_CENTS } from '@wallet/domain';
import { subMinutes } from 'date-fns';
import type { Context } from '../../context.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { abandonDollarTransfer, completeDollarTransfer } from '../dollar-transfers/index.ts';
import { type CashCodeRow, lockClaimedCode, toClaim } from './cash-codes.ts';

const REPORT_TIMEOUT_MINUTES = 10;

async function recordReport(
  dbTransaction: DbTransaction,
  cashCode: CashCodeRow,
  reportedCents: number,
  now: Date,
): Promise<CashCodeRow> {
  const isWithdrawal = cashCode.type === 'withdraw';
  const maxCents = isWithdrawal ? cashCode.usdCents : MAX_CASH_CENTS;
  if (reportedCents > maxCents) {
    throw new ApiError('atm_report_too_large', `usdCents=${reportedCents} exceeds maxCents=${maxCents}`);
  }

  if (reportedCents > 0) {
    await completeDollarTransfer(dbTransaction, cashCode, { rail: 'atm', movedCents: reportedCents, completedAt: now });
  } else {
    const failureReason = isWithdrawal ? 'atm_withdrawal_failed' : 'atm_deposit_failed';
    await abandonDollarTransfer(dbTransaction, cashCode, { status: 'failed', failureReason, abandonedAt: now });
  }
  return dbTransaction
    .updateTable('cashCodes')
    .set({ status: reportedCents > 0 ? 'used' : 'failed', reportedCents })
    .where('id', '=', cashCode.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Books what a machine dispensed or counted for a claim. A claim takes one report; the same report again is a no-op. */
export function reportClaim(
  { database, clock }: Pick<Context, 'database' | 'clock'>,
  { atmId, claimId, usdCents }: AtmReport & { atmId: string; claimId: string },
): Promise<AtmClaim> {
  return database.transaction().execute(async (dbTransaction) => {
    const cashCode = await lockClaimedCode(dbTransaction, atmId, claimId);
    if (!cashCode) {
      throw new ApiError('not_found', `atmId=${atmId} has no claimId=${claimId}`);
    }
    if (cashCode.status === 'claimed') {
      return toClaim(claimId, await recordReport(dbTransaction, cashCode, usdCents, clock.getNow()));
    }
    if (cashCode.reportedCents !== usdCents) {
      throw new ApiError('atm_report_conflict', `claimId=${claimId} has reportedCents=${cashCode.reportedCents}`);
    }
    return toClaim(claimId, cashCode);
  });
}

/** Returns the claims whose report is overdue, oldest first. An operator must check each against the machine's journal. */
export function listUnreportedClaims({
  database,
  clock,
}: Pick<Context, 'database' | 'clock'>): Promise<
  Pick<CashCodeRow, 'atmId' | 'claimId' | 'type' | 'usdCents' | 'claimedAt'>[]
> {
  return database
    .selectFrom('cashCodes')
    .select(['atmId', 'claimId', 'type', 'usdCents', 'claimedAt'])
    .where('status', '=', 'claimed')
    .where('claimedAt', '<=', subMinutes(clock.getNow(), REPORT_TIMEOUT_MINUTES))
    .orderBy('claimedAt')
    .execute();
}
