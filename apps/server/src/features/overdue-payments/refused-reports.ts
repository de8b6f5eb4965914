import type { Page } from '@wallet/api';
import type { PageQuery, RefusedAtmReport } from '@wallet/api/console';
import { type RawBuilder, sql } from 'kysely';
import type { OperatorSession } from '../../auth/operator-sessions.ts';
import { assertSecondOperator } from '../../auth/second-operator.ts';
import type { Context } from '../../context.ts';
import { buildCursorCondition } from '../../database/build-cursor-condition.ts';
import type { Database, DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { buildPage, DEFAULT_PAGE_SIZE } from '../../http/build-page.ts';
import { correctClaim, IS_REPORT_OPEN, markReportClosed } from '../atms/index.ts';
import { executeAudited } from '../audit/index.ts';
import { listResolutions, type Resolution, storeProposal } from './resolutions.ts';

function buildClosedError(id: string): ApiError {
  return new ApiError('case_already_decided', `refusedReportId=${id} is not open`);
}

async function queryOpenReports(
  database: Database,
  condition: RawBuilder<boolean>,
  rowCount: number,
): Promise<RefusedAtmReport[]> {
  const rows = await database
    .selectFrom('refusedAtmReports')
    .innerJoin('atms', 'atms.id', 'refusedAtmReports.atmId')
    .leftJoin('cashCodes', (join) =>
      join.onRef('cashCodes.atmId', '=', 'atms.id').onRef('cashCodes.claimId', '=', 'refusedAtmReports.claimId'),
    )
    .selectAll('refusedAtmReports')
    .select(['name as atmName', 'cashCodes.id as transactionId', 'userId', 'reportedCents as bookedCents'])
    .where(IS_REPORT_OPEN)
    .where(condition)
    .orderBy('receivedAt')
    .orderBy('refusedAtmReports.id')
    .limit(rowCount)
    .execute();
  const reportIds = rows.map((row) => row.id);
  const resolutions = await listResolutions(database, 'refusedReportId', reportIds);
  return rows.map((row) => ({
    ...row,
    receivedAt: row.receivedAt.toISOString(),
    resolution:
      resolutions.find(({ refusedReportId, status }) => refusedReportId === row.id && status === 'proposed') ?? null,
  }));
}

export async function listRefusedReports(
  database: Database,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery,
): Promise<Page<RefusedAtmReport>> {
  const isAfterCursor = buildCursorCondition('refusedAtmReports', 'receivedAt', cursor);
  return buildPage(await queryOpenReports(database, isAfterCursor, limit + 1), limit);
}

async function requireOpenReport(database: Database, id: string): Promise<RefusedAtmReport> {
  const [report] = await queryOpenReports(database, sql`refused_atm_reports.id = ${id}`, 1);
  if (!report) {
    throw buildClosedError(id);
  }
  return report;
}

async function markClosed(dbTransaction: DbTransaction, id: string, closedAt: Date): Promise<void> {
  if (!(await markReportClosed(dbTransaction, id, closedAt))) {
    throw buildClosedError(id);
  }
}

/** Closing a report that contradicts a cash code decides a user's money, so another operator must have rejected it. */
async function assertCorrectionRejected(database: Database, operator: OperatorSession, id: string): Promise<void> {
  const rejecter = await database
    .selectFrom('manualResolutions')
    .innerJoin('operators', 'operators.id', 'deciderId')
    .select(['operators.id as operatorId', 'sponsorId'])
    .where('refusedReportId', '=', id)
    .where('manualResolutions.status', '=', 'rejected')
    .where('deciderId', '<>', operator.operatorId)
    .executeTakeFirstOrThrow(
      () => new ApiError('atm_report_needs_review', `no other operator rejected refusedReportId=${id}`),
    );
  assertSecondOperator(rejecter, operator);
}

export async function closeRefusedReport(
  context: Context,
  operator: OperatorSession,
  id: string,
  reason: string,
): Promise<void> {
  const { atmId, claimId, transactionId, usdCents, bookedCents, resolution } = await requireOpenReport(
    context.database,
    id,
  );
  if (resolution) {
    throw new ApiError('resolution_already_proposed', `refusedReportId=${id} has an open proposal`);
  }
  if (transactionId && bookedCents !== usdCents) {
    await assertCorrectionRejected(context.database, operator, id);
  }
  const event = {
    action: 'atmReport.close',
    targetId: atmId,
    details: { claimId, usdCents, bookedCents, reason },
  } as const;
  await executeAudited(context, operator, event, (dbTransaction) =>
    markClosed(dbTransaction, id, context.clock.getNow()),
  );
}

/** Proposes to correct a closed cash code to the amount of a report that arrived too late or was too large. */
export async function proposeCorrection(
  context: Context,
  proposer: OperatorSession,
  refusedReportId: string,
  reason: string,
): Promise<Resolution> {
  const { transactionId, usdCents, bookedCents } = await requireOpenReport(context.database, refusedReportId);
  if (!transactionId || bookedCents === null || bookedCents === usdCents) {
    throw new ApiError('atm_report_not_correctable', `usdCents=${usdCents} cannot replace bookedCents=${bookedCents}`);
  }
  const outcome = usdCents > 0 ? ({ action: 'settle', usdCents } as const) : ({ action: 'release' } as const);
  return storeProposal(context, proposer, { ...outcome, transactionId, refusedReportId, reason });
}

/** Books an open report and closes it. Returns false if the ledger already agrees with it. */
export async function acceptRefusedReport(dbTransaction: DbTransaction, id: string, now: Date): Promise<boolean> {
  const { transactionId, usdCents } = await requireOpenReport(dbTransaction, id);
  // A report locks the cash code before it writes this table, so the same order prevents a deadlock.
  const isCorrected = transactionId !== null && (await correctClaim(dbTransaction, transactionId, usdCents, now));
  await markClosed(dbTransaction, id, now);
  return isCorrected;
}
