import type { Recovery } from '@wallet/api';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { type KycDecision, type PhotoKind, readPhoto } from '../kyc/index.ts';

const MAX_CASE_COUNT = 50;

interface RecoveryCase extends Pick<Recovery, 'id' | 'type'> {
  /** The number that the requester signed in with. */
  phone: string;
  /** The claimed account. Null if no account has the claimed national ID. */
  userId: string | null;
  fullName: string | null;
  /** The account's latest KYC submission, whose photos the reviewer compares with the request's. */
  kycSubmissionId: string | null;
  submittedAt: Date;
}

/** Returns the oldest requests that await review. */
export function listPendingRecoveryCases({ database }: Context): Promise<RecoveryCase[]> {
  return database
    .selectFrom('recoveries')
    .innerJoin('sessions', 'sessions.id', 'recoveries.sessionId')
    .innerJoin('users as requester', 'requester.id', 'sessions.userId')
    .leftJoin('users as account', 'account.id', 'recoveries.userId')
    .select(['recoveries.id', 'type', 'requester.phone', 'recoveries.userId', 'account.fullName', 'submittedAt'])
    .select((builder) =>
      builder
        .selectFrom('kycSubmissions')
        .select('kycSubmissions.id')
        .whereRef('kycSubmissions.userId', '=', 'recoveries.userId')
        .where('kycSubmissions.status', '<>', 'draft')
        .orderBy('kycSubmissions.submittedAt', 'desc')
        .limit(1)
        .as('kycSubmissionId'),
    )
    .where('status', '=', 'pending')
    .orderBy('submittedAt')
    .limit(MAX_CASE_COUNT)
    .execute();
}

/** Returns one photo of a request as a JPEG. Only `lostPhone` has an `idPhoto`. */
export function getRecoveryPhoto(context: Context, recoveryId: string, kind: PhotoKind): Promise<Buffer> {
  return readPhoto(context, 'recoveries', recoveryId, kind);
}

/** Approves or rejects a pending request. Of two concurrent decisions, the second fails. */
export async function decideRecovery(
  { database, clock }: Context,
  recoveryId: string,
  decision: KycDecision,
): Promise<void> {
  const rejectionReason = decision.status === 'rejected' ? decision.reason : null;
  await database.transaction().execute(async (dbTransaction) => {
    const { userId } = await dbTransaction
      .updateTable('recoveries')
      .set({ status: decision.status, rejectionReason, decidedAt: clock.getNow() })
      .where('id', '=', recoveryId)
      .where('status', '=', 'pending')
      .returning('userId')
      .executeTakeFirstOrThrow(
        () => new ApiError('recovery_already_decided', `recoveryId=${recoveryId} is not pending`),
      );
    if (decision.status === 'approved' && !userId) {
      throw new ApiError('recovery_account_not_found', `recoveryId=${recoveryId} matches no account`);
    }
  });
}
