import type { ManualResolution } from '@wallet/api/console';
import { type Insertable, type Selectable, sql } from 'kysely';
import type { OperatorSession } from '../../auth/operator-sessions.ts';
import type { Context } from '../../context.ts';
import type { Database, DbTransaction } from '../../database/create-database.ts';
import type { Tables } from '../../database/tables/index.ts';
import { ApiError } from '../../http/api-error.ts';
import { executeAudited } from '../audit/index.ts';

export type Resolution = ManualResolution &
  Pick<Selectable<Tables['manualResolutions']>, 'refusedReportId' | 'preimage' | 'proposerSponsorId'>;

type Proposal = Pick<
  Insertable<Tables['manualResolutions']>,
  'transactionId' | 'refusedReportId' | 'action' | 'usdCents' | 'preimage' | 'reason'
>;

export async function listResolutions(
  database: Database,
  column: 'id' | 'transactionId' | 'refusedReportId',
  ids: string[],
): Promise<Resolution[]> {
  const rows = await database
    .selectFrom('manualResolutions')
    .innerJoin('operators as proposers', 'proposers.id', 'proposerId')
    .leftJoin('operators as deciders', 'deciders.id', 'deciderId')
    .selectAll('manualResolutions')
    .select(['proposers.fullName as proposerName', 'deciders.fullName as deciderName'])
    .where(`manualResolutions.${column}`, '=', sql<string>`any(${ids})`)
    .execute();
  return rows.map((row) => ({
    ...row,
    proposedAt: row.proposedAt.toISOString(),
    decidedAt: row.decidedAt?.toISOString() ?? null,
  }));
}

export async function getResolution(database: Database, id: string): Promise<Resolution> {
  const [resolution] = await listResolutions(database, 'id', [id]);
  if (!resolution) {
    throw new ApiError('not_found', `resolutionId=${id} does not exist`);
  }
  return resolution;
}

/** Stores and audits a proposal. A payment has at most one open proposal. */
export function storeProposal(context: Context, proposer: OperatorSession, proposal: Proposal): Promise<Resolution> {
  const { transactionId, refusedReportId, action, usdCents, reason } = proposal;
  const details = { action, usdCents: usdCents ?? undefined, refusedReportId, reason };
  const event = { action: 'resolution.propose', targetId: transactionId, details } as const;
  return executeAudited(context, proposer, event, async (dbTransaction) => {
    const { id } = await dbTransaction
      .insertInto('manualResolutions')
      .values({
        ...proposal,
        status: 'proposed',
        proposerId: proposer.operatorId,
        proposerSponsorId: proposer.sponsorId,
        proposedAt: context.clock.getNow(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(
        () => new ApiError('resolution_already_proposed', `transactionId=${transactionId} has an open proposal`),
      );
    return getResolution(dbTransaction, id);
  });
}

/** Closes an open proposal. Of concurrent decisions, all but the first fail. */
export async function storeDecision(
  dbTransaction: DbTransaction,
  id: string,
  decision: { status: 'approved' | 'rejected'; deciderId: string; decidedAt: Date },
): Promise<Resolution> {
  await dbTransaction
    .updateTable('manualResolutions')
    .set(decision)
    .where('id', '=', id)
    .where('status', '=', 'proposed')
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('case_already_decided', `resolutionId=${id} is not open`));
  return getResolution(dbTransaction, id);
}
