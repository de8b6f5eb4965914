import type { BusinessVerification, BusinessVerificationRequest } from '@wallet/api';
import type { Context } from '../../context.ts';
import type { Database, DbTransaction } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { enforceRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { encryptPhoto } from '../kyc/index.ts';
import { type BusinessRow, lockBusiness } from './businesses.ts';

const REQUEST_LIMIT: RateLimit = { name: 'businessVerification', maxRequestCount: 10, windowSeconds: 86_400 };

export async function getVerification(database: Database, business: BusinessRow): Promise<BusinessVerification> {
  if (business.verifiedAt) {
    return { status: 'approved', rejectionReason: null };
  }
  const verification = await database
    .selectFrom('businessVerifications')
    .select(['status', 'rejectionReason'])
    .where('businessId', '=', business.id)
    .executeTakeFirst();
  return verification ?? { status: 'none', rejectionReason: null };
}

/** Deletes the business's request with its photo. A decision on that request then fails. */
export async function deleteVerification(dbTransaction: DbTransaction, businessId: string): Promise<void> {
  await dbTransaction.deleteFrom('businessVerifications').where('businessId', '=', businessId).execute();
}

/** Sends the business's current legal name and tax ID to review, with a photo of its tax ID card. */
export async function requestVerification(
  context: Context,
  businessId: string,
  { documentPhoto }: BusinessVerificationRequest,
): Promise<BusinessVerification> {
  await enforceRateLimit(context, REQUEST_LIMIT, businessId);
  const encryptedDocumentPhoto = await encryptPhoto(context, documentPhoto, 'documentPhoto');

  await context.database.transaction().execute(async (dbTransaction) => {
    const { status } = await getVerification(dbTransaction, await lockBusiness(dbTransaction, businessId));
    if (status === 'pending' || status === 'approved') {
      throw new ApiError('verification_already_requested', `businessId=${businessId} has status=${status}`);
    }
    await deleteVerification(dbTransaction, businessId);
    await dbTransaction
      .insertInto('businessVerifications')
      .values({ businessId, status: 'pending', encryptedDocumentPhoto, submittedAt: context.clock.getNow() })
      .execute();
  });
  return { status: 'pending', rejectionReason: null };
}
