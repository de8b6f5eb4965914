import { sql } from 'kysely';
import type { DbTransaction } from '../../database/create-database.ts';

/** A failure report of a void claim agrees with the ledger, so it needs no operator. */
export const IS_REPORT_OPEN = sql<boolean>`closed_at is null and (refused_atm_reports.usd_cents > 0 or error_code <> 'not_found')`;

/** Returns false if the refused report is not open. */
export async function markReportClosed(dbTransaction: DbTransaction, id: string, closedAt: Date): Promise<boolean> {
  const { numUpdatedRows } = await dbTransaction
    .updateTable('refusedAtmReports')
    .set({ closedAt })
    .where('id', '=', id)
    .where(IS_REPORT_OPEN)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}
