import type { Context } from '../../context.ts';
import type { DbTransaction } from '../../database/create-database.ts';
import { isUniqueViolation } from '../../database/errors.ts';
import { ApiError } from '../../http/api-error.ts';
import { COMMAND_ACTOR, recordAuditEvent } from '../audit/index.ts';
import { computeTaxIdHash, readTaxId } from './businesses.ts';
import { deleteVerification } from './request-verification.ts';

interface VerificationContext extends Pick<Context, 'database' | 'clock'> {
  config: Pick<Context['config'], 'hashKey'>;
}

/** Returns the tax ID of the business that owns `walletId`, or null unless that business is verified. */
export async function findVerifiedTaxId({ database, config }: Context, walletId: string): Promise<string | null> {
  const business = await database
    .selectFrom('businesses')
    .select('encryptedTaxId')
    .where('walletId', '=', walletId)
    .where('verifiedAt', 'is not', null)
    .executeTakeFirst();
  return business ? readTaxId(config, business) : null;
}

export async function markVerified(dbTransaction: DbTransaction, id: string, verifiedAt: Date): Promise<void> {
  try {
    await dbTransaction.updateTable('businesses').set({ verifiedAt }).where('id', '=', id).execute();
  } catch (error) {
    if (isUniqueViolation(error, 'businesses_verified_tax_id')) {
      throw new ApiError('tax_id_in_use', `another verified business has the taxId of businessId=${id}`);
    }
    throw error;
  }
}

/**
 * Verifies a business without a request from its owner, and returns its legal name.
 * Matching on `taxId` keeps the owner from substituting another one during the review.
 */
export function verifyBusiness(
  { database, clock, config }: VerificationContext,
  { ownerPhone, taxId }: { ownerPhone: string; taxId: string },
): Promise<string> {
  return database.transaction().execute(async (dbTransaction) => {
    const { id, ownerUserId, legalName } = await dbTransaction
      .selectFrom('businesses')
      .select(['id', 'ownerUserId', 'legalName'])
      .where('ownerUserId', '=', dbTransaction.selectFrom('users').select('id').where('phone', '=', ownerPhone))
      .where('taxIdHash', '=', computeTaxIdHash(config.hashKey, taxId))
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new ApiError('not_found', 'no business has that ownerPhone and taxId'));
    const createdAt = clock.getNow();
    await markVerified(dbTransaction, id, createdAt);
    await deleteVerification(dbTransaction, id);
    await recordAuditEvent(dbTransaction, COMMAND_ACTOR, {
      action: 'business.decide',
      targetId: ownerUserId,
      details: { status: 'approved' },
      createdAt,
    });
    return legalName;
  });
}
