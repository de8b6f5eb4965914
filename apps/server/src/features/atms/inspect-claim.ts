import type { Context } from '../../context.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Evidence, RailInspection } from '../../jobs/rail-inspection.ts';
import { getFleetAtm } from './atm-fleet.ts';
import type { CashCodeRow } from './cash-codes.ts';
import { getMaxReportCents, recordReport } from './report-claim.ts';

function requireAmount(cashCode: CashCodeRow, { usdCents }: Evidence): number {
  const maxCents = getMaxReportCents(cashCode);
  if (!usdCents || usdCents > maxCents) {
    throw new ApiError('invalid_settlement_amount', `usdCents=${usdCents} is not within maxCents=${maxCents}`, {
      field: 'usdCents',
    });
  }
  return usdCents;
}

async function reportForMachine(
  dbTransaction: DbTransaction,
  id: string,
  usdCents: number,
  now: Date,
): Promise<boolean> {
  // The row lock serializes this with the machine's own report.
  const cashCode = await dbTransaction
    .selectFrom('cashCodes')
    .selectAll()
    .where('id', '=', id)
    .where('status', '=', 'claimed')
    .forUpdate()
    .executeTakeFirst();
  if (cashCode) {
    await recordReport(dbTransaction, cashCode, usdCents, now);
  }
  return cashCode !== undefined;
}

/**
 * A machine cannot be queried, so its heartbeat shows whether it is reachable. One without a heartbeat may hold an
 * unsent report, unless its credential is revoked.
 */
export async function inspectClaim({ database, clock }: Context, id: string): Promise<RailInspection> {
  const cashCode = await database.selectFrom('cashCodes').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  const atm = await getFleetAtm(database, cashCode.atmId, clock.getNow());
  if (atm.hasCredential && !atm.isInService) {
    return { state: 'unreachable' };
  }
  return {
    state: 'unknown',
    assertEvidence: (evidence) => void requireAmount(cashCode, evidence),
    settle: (dbTransaction, closedAt, evidence) =>
      reportForMachine(dbTransaction, id, requireAmount(cashCode, evidence), closedAt),
    release: (dbTransaction, closedAt) => reportForMachine(dbTransaction, id, 0, closedAt),
  };
}
