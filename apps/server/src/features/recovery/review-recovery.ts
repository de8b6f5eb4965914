import type { Page } from '@wallet/api';
import type { IdentityDecision, PageQuery, PhotoKind, RecoveryCase } from '@wallet/api/console';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { DEFAULT_PAGE_SIZE } from '../../http/build-page.ts';
import { buildQueueCondition, buildQueuePage } from '../../http/queue-page.ts';
import { type Actor, COMMAND_ACTOR, recordAuditEvent } from '../audit/index.ts';
import { readPhoto, selectLatestKycCaseId } from '../kyc/index.ts';

/** A completed or abandoned request has no session, so the join omits it. */
async function queryRecoveryCases(
  database: Database,
  condition: RawBuilder<boolean>,
  rowCount: number,
): Promise<RecoveryCase[]> {
  const rows = await database
    .selectFrom('recoveries')
    .innerJoin('sessions', 'sessions.id', 'recoveries.sessionId')
    .innerJoin('users as requester', 'requester.id', 'sessions.userId')
    .leftJoin('users as account', 'account.id', 'recoveries.userId')
    .select(['recoveries.id', 'status', 'submittedAt', 'type', 'requester.phone'])
    .select(['recoveries.userId', 'account.fullName', 'account.phone as accountPhone'])
    .select(selectLatestKycCaseId('recoveries.userId').as('kycCaseId'))
    .where(condition)
    .orderBy('submittedAt')
    .orderBy('recoveries.id')
    .limit(rowCount)
    .$narrowType<Pick<RecoveryCase, 'status'>>()
    .execute();
  return rows.map((row) => ({ ...row, submittedAt: row.submittedAt.toISOString() }));
}

/** Returns the requests that await review, oldest first. */
export async function listRecoveryCases(
  { database }: Context,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery = {},
): Promise<Page<RecoveryCase>> {
  const isAfterCursor = buildQueueCondition('recoveries', 'submittedAt', cursor);
  const cases = await queryRecoveryCases(database, sql`status = 'pending' and ${isAfterCursor}`, limit + 1);
  return buildQueuePage(cases, 'submittedAt', limit);
}

export async function getRecoveryCase({ database }: Context, id: string): Promise<RecoveryCase> {
  const [recoveryCase] = await queryRecoveryCases(database, sql`recoveries.id = ${id}`, 1);
  if (!recoveryCase) {
    throw new ApiError('not_found', `recoveryId=${id} does not exist or has ended`);
  }
  return recoveryCase;
}

/** Returns one photo of a request as a JPEG. Only `lostPhone` has an `idPhoto`. */
export function getRecoveryPhoto(context: Context, recoveryId: string, kind: PhotoKind): Promise<Buffer> {
  return readPhoto(context, 'recoveries', recoveryId, kind);
}

/** Approves or rejects a pending request. Of two concurrent decisions, the second fails. */
export async function decideRecovery(
  { database, clock }: Context,
  recoveryId: string,
  decision: IdentityDecision,
  actor: Actor = COMMAND_ACTOR,
): Promise<void> {
  const rejectionReason = decision.status === 'rejected' ? decision.reason : null;
  const now = clock.getNow();
  await database.transaction().execute(async (dbTransaction) => {
    const { userId } = await dbTransaction
      .updateTable('recoveries')
      .set({ status: decision.status, rejectionReason, decidedAt: now })
      .where('id', '=', recoveryId)
      .where('status', '=', 'pending')
      .returning('userId')
      .executeTakeFirstOrThrow(
        () => new ApiError('recovery_already_decided', `recoveryId=${recoveryId} is not pending`),
      );
    if (decision.status === 'approved' && !userId) {
      throw new ApiError('recovery_account_not_found', `recoveryId=${recoveryId} matches no account`);
    }
    const details = { ...decision, caseId: recoveryId };
    await recordAuditEvent(dbTransaction, actor, {
      action: 'recovery.decide',
      targetId: userId,
      details,
      createdAt: now,
    });
  });
}
