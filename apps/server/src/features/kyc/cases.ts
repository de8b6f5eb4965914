import type { Page } from '@wallet/api';
import type { KycCase, KycCaseDetails, PageQuery } from '@wallet/api/console';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../context.ts';
import { decryptData } from '../../crypto/encryption.ts';
import type { Database } from '../../database/create-database.ts';
import { ApiError } from '../../http/api-error.ts';
import { DEFAULT_PAGE_SIZE } from '../../http/build-page.ts';
import { buildQueueCondition, buildQueuePage } from '../../http/queue-page.ts';

const MAX_DUPLICATE_COUNT = 20;

/** Selects the approved and pending submissions of other users with a national ID. An erased user's ID is free again. */
function selectDuplicateIds(
  nationalIdHash: Buffer | RawBuilder<Buffer>,
  userId: string | RawBuilder<string>,
): RawBuilder<string> {
  return sql`(
    select duplicates.id from kyc_submissions as duplicates join users as holders on holders.id = duplicates.user_id
    where duplicates.national_id_hash = ${nationalIdHash} and duplicates.user_id <> ${userId}
      and duplicates.status in ('pending', 'approved') and holders.erased_at is null
  )`;
}

/** Selects the id of the latest submission that entered review, of the user whose id is in `userIdColumn`. */
export function selectLatestKycCaseId(userIdColumn: string): RawBuilder<string | null> {
  return sql`(
    select latest.id from kyc_submissions as latest
    where latest.user_id = ${sql.ref(userIdColumn)} and latest.status <> 'draft'
    order by latest.status = 'rejected', latest.submitted_at desc limit 1
  )`;
}

async function queryKycCases(database: Database, condition: RawBuilder<boolean>, rowCount: number): Promise<KycCase[]> {
  const duplicateIds = selectDuplicateIds(sql`kyc_submissions.national_id_hash`, sql`kyc_submissions.user_id`);
  const rows = await database
    .selectFrom('kycSubmissions')
    .innerJoin('users', 'users.id', 'kycSubmissions.userId')
    .select(['kycSubmissions.id', 'status', 'submittedAt', 'userId', 'phone', 'kycSubmissions.fullName'])
    .select(sql<boolean>`exists ${duplicateIds}`.as('hasDuplicateNationalId'))
    .where('status', '<>', 'draft')
    .where(condition)
    .orderBy('submittedAt')
    .orderBy('kycSubmissions.id')
    .limit(rowCount)
    .$narrowType<Pick<KycCase, 'status'>>()
    .execute();
  return rows.map((row) => ({ ...row, submittedAt: row.submittedAt.toISOString() }));
}

/** Returns the submissions that await review, oldest first. */
export async function listKycCases(
  { database }: Context,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery = {},
): Promise<Page<KycCase>> {
  const isAfterCursor = buildQueueCondition('kycSubmissions', 'submittedAt', cursor);
  const cases = await queryKycCases(database, sql`status = 'pending' and ${isAfterCursor}`, limit + 1);
  return buildQueuePage(cases, 'submittedAt', limit);
}

export async function getKycCase({ database, config }: Context, id: string): Promise<KycCaseDetails> {
  const [kycCase] = await queryKycCases(database, sql`kyc_submissions.id = ${id}`, 1);
  if (!kycCase) {
    throw new ApiError('not_found', `submissionId=${id} has not entered review`);
  }
  const { encryptedNationalId, nationalIdHash, birthDate, rejectionReason } = await database
    .selectFrom('kycSubmissions')
    .select(['encryptedNationalId', 'nationalIdHash', 'birthDate', 'rejectionReason'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const isDuplicate = sql<boolean>`kyc_submissions.id in ${selectDuplicateIds(nationalIdHash, kycCase.userId)}`;
  return {
    ...kycCase,
    birthDate,
    rejectionReason,
    nationalId: decryptData(config.encryptionKey, encryptedNationalId).toString(),
    duplicates: await queryKycCases(database, isDuplicate, MAX_DUPLICATE_COUNT),
  };
}
