import type { IdentityDecision } from '@wallet/api/console';
import { getPartialName } from '@wallet/domain';
import type { Context } from '../../context.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import { isUniqueViolation } from '../../database/errors.ts';
import { ApiError } from '../../http/api-error.ts';
import { type Actor, COMMAND_ACTOR, recordAuditEvent } from '../audit/index.ts';
import { enqueueNotification } from '../notifications/index.ts';

interface Identity {
  userId: string;
  fullName: string;
  nationalIdHash: Buffer;
}

async function approveUser(
  dbTransaction: DbTransaction,
  { userId, fullName, nationalIdHash }: Identity,
): Promise<void> {
  try {
    await dbTransaction
      .updateTable('users')
      .set({ kycStatus: 'approved', nationalIdHash })
      .where('id', '=', userId)
      .execute();
  } catch (error) {
    if (isUniqueViolation(error, 'users_national_id_hash_key')) {
      throw new ApiError('national_id_in_use', `another approved user has the national ID of userId=${userId}`);
    }
    throw error;
  }
  await dbTransaction
    .updateTable('wallets')
    .set({ displayName: getPartialName(fullName) })
    // A display name would reopen a wallet that a deletion request has closed to payments.
    .where('ownerId', '=', (builder) =>
      builder
        .selectFrom('users')
        .select('users.id')
        .where('users.id', '=', userId)
        .where('deletionRequestedAt', 'is', null),
    )
    .execute();
}

/** Approves or rejects a pending submission. Of two concurrent decisions, the second fails. */
export async function decideKyc(
  { database, clock }: Context,
  submissionId: string,
  decision: IdentityDecision,
  actor: Actor = COMMAND_ACTOR,
): Promise<void> {
  const rejectionReason = decision.status === 'rejected' ? decision.reason : null;
  await database.transaction().execute(async (dbTransaction) => {
    // An erasure locks the user before the submission, so the same order prevents a deadlock.
    await dbTransaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', dbTransaction.selectFrom('kycSubmissions').select('userId').where('id', '=', submissionId))
      .forUpdate()
      .execute();
    const identity = await dbTransaction
      .updateTable('kycSubmissions')
      .set({ status: decision.status, rejectionReason, decidedAt: clock.getNow() })
      .where('id', '=', submissionId)
      .where('status', '=', 'pending')
      .returning(['userId', 'fullName', 'nationalIdHash'])
      .executeTakeFirst();
    if (!identity) {
      throw new ApiError('kyc_already_decided', `submissionId=${submissionId} is not pending`);
    }

    if (decision.status === 'approved') {
      await approveUser(dbTransaction, identity);
    } else {
      await dbTransaction
        .updateTable('users')
        .set({ kycStatus: 'rejected', kycRejectionReason: rejectionReason })
        .where('id', '=', identity.userId)
        .execute();
    }
    await enqueueNotification(dbTransaction, identity.userId, 'kycDecision');
    await recordAuditEvent(dbTransaction, actor, {
      action: 'kyc.decide',
      targetId: identity.userId,
      details: { ...decision, caseId: submissionId },
      createdAt: clock.getNow(),
    });
  });
}
