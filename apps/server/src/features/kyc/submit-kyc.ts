import type { KycRequest } from '@wallet/api';
import { validateBirthDate } from '@wallet/domain';
import type { Session } from '../../auth/sessions.ts';
import type { Context } from '../../context.ts';
import { encryptData } from '../../crypto/encryption.ts';
import { computeHmac } from '../../crypto/secrets.ts';
import { ApiError } from '../../http/api-error.ts';
import { enforceRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { startKycReview } from './drafts.ts';
import { encryptPhoto } from './stored-photos.ts';

const SUBMISSION_LIMIT: RateLimit = { name: 'kycSubmission', maxRequestCount: 10, windowSeconds: 3600 };

export function computeNationalIdHash({ config }: Context, nationalId: string): Buffer {
  return computeHmac(config.hashKey, `nationalId:${nationalId}`);
}

/**
 * Stores identity details and photos, and returns the submission's id.
 * A new user's submission is a draft until this session sets the PIN. A resubmission enters review at once.
 */
export async function submitKyc(context: Context, session: Session, request: KycRequest): Promise<string> {
  const { config, database, clock } = context;
  const now = clock.getNow();
  const birthDateError = validateBirthDate(request.dob, now);
  if (birthDateError) {
    throw new ApiError(birthDateError, 'field=dob is out of range', { field: 'dob' });
  }
  await enforceRateLimit(context, SUBMISSION_LIMIT, session.userId);

  const draft = {
    userId: session.userId,
    sessionId: session.id,
    status: 'draft' as const,
    fullName: request.fullName,
    birthDate: request.dob,
    nationalIdHash: computeNationalIdHash(context, request.nationalId),
    encryptedNationalId: encryptData(config.encryptionKey, request.nationalId),
    encryptedIdPhoto: await encryptPhoto(context, request.idPhoto, 'idPhoto'),
    encryptedSelfie: await encryptPhoto(context, request.selfie, 'selfie'),
    submittedAt: now,
  };

  return database.transaction().execute(async (dbTransaction) => {
    const { kycStatus, pinHash } = await dbTransaction
      .selectFrom('users')
      .select(['kycStatus', 'pinHash'])
      .where('id', '=', session.userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    if (kycStatus === 'pending' || kycStatus === 'approved') {
      throw new ApiError('kyc_already_submitted', `userId=${session.userId} has kycStatus=${kycStatus}`);
    }
    await dbTransaction
      .deleteFrom('kycSubmissions')
      .where('sessionId', '=', session.id)
      .where('status', '=', 'draft')
      .execute();
    const { id } = await dbTransaction
      .insertInto('kycSubmissions')
      .values(draft)
      .returning('id')
      .executeTakeFirstOrThrow();
    // A cancellation of the sign-up can have removed the PIN during the upload.
    if (session.role === 'user' && pinHash !== null) {
      await startKycReview(dbTransaction, session, now);
    }
    return id;
  });
}
