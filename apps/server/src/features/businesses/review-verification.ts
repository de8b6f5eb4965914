import type { Page } from '@wallet/api';
import type { BusinessCaseDetails, BusinessDecision, PageQuery } from '@wallet/api/console';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../context.ts';
import { decryptData } from '../../crypto/encryption.ts';
import { ApiError } from '../../http/api-error.ts';
import { DEFAULT_PAGE_SIZE } from '../../http/build-page.ts';
import { buildQueueCondition, buildQueuePage } from '../../http/queue-page.ts';
import { type Actor, recordAuditEvent } from '../audit/index.ts';
import { selectLatestKycCaseId } from '../kyc/index.ts';
import { lockBusiness, readTaxId } from './businesses.ts';
import { markVerified } from './verify-business.ts';

const HAS_DUPLICATE_TAX_ID = sql<boolean>`exists (
  select from businesses as others
  where others.tax_id_hash = businesses.tax_id_hash and others.verified_at is not null and others.id <> businesses.id
)`;

async function queryBusinessCases(
  { database, config }: Context,
  condition: RawBuilder<boolean>,
  rowCount: number,
): Promise<BusinessCaseDetails[]> {
  const rows = await database
    .selectFrom('businessVerifications')
    .innerJoin('businesses', 'businesses.id', 'businessVerifications.businessId')
    .innerJoin('users', 'users.id', 'businesses.ownerUserId')
    .select(['businessVerifications.id', 'status', 'submittedAt', 'legalName', 'tradeName', 'encryptedTaxId'])
    .select(['users.id as userId', 'fullName', 'phone', selectLatestKycCaseId('users.id').as('kycCaseId')])
    .select(HAS_DUPLICATE_TAX_ID.as('hasDuplicateTaxId'))
    .where(condition)
    .orderBy('submittedAt')
    .orderBy('businessVerifications.id')
    .limit(rowCount)
    .execute();
  return rows.map((row) => ({ ...row, taxId: readTaxId(config, row), submittedAt: row.submittedAt.toISOString() }));
}

/** Returns the requests that await review, oldest first. */
export async function listBusinessCases(
  context: Context,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery,
): Promise<Page<BusinessCaseDetails>> {
  const isAfterCursor = buildQueueCondition('businessVerifications', 'submittedAt', cursor);
  const cases = await queryBusinessCases(context, sql`status = 'pending' and ${isAfterCursor}`, limit + 1);
  return buildQueuePage(cases, 'submittedAt', limit);
}

export async function getBusinessCase(context: Context, id: string): Promise<BusinessCaseDetails> {
  const [businessCase] = await queryBusinessCases(context, sql`business_verifications.id = ${id}`, 1);
  if (!businessCase) {
    throw new ApiError('not_found', `verificationId=${id} does not exist`);
  }
  return businessCase;
}

/** Returns the photo of the tax ID card as a JPEG. */
export async function getBusinessPhoto({ database, config }: Context, id: string): Promise<Buffer> {
  const { encryptedDocumentPhoto } = await database
    .selectFrom('businessVerifications')
    .select('encryptedDocumentPhoto')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `verificationId=${id} does not exist`));
  return decryptData(config.encryptionKey, encryptedDocumentPhoto);
}

/** Approves or rejects a pending request. It fails after another decision, or after the owner has changed the details. */
export async function decideBusiness(
  { database, clock }: Context,
  id: string,
  decision: BusinessDecision,
  actor: Actor,
): Promise<void> {
  const buildError = (): ApiError => new ApiError('case_already_decided', `verificationId=${id} is not pending`);
  const now = clock.getNow();
  await database.transaction().execute(async (dbTransaction) => {
    const { businessId } = await dbTransaction
      .selectFrom('businessVerifications')
      .select('businessId')
      .where('id', '=', id)
      .executeTakeFirstOrThrow(buildError);
    // An edit takes this lock too, before it deletes the request.
    const { ownerUserId } = await lockBusiness(dbTransaction, businessId);
    await dbTransaction
      .updateTable('businessVerifications')
      .set({ status: decision.status, rejectionReason: decision.status === 'rejected' ? decision.reason : null })
      .where('id', '=', id)
      .where('status', '=', 'pending')
      .returning('id')
      .executeTakeFirstOrThrow(buildError);
    if (decision.status === 'approved') {
      await markVerified(dbTransaction, businessId, now);
    }
    const details = { ...decision, caseId: id };
    await recordAuditEvent(dbTransaction, actor, {
      action: 'business.decide',
      targetId: ownerUserId,
      details,
      createdAt: now,
    });
  });
}
