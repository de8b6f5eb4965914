import type { PersonalDetails } from '@wallet/api';
import type { PhotoKind } from '@wallet/api/console';
import type { Context } from '../../context.ts';
import { decryptData } from '../../crypto/encryption.ts';
import { ApiError } from '../../http/api-error.ts';
import { readPhoto } from './stored-photos.ts';

/** Returns one photo of a submission as a JPEG. */
export function getKycPhoto(context: Context, submissionId: string, kind: PhotoKind): Promise<Buffer> {
  return readPhoto(context, 'kycSubmissions', submissionId, kind);
}

/** Returns the details of the user's latest submission that entered review. */
export async function getPersonalDetails({ database, config }: Context, userId: string): Promise<PersonalDetails> {
  const { fullName, birthDate, encryptedNationalId } = await database
    .selectFrom('kycSubmissions')
    .select(['fullName', 'birthDate', 'encryptedNationalId'])
    .where('userId', '=', userId)
    .where('status', '<>', 'draft')
    .orderBy('submittedAt', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `userId=${userId} has no KYC submission`));
  return { fullName, dob: birthDate, nationalId: decryptData(config.encryptionKey, encryptedNationalId).toString() };
}
