import type { Authorization } from '@wallet/api';
import { revokeOtherSessions, type Session } from '../../auth/sessions.ts';
import { verifyAuthorization } from '../../auth/verify-authorization.ts';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';

/**
 * Returns a user whose identity was rejected to the state before the sign-up, so that an existing account can move to
 * this number. Such a user has never had money. The rejected submissions stay, as the record of the attempt.
 */
export async function cancelSignUp(context: Context, session: Session, authorization: Authorization): Promise<void> {
  if (!session.hasPin) {
    return;
  }
  await verifyAuthorization(context, session, authorization);
  await context.database.transaction().execute(async (dbTransaction) => {
    await dbTransaction
      .updateTable('users')
      .set({ fullName: null, kycStatus: 'none', kycRejectionReason: null, pinHash: null })
      .where('id', '=', session.userId)
      .where('kycStatus', '=', 'rejected')
      .where('deletionRequestedAt', 'is', null)
      .returning('id')
      .executeTakeFirstOrThrow(
        () => new ApiError('sign_up_not_rejected', `userId=${session.userId} does not have kycStatus=rejected`),
      );
    await revokeOtherSessions(dbTransaction, session);
    await dbTransaction
      .updateTable('sessions')
      .set({ pinVerifier: null, biometricTokenHash: null, lastUnlockedAt: null })
      .where('id', '=', session.id)
      .execute();
    await dbTransaction.deleteFrom('pushTokens').where('sessionId', '=', session.id).execute();
    // An approval of an earlier PIN reset would set a PIN without a new identity submission.
    await dbTransaction.deleteFrom('recoveries').where('sessionId', '=', session.id).execute();
  });
}
