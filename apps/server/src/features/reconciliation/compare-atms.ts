import type { Comparison, Difference } from '@wallet/api/console';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/create-database.ts';
import { IS_REPORT_OPEN } from '../atms/index.ts';
import { compareMovements, markSeenMovements } from './compare-movements.ts';
import { MAX_LISTED_DIFFERENCE_COUNT } from './sources.ts';

interface RefusedReport extends Pick<
  Difference,
  'id' | 'transactionId' | 'atmId' | 'atmName' | 'ledgerAmount' | 'sourceAmount'
> {
  claimId: string;
  errorCode: string;
  receivedAt: Date;
}

/** Lists the refused reports that no operator has closed. A report of an unknown claim counts as dispensed cash. */
async function listReportDifferences(database: Database): Promise<Difference[]> {
  const { rows } = await sql<RefusedReport>`
    select refused_atm_reports.id, cash_codes.id as transaction_id, atm_id, atms.name as atm_name,
      claim_id, error_code, received_at, direction * coalesce(reported_cents, 0) as ledger_amount,
      direction * refused_atm_reports.usd_cents as source_amount
    from refused_atm_reports
    join atms on atms.id = atm_id
    left join cash_codes using (atm_id, claim_id)
    cross join lateral (select case cash_codes.type when 'deposit' then 1 else -1 end as direction) as sign
    where ${IS_REPORT_OPEN}
    order by received_at, refused_atm_reports.id
  `.execute(database);
  return rows.map(({ claimId, errorCode, receivedAt, ...report }) => ({
    ...report,
    kind: 'refusedReport',
    amount: report.sourceAmount - report.ledgerAmount,
    description: `The ATM’s report for claim ${claimId} was refused with ${errorCode}.`,
    occurredAt: receivedAt.toISOString(),
  }));
}

/** Compares `atm:USD` with what the machines have reported, including the reports that the ledger refused. */
export async function compareAtms({ database }: Context): Promise<Comparison> {
  const comparison = await compareMovements(database, 'atm', await markSeenMovements(database, 'atm'));
  const reportDifferences = await listReportDifferences(database);
  const refusedCents = reportDifferences.reduce((sum, { amount }) => sum + amount, 0);
  return {
    ...comparison,
    sourceBalance: comparison.sourceBalance + refusedCents,
    differenceAmount: comparison.differenceAmount + refusedCents,
    differenceCount: comparison.differenceCount + reportDifferences.length,
    differences: [...comparison.differences, ...reportDifferences].slice(0, MAX_LISTED_DIFFERENCE_COUNT),
  };
}
