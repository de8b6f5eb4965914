import type { Context } from '../../context.ts';
import { isUniqueViolation } from '../../database/errors.ts';
import { ApiError } from '../../http/api-error.ts';
import { computeTaxIdHash, readTaxId } from './businesses.ts';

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

/**
 * Records an operator's finding that the user with `ownerPhone` controls `taxId`, and returns the business's legal name.
 * Matching on `taxId` keeps the owner from substituting another one during the review.
 */
export async function verifyBusiness(
  { database, clock, config }: VerificationContext,
  { ownerPhone, taxId }: { ownerPhone: string; taxId: string },
): Promise<string> {
  try {
    const { legalName } = await database
      .updateTable('businesses')
      .set({ verifiedAt: clock.getNow() })
      .where('ownerUserId', '=', database.selectFrom('users').select('id').where('phone', '=', ownerPhone))
      .where('taxIdHash', '=', computeTaxIdHash(config.hashKey, taxId))
      .returning('legalName')
      .executeTakeFirstOrThrow(() => new ApiError('not_found', 'no business has that ownerPhone and taxId'));
    return legalName;
  } catch (error) {
    if (isUniqueViolation(error, 'businesses_verified_tax_id')) {
      throw new ApiError('tax_id_in_use', 'another verified business has that taxId');
    }
    throw error;
  }
}
