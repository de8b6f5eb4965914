import type { Recovery, RecoveryRequest } from '@wallet/api';
import type { Session } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { enforceRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { computeNationalIdHash, encryptPhoto } from '../kyc/index.ts';
import { enqueueNotification } from '../notifications/index.ts';
import { buildExpiredApprovalCondition } from './recoveries.ts';

const RECOVERY_LIMIT: RateLimit = { name: 'recoveryRequest', maxRequestCount: 10, windowSeconds: 86_400 };

/** Returns the id of the user whom `request` claims to be, or null if no approved user has its national ID. */
async function findClaimedUserId(context: Context, session: Session, request: RecoveryRequest): Promise<string | null> {
  if (request.type === 'forgotPin') {
    if (!session.hasPin) {
      throw new ApiError('forbidden', `userId=${session.userId} has no PIN to reset`);
    }
    return session.userId;
  }
  if (session.hasPin) {
    throw new ApiError('phone_in_use', `the new phone belongs to userId=${session.userId}`);
  }
  const user = await context.database
    .selectFrom('users')
    .select('id')
    .where('nationalIdHash', '=', computeNationalIdHash(context, request.nationalId))
    .where('deletionRequestedAt', 'is', null)
    .executeTakeFirst();
  return user?.id ?? null;
}

/** Sends a recovery request to review. The result does not reveal whether an account has the national ID. */
export async function submitRecovery(context: Context, session: Session, request: RecoveryRequest): Promise<Recovery> {
  const userId = await findClaimedUserId(context, session, request);
  await enforceRateLimit(context, RECOVERY_LIMIT, session.userId);
  const { type } = request;
  const submittedAt = context.clock.getNow();
  const photos = {
    encryptedIdPhoto: type === 'lostPhone' ? await encryptPhoto(context, request.idPhoto, 'idPhoto') : null,
    encryptedSelfie: await encryptPhoto(context, request.selfie, 'selfie'),
  };

  return context.database.transaction().execute(async (dbTransaction) => {
    await dbTransaction
      .deleteFrom('recoveries')
      .where('sessionId', '=', session.id)
      .where((builder) => builder.or([builder('status', '=', 'rejected'), buildExpiredApprovalCondition(submittedAt)]))
      .execute();
    const { id } = await dbTransaction
      .insertInto('recoveries')
      .values({ ...photos, sessionId: session.id, userId, type, status: 'pending', submittedAt })
      .onConflict((conflict) => conflict.column('sessionId').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(
        () => new ApiError('recovery_already_submitted', `sessionId=${session.id} has an open recovery`),
      );
    if (userId) {
      await enqueueNotification(dbTransaction, userId, 'recoveryRequest');
    }
    return { id, type, status: 'pending', rejectionReason: null, submittedAt: submittedAt.toISOString() };
  });
}
