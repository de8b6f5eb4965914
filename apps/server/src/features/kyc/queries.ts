import type { Context } from '../../context.ts';
import { decryptData } from '../../crypto/encryption.ts';
import { ApiError } from '../../http/api-error.ts';

const MAX_CASE_COUNT = 50;

interface KycCase {
  id: string;
  phone: string;
  fullName: string;
  nationalId: string;
  birthDate: string;
  submittedAt: Date;
}

/** Returns the oldest submissions that await review. */
export async function listPendingKycCases({ database, config }: Context): Promise<KycCase[]> {
  const rows = await database
    .selectFrom('kycSubmissions')
    .innerJoin('users', 'users.id', 'kycSubmissions.userId')
    .select([
      'kycSubmissions.id',
      'phone',
      'kycSubmissions.fullName',
      'encryptedNationalId',
      'birthDate',
      'submittedAt',
    ])
    .where('status', '=', 'pending')
    .orderBy('submittedAt')
    .limit(MAX_CASE_COUNT)
    .execute();
  return rows.map(({ encryptedNationalId, ...row }) => ({
    ...row,
    nationalId: decryptData(config.encryptionKey, encryptedNationalId).toString(),
  }));
}

/** Returns one photo of a submission as a JPEG. */
export async function getKycPhoto(context: Context, submissionId: string, kind: 'idPhoto' | 'selfie'): Promise<Buffer> {
  const column = kind === 'idPhoto' ? 'encryptedIdPhoto' : 'encryptedSelfie';
  const row = await context.database
    .selectFrom('kycSubmissions')
    .select(column)
    .where('id', '=', submissionId)
    .executeTakeFirst();
  if (!row) {
    throw new ApiError('not_found', `submissionId=${submissionId} does not exist`);
  }
  return decryptData(context.config.encryptionKey, row[column]);
}
